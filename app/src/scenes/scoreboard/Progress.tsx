import {inningOf, isInPlay} from '@steka/core';
import {Text} from 'components/Text';
import {useVoiceOver} from 'components/Text/useVoiceOver';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useStyles} from './styles';
import type {Table} from './useTable';

/** The inning or the frame, and anything about it that both players must know. */
export function Progress({table}: {table: Table}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const {rules, board, names, fresh, sideways, small} = table;
  const {phase, outcome} = board;
  const {discipline, inningsLimit} = rules;
  const inning = inningOf(rules, board);
  const counting = isInPlay(board) && !board.shootOut;

  function news(): string | undefined {
    if (phase === 'over') {
      return outcome === 'host' || outcome === 'opp'
        ? t('scoreboard.phase.won', {name: names[outcome]})
        : t('scoreboard.phase.draw');
    }
    if (phase !== 'playing') {
      return t(`scoreboard.phase.${phase}`);
    }
    return inning === inningsLimit
      ? t('scoreboard.phase.lastInning')
      : undefined;
  }

  const headline = news();
  useVoiceOver(headline);
  const unit =
    discipline === 'pool' ? 'frame' : counting ? 'inning' : 'innings';
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.progress, sideways && styles.stacked]}>
      {(counting || discipline === 'carom') && (
        <View style={styles.count}>
          <Text variant="small" weight="bold" tone="muted" maxScale={1.15}>
            {t(`scoreboard.${unit}`)}
          </Text>
          <Text variant="score" maxScale={1}>
            {inning}
          </Text>
          {inningsLimit && counting && (
            <Text variant="heading" tone="muted" maxScale={1}>
              /{inningsLimit}
            </Text>
          )}
        </View>
      )}
      {headline && (
        <Text
          variant={small && sideways ? 'small' : 'heading'}
          weight="black"
          tone="gold"
          center
          maxScale={1}>
          {headline}
        </Text>
      )}
      {!headline && fresh && !sideways && (
        <Text
          variant="caption"
          tone="muted"
          maxScale={1.15}
          style={styles.title}>
          {t(`scoreboard.phase.${discipline}`)}
        </Text>
      )}
    </View>
  );
}
