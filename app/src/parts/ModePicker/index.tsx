import {
  categories,
  orderedRange,
  rangeName,
  type Category,
  type CategoryRange,
  type Mode,
} from '@steka/core';
import {ChipChoice} from 'components/Chip';
import {Stack} from 'components/Layout';
import {Section} from 'components/Section';
import {Hint, Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';

export interface ModeChoice extends CategoryRange {
  mode: Mode;
}

interface Props {
  value: {mode: Mode; catMin?: Category | null; catMax?: Category | null};
  onChange: (value: ModeChoice) => void;
  /** The modes on offer. */
  modes?: readonly Mode[];
  /** Shown for a direct challenge: the choice of opponent. */
  children?: ReactNode;
}

const ends = ['catMin', 'catMax'] as const;

/** A section for who may take the seat. */
export function ModePicker({
  value,
  onChange,
  modes = ['pick', 'open'],
  children,
}: Props): ReactNode {
  const t = useT();
  const {mode} = value;
  const range = {catMin: value.catMin ?? 'Pro', catMax: value.catMax ?? 'E'};
  return (
    <Section title={t('play.pick.opponent')}>
      <ChipChoice
        label={t('play.pick.mode')}
        options={modes}
        labelOf={option => t(`play.mode.${option}`)}
        value={mode}
        onChange={chosen => onChange({mode: chosen, ...range})}
      />
      <Hint>
        {t(`play.pick.modeHint.${mode}`, {
          range: rangeName(orderedRange(range.catMin, range.catMax)),
        })}
      </Hint>
      {mode === 'open' &&
        ends.map(end => (
          <Stack key={end} gap="xs">
            <Text aria-hidden variant="small" weight="bold">
              {t(`play.pick.${end}`)}
            </Text>
            <ChipChoice
              label={t(`play.pick.${end}`)}
              options={categories}
              value={range[end]}
              onChange={category => onChange({mode, ...range, [end]: category})}
            />
          </Stack>
        ))}
      {mode === 'direct' && children}
    </Section>
  );
}
