import {Button} from 'components/Button';
import {ChoiceSection} from 'components/Chip/ChoiceSection';
import {Sheet} from 'components/Sheet';
import {SwitchRow} from 'components/SwitchRow';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {useDiscard} from './useEnding';
import type {Table} from './useTable';

interface Props {
  table: Table;
  onClose: () => void;
}

/** A rule is offered only while changing it would rewrite nothing that has been played. */
export function Options({table, onClose}: Props): ReactNode {
  const t = useT();
  const {game, rules, board, names, fresh, setHouse} = table;
  const discard = useDiscard(game);
  const playing = board.phase === 'playing';
  const carom = rules.discipline === 'carom';
  return (
    <Sheet title={t('scoreboard.options.title')} onClose={onClose}>
      {fresh && (
        <ChoiceSection
          label={t('scoreboard.options.opener')}
          options={['host', 'opp'] as const}
          labelOf={value => names[value]}
          value={rules.opener}
          onChange={opener => setHouse({opener})}
        />
      )}
      {playing && carom && !table.openEnded && (
        <SwitchRow
          label={t('scoreboard.options.equalising')}
          detail={t('scoreboard.options.equalisingDetail')}
          value={rules.equalising}
          onChange={equalising => setHouse({equalising})}
        />
      )}
      {playing && !carom && (
        <ChoiceSection
          label={t('scoreboard.options.breaks')}
          options={['alternate', 'winner'] as const}
          labelOf={value => t(`scoreboard.options.${value}`)}
          value={rules.breaks}
          onChange={breaks => setHouse({breaks})}
        />
      )}
      <Button
        variant="danger"
        icon="trash-2"
        online={false}
        label={t('scoreboard.options.discard')}
        onPress={discard}
      />
    </Sheet>
  );
}
