import {matchTitle, type Game, type Target} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import {useLocale} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useCramped} from 'theme';

interface Props {
  match: Target & {game: Game};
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
  const cramped = useCramped();
  const details = lines.map(line => (
    <Text key={line} variant="small" tone="muted">
      {line}
    </Text>
  ));
  return (
    <>
      <Row gap="md">
        <BallMark game={match.game} size={large && !cramped ? 52 : 42} />
        <View style={styles.words}>
          <Text variant={large ? 'heading' : 'label'} weight="black">
            {matchTitle(match, locale)}
          </Text>
          {!cramped && details}
        </View>
        {aside && !cramped && <View style={styles.aside}>{aside}</View>}
      </Row>
      {cramped && <View>{details}</View>}
      {aside && cramped && <Row wrap>{aside}</Row>}
    </>
  );
}

const useStyles = makeStyles(() => ({
  words: {flex: 1},
  aside: {alignItems: 'flex-end', maxWidth: '40%'},
}));
