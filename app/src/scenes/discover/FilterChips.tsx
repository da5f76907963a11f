import {Chip, ChipRow} from 'components/Chip';
import {Row, Stack} from 'components/Layout';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {useTightSpace} from 'theme';
import {chipNames, useChipLabels, type ChipName} from './useChipLabels';
import type {Filter} from './useDiscover';
import {useSavedSearch} from './useSavedSearch';

interface Props {
  filter: Filter;
  onOpen: (chip: ChipName) => void;
}

export function FilterChips({filter, onOpen}: Props): ReactNode {
  const t = useT();
  // With large text one chip fills the row, and nothing would show that it scrolls.
  const tight = useTightSpace();
  const labelOf = useChipLabels(filter);
  const bookmark = useSavedSearch(filter);
  const bookmarkChip = (
    <Chip
      iconOnly
      icon={bookmark.saved ? 'bookmark-check' : 'bookmark'}
      label={t(
        `play.discover.${bookmark.saved ? 'removeSearch' : 'saveSearch'}`,
      )}
      selected={bookmark.saved}
      disabled={bookmark.disabled}
      onPress={bookmark.toggle}
    />
  );
  return (
    <Row>
      <Stack grow>
        <ChipRow scroll={!tight} label={t('play.discover.filters')}>
          {chipNames.map(name => (
            <Chip
              key={name}
              label={labelOf(name)}
              selected={Boolean(filter[name])}
              onPress={() => onOpen(name)}
            />
          ))}
          {tight && bookmarkChip}
        </ChipRow>
      </Stack>
      {!tight && bookmarkChip}
    </Row>
  );
}
