import {sheetBlocks} from '@steka/core';
import {Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTightSpace} from 'theme';
import {useStyles} from './styles';

interface Column {
  head: string;
  /** What a screen reader says before the figures. */
  label: string;
  cells: {name: string; value: number | undefined}[];
  total?: boolean;
}

function GridColumn({head, label, cells, total}: Column): ReactNode {
  const styles = useStyles();
  const filled = cells.filter(({value}) => value !== undefined);
  if (filled.length === 0) {
    return <View style={styles.column} />;
  }
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${filled.map(({name, value}) => `${name} ${value}`).join(', ')}`}
      style={[styles.column, total && styles.totalColumn]}>
      <Text variant="caption" tone="muted" center maxScale={1.5}>
        {head}
      </Text>
      {cells.map(({value}, index) => (
        <View
          key={index}
          style={[styles.cell, index === 0 ? styles.white : styles.yellow]}>
          <Text
            variant="small"
            weight={total ? 'black' : 'bold'}
            tone="ink"
            center
            maxScale={1.5}>
            {value === 0 && !total ? '–' : (value ?? '\u00a0')}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** As on the paper sheet: a dash for a miss, and the score so far at the end of each line. */
export function InningsGrid({
  rows,
}: {
  rows: {name: string; runs: number[]}[];
}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const blocks = sheetBlocks(
    rows.map(row => row.runs),
    useTightSpace() ? 5 : 10,
  );
  return (
    <Stack gap="xs">
      {blocks.map(({innings, totals}) => (
        <View key={innings[0]} style={styles.block}>
          {innings.map(inning => (
            <GridColumn
              key={inning}
              head={String(inning)}
              label={t('results.sheet.inning', {inning})}
              cells={rows.map(({name, runs}) => ({
                name,
                value: runs[inning - 1],
              }))}
            />
          ))}
          <GridColumn
            total
            head={t('results.sheet.total')}
            label={t('results.sheet.total')}
            cells={rows.map(({name}, index) => ({name, value: totals[index]}))}
          />
        </View>
      ))}
    </Stack>
  );
}
