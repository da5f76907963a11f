import {Chip, ChipRow} from 'components/Chip';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {chipNames, useChipLabels, type ChipName} from './useChipLabels';
import type {Filter} from './useDiscover';
import {useSavedSearch} from './useSavedSearch';

interface Props {
  filter: Filter;
  onOpen: (chip: ChipName) => void;
}

/** They wrap, so that none is cut off or out of sight in either language. */
export function FilterChips({filter, onOpen}: Props): ReactNode {
  const t = useT();
  const lookOf = useChipLabels(filter);
  const {saved, disabled, toggle} = useSavedSearch(filter);
  return (
    <ChipRow label={t('play.discover.filters')}>
      {chipNames.map(name => (
        <Chip key={name} {...lookOf(name)} onPress={() => onOpen(name)} />
      ))}
      <Chip
        icon={saved ? 'bookmark-check' : 'bookmark'}
        label={t(saved ? 'finding.searchIsSaved' : 'finding.saveSearch')}
        selected={saved}
        disabled={disabled}
        onPress={toggle}
      />
    </ChipRow>
  );
}
