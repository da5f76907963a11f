import {
  disciplineOf,
  matchTitle,
  playerName,
  type Game,
  type MatchDetail,
  type Target,
} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {Row} from 'components/Layout';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';

/** One without a host is the player's own, such as a weekly slot. */
type Headed = Target & {game: Game} & Partial<
    Pick<MatchDetail, 'host' | 'opponent' | 'challenged'>
  >;

/** "Nikos to 30 · Opponent to 25", where the two distances differ. */
function useWhoPlaysTo(match: Headed): string | null {
  const t = useT();
  const locale = useLocale();
  const {host, distanceHost, distanceOpp} = match;
  const other = match.opponent ?? match.challenged;
  const playsTo = (name: string, distance: number): string =>
    t(`results.playsTo.${disciplineOf(match.game)}`, {name, distance});
  return !distanceHost || !distanceOpp || distanceHost === distanceOpp
    ? null
    : [
        playsTo(
          host ? playerName(host, locale) : t('common.you'),
          distanceHost,
        ),
        playsTo(
          other ? playerName(other, locale) : t('play.pick.opponent'),
          distanceOpp,
        ),
      ].join(' · ');
}

interface Props {
  match: Headed;
  /** Muted lines under the title, such as the time and the hall. */
  lines?: string[];
  /** At the right, such as the start time. It goes below where text is large. */
  aside?: ReactNode;
  /** For the subject of a screen. */
  large?: boolean;
}

export function MatchHeading({
  match,
  lines = [],
  aside,
  large,
}: Props): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const tight = useTightSpace();
  const whoPlaysTo = useWhoPlaysTo(match);
  const details = lines.map(line => <Hint key={line}>{line}</Hint>);
  return (
    <>
      <Row gap="md">
        {!(large && tight) && (
          <BallMark game={match.game} size={large ? 52 : 42} />
        )}
        <View style={styles.words}>
          <Text variant={large ? 'heading' : 'label'} weight="black">
            {matchTitle(match, locale)}
          </Text>
          {!tight && details}
        </View>
        {aside && !tight && <View style={styles.aside}>{aside}</View>}
      </Row>
      {tight && <View>{details}</View>}
      {aside && tight && <Row wrap>{aside}</Row>}
      {whoPlaysTo && (
        <Text variant="small" weight="bold" tone="gold">
          {whoPlaysTo}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  words: {flex: 1},
  aside: {alignItems: 'flex-end', maxWidth: '40%'},
}));
