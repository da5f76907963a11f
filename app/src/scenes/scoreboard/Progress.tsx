import {inningOf, isInPlay, type Board, type BoardRules} from '@steka/core';
import {Text} from 'components/Text';
import {useVoiceOver} from 'components/Text/useVoiceOver';
import {useT} from 'i18n';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {useStyles} from './styles';
import type {Table} from './useTable';

interface Props
  extends
    Pick<Table, 'fresh' | 'sideways' | 'small'>,
    Pick<Board, 'phase'>,
    Pick<BoardRules, 'discipline' | 'inningsLimit'> {
  inning: number;
  /** Innings or frames are still being added. */
  counting: boolean;
  winner: string | null;
}

/** Takes plain values, so that a point does not redraw it. */
const Strip = memo((props: Props): ReactNode => {
  const styles = useStyles();
  const t = useT();
  const {fresh, sideways, small, phase, winner} = props;
  const {discipline, inningsLimit, inning, counting} = props;

  function news(): string | undefined {
    if (phase === 'over') {
      return winner !== null
        ? t('scoreboard.phase.won', {name: winner})
        : t('results.editor.draw');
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
  // The three answers to who won need the count's room.
  const crowded = small && sideways && phase === 'stopped';
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.progress, sideways && styles.stacked]}>
      {(counting || (discipline === 'carom' && !crowded)) && (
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
});

/** The inning or the frame, and anything about it that both players must know. */
export function Progress({table}: {table: Table}): ReactNode {
  const {rules, board, names} = table;
  const {outcome} = board;
  return (
    <Strip
      fresh={table.fresh}
      sideways={table.sideways}
      small={table.small}
      phase={board.phase}
      discipline={rules.discipline}
      inningsLimit={rules.inningsLimit}
      inning={inningOf(rules, board)}
      counting={isInPlay(board) && !board.shootOut}
      winner={outcome && outcome !== 'draw' ? names[outcome] : null}
    />
  );
}
