import {dateName, playerName, type RecordOrigin} from '@steka/core';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button.tsx';
import {Choice} from '../../components/fields.tsx';
import {ReasonButton} from '../../components/ReasonDialog.tsx';
import {useWords} from '../../i18n/index.ts';

/** Nobody is ticked at first: a real newcomer has played nobody else either. */
function SoleOpponents({
  soleOpponents,
}: Pick<RecordOrigin, 'soleOpponents'>): ReactElement {
  const {t, locale} = useWords();
  const [ticked, setTicked] = useState<string[]>([]);
  const allIds = soleOpponents.map(({player}) => player.id);
  const playerIds = allIds.filter(id => ticked.includes(id));
  return (
    <div className="stack" role="group" aria-label={t('origin.sole')}>
      <div>
        <h3>{t('origin.sole')}</h3>
        <p className="muted small">{t('origin.soleHint')}</p>
      </div>
      <div className="columns">
        {soleOpponents.map(({player, matches, createdAt}) => (
          <Choice
            key={player.id}
            type="checkbox"
            label={playerName(player, locale)}
            hint={[
              t('origin.matches', {count: matches}),
              t('players.joined', {
                date: dateName(Date.parse(createdAt), Date.now(), locale),
              }),
            ].join(' · ')}
            checked={playerIds.includes(player.id)}
            onChange={({target}) =>
              setTicked(
                target.checked
                  ? [...playerIds, player.id]
                  : playerIds.filter(id => id !== player.id),
              )
            }
          />
        ))}
      </div>
      <div className="row">
        {playerIds.length < allIds.length && (
          <Button onClick={() => setTicked(allIds)}>
            {t('origin.tickAll')}
          </Button>
        )}
        {playerIds.length > 0 && (
          <ReasonButton
            write="removeFakes"
            input={{playerIds}}
            tone="danger"
            label={t('origin.remove', {count: playerIds.length})}
            hint={t('origin.removeHint')}
          />
        )}
      </div>
    </div>
  );
}

export function RecordOriginCard({
  origin,
}: {
  origin: RecordOrigin;
}): ReactElement {
  const {t} = useWords();
  return (
    <div className="card stack">
      <dl className="figures">
        {(['posted', 'logged', 'opponents'] as const).map(figure => (
          <div key={figure}>
            <dt>{t(`origin.${figure}`)}</dt>
            <dd>{origin[figure]}</dd>
          </div>
        ))}
      </dl>
      {origin.soleOpponents.length > 0 && (
        <SoleOpponents soleOpponents={origin.soleOpponents} />
      )}
    </div>
  );
}
