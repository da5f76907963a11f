import {tablePayers, type PostTemplate} from '@steka/core';
import {Chip, ChipRow} from 'components/Chip';
import {Stack} from 'components/Layout';
import {SwitchRow} from 'components/SwitchRow';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import {useHall} from 'parts/HallPicker/useHall';
import type {ReactNode} from 'react';

export type TableTerms = Pick<PostTemplate, 'tablePayer' | 'beginnersWelcome'>;

interface Props {
  value: TableTerms & Pick<PostTemplate, 'hallId' | 'mode'>;
  onChange: (change: TableTerms) => void;
}

/** Both may be left unsaid: a second tap takes the payer back. */
export function TableTermsPicker({value, onChange}: Props): ReactNode {
  const t = useT();
  const price = useHall(value.hallId)?.priceText;
  return (
    <>
      <Stack gap="xs">
        <Hint>
          {[t('finding.table.whoPays'), price].filter(Boolean).join(' · ')}
        </Hint>
        <ChipRow label={t('finding.table.whoPays')}>
          {tablePayers.map(payer => {
            const selected = payer === value.tablePayer;
            return (
              <Chip
                key={payer}
                role="checkbox"
                label={t(`finding.table.choices.${payer}`)}
                selected={selected}
                onPress={() => onChange({tablePayer: selected ? null : payer})}
              />
            );
          })}
        </ChipRow>
      </Stack>
      {value.mode !== 'direct' && (
        <SwitchRow
          label={t('finding.table.beginners')}
          value={Boolean(value.beginnersWelcome)}
          onChange={beginnersWelcome => onChange({beginnersWelcome})}
        />
      )}
    </>
  );
}
