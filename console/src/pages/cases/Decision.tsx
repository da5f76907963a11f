import {playerName, type CaseFile, type PlayerSummary} from '@steka/core';
import {useEffect, useState, type ReactElement} from 'react';
import {Link} from 'react-router';
import {Button} from '../../components/Button.tsx';
import {
  Choice,
  ErrorText,
  ReasonField,
  Select,
  TextField,
} from '../../components/fields.tsx';
import {LeaveGuard} from '../../components/LeaveGuard.tsx';
import {Empty} from '../../components/Loaded.tsx';
import {useHeld} from '../../components/useHeld.ts';
import {asNumber, type ApiForm} from '../../data/forms.ts';
import {useWords} from '../../i18n/index.ts';
import {
  accuseEachOther,
  both,
  draw,
  useDecision,
  type DecisionValues,
} from './useDecision.ts';

interface FieldsProps {
  file: CaseFile;
  field: ApiForm<DecisionValues>['field'];
}

function PlayerOptions({file}: {file: CaseFile}): ReactElement {
  const {t, locale} = useWords();
  return (
    <>
      <option value="">{t('decision.choose')}</option>
      {[file.host, file.opponent].map(
        player =>
          player && (
            <option key={player.id} value={player.id}>
              {playerName(player, locale)}
            </option>
          ),
      )}
    </>
  );
}

function ScoreFields({file, field}: FieldsProps): ReactElement {
  const {t, locale} = useWords();
  const carom = file.discipline === 'carom';
  const seats: ['Host' | 'Opp', PlayerSummary | null][] = [
    ['Host', file.host],
    ['Opp', file.opponent],
  ];
  const pair = (figure: 'score' | 'highRun'): ReactElement => (
    <div className="pair">
      {seats.map(([seat, player]) => (
        <TextField
          key={seat}
          type="number"
          min={0}
          label={t(`decision.${figure}`, {
            name: player ? playerName(player, locale) : '',
          })}
          {...field(`score.${figure}${seat}`, asNumber)}
        />
      ))}
    </div>
  );
  return (
    <>
      <Select label={t('decision.winner')} {...field('score.winnerId')}>
        <PlayerOptions file={file} />
        {carom && <option value={draw}>{t('sides.draw')}</option>}
      </Select>
      {pair('score')}
      {carom && (
        <>
          <TextField
            type="number"
            min={1}
            label={t('decision.innings')}
            {...field('score.innings', asNumber)}
          />
          {pair('highRun')}
        </>
      )}
    </>
  );
}

function DecisionForm({
  file,
  onDone,
}: {
  file: CaseFile;
  onDone: () => void;
}): ReactElement {
  const {t} = useWords();
  // A decision answers the case as it stood when it was begun. Only a refusal moves it on.
  const {value: version, hold, release} = useHeld(file.version);
  const {form, field, submit, busy, error, unsaved} = useDecision(
    {...file, version},
    onDone,
  );
  useEffect(() => {
    if (error) {
      release();
    }
  }, [error, release]);
  // After a colleague's ruling the same outcome would overrule them, so it must be chosen again.
  const rulings = file.log.length;
  useEffect(() => form.setValue('outcome', ''), [form, rulings]);
  const {error: outcomeError, ...outcomeField} = field('outcome');
  const chosen = form.watch('outcome');
  const nothingToDecide = file.outcomes.length === 0;
  if (nothingToDecide && !form.watch('reason')) {
    return <Empty>{t('decision.none')}</Empty>;
  }
  return (
    <form
      className="card glow stack"
      onChange={hold}
      onSubmit={submit}
      noValidate>
      {nothingToDecide && <p role="status">{t('decision.overtaken')}</p>}
      <fieldset className="stack tight">
        <legend className="unseen">{t('decision.outcome')}</legend>
        {file.outcomes.map(outcome => (
          <Choice
            key={outcome}
            type="radio"
            value={outcome}
            label={t(`decision.outcomes.${outcome}.label`)}
            hint={t(`decision.outcomes.${outcome}.hint`)}
            {...outcomeField}
          />
        ))}
        <ErrorText>{outcomeError && t('decision.chooseOutcome')}</ErrorText>
      </fieldset>
      {chosen === 'correct' && <ScoreFields file={file} field={field} />}
      {chosen === 'uphold' && accuseEachOther(file) && (
        <Select label={t('decision.absent')} {...field('absentIds')}>
          <PlayerOptions file={file} />
          <option value={both}>{t('decision.both')}</option>
        </Select>
      )}
      <ReasonField hint={t('decision.reasonHint')} {...field('reason')} />
      <ErrorText>{error}</ErrorText>
      {!nothingToDecide && (
        <Button type="submit" tone="primary" busy={busy}>
          {t('decision.send')}
        </Button>
      )}
      <LeaveGuard unsaved={unsaved} />
    </form>
  );
}

/** The button that had the focus is gone, so the keyboard goes on from here. */
function takeFocus(link: HTMLAnchorElement | null): void {
  link?.focus();
}

export function Decision({file}: {file: CaseFile}): ReactElement {
  const {t} = useWords();
  const [sent, setSent] = useState(false);
  if (sent) {
    return (
      <div className="card stack">
        <p role="status">{t('decision.sent')}</p>
        <Link className="button primary" to="/cases" ref={takeFocus}>
          {t('decision.next')}
        </Link>
      </div>
    );
  }
  return <DecisionForm file={file} onDone={() => setSent(true)} />;
}
