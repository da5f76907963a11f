import {matchTitle, type Game, type Target} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import {useLocale} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';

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
  const tight = useTightSpace();
  const details = lines.map(line => (
    <Text key={line} variant="small" tone="muted">
      {line}
    </Text>
  ));
  return (
    <>
      <Row gap="md">
        <BallMark game={match.game} size={large && !tight ? 52 : 42} />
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
    </>
  );
}

const useStyles = makeStyles(() => ({
  words: {flex: 1},
  aside: {alignItems: 'flex-end', maxWidth: '40%'},
}));
