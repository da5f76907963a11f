import type {Rival} from '@steka/core';
import {Row, Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

const parts = ['wins', 'draws', 'losses'] as const;

/** The score between two players, over a bar that they share: unlike a meter, it is never read as a percentage. */
export function Tally(tally: Pick<Rival, (typeof parts)[number]>): ReactNode {
  const styles = useStyles();
  const t = useT();
  const {wins, draws, losses} = tally;
  return (
    <Stack gap="xs">
      <Text variant="label" weight="bold">
        {t('players.rivals.tally', {wins, losses})}
        {draws > 0 && ` · ${t('players.stats.drawCount', {count: draws})}`}
      </Text>
      <Row aria-hidden gap="xs">
        {parts
          .filter(part => tally[part] > 0)
          .map(part => (
            <View
              key={part}
              style={[styles.part, styles[part], {flex: tally[part]}]}
            />
          ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  part: {height: 6, borderRadius: radius.round},
  wins: {backgroundColor: colors.win},
  draws: {backgroundColor: colors.outline},
  losses: {backgroundColor: colors.chosen},
}));
