import {
  categories,
  hostCategoriesOf,
  orderedRange,
  type Category,
} from '@steka/core';
import {Button, ButtonRow} from 'components/Button';
import {Chip, ChipRow} from 'components/Chip';
import {Sheet} from 'components/Sheet';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import type {Filter, Narrow} from './useDiscover';

interface Props {
  filter: Filter;
  narrow: Narrow;
  onClose: () => void;
}

/** As days are picked in a calendar: a first tap chooses one category, and a second makes a range of the two. */
export function CategorySheet({filter, narrow, onClose}: Props): ReactNode {
  const t = useT();
  const chosen = hostCategoriesOf(filter) ?? [];
  const clear = (): void => narrow({catMin: undefined, catMax: undefined});
  function tap(category: Category): void {
    const alone = chosen.length === 1 ? chosen[0] : undefined;
    if (alone === category) {
      clear();
    } else {
      narrow(orderedRange(alone ?? category, category));
    }
  }
  return (
    <Sheet
      title={t('play.discover.hostCategory')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            online={false}
            label={t('play.discover.allCategories')}
            onPress={() => {
              clear();
              onClose();
            }}
          />
          <Button
            variant="primary"
            online={false}
            label={t('finding.showGames')}
            onPress={onClose}
          />
        </ButtonRow>
      }>
      <Hint>{t('finding.rangeHint')}</Hint>
      <ChipRow label={t('play.discover.hostCategory')}>
        {categories.map(category => (
          <Chip
            key={category}
            role="checkbox"
            label={category}
            selected={chosen.includes(category)}
            onPress={() => tap(category)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
