import {Chip} from 'components/Chip';
import {Row, Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CaromDetails} from './CaromDetails';
import {
  outcomeOf,
  withOutcome,
  withPoints,
  type ScoreDraft,
  type Scoring,
} from './draft';
import {PlayerPanel} from './PlayerPanel';
import {useStyles} from './styles';

interface Props {
  scoring: Scoring;
  opponentName: string;
  value: ScoreDraft;
  onChange: (draft: ScoreDraft) => void;
}

export function ScoreEditor({
  scoring,
  opponentName,
  value,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const outcome = outcomeOf(value, scoring);
  const target = scoring.targetValue;
  const level = Object.values(value.points).every(
    points => Number(points) === target,
  );
  return (
    <Stack gap="sm">
      <View style={styles.panels}>
        {(['mine', 'theirs'] as const).map(side => (
          <PlayerPanel
            key={side}
            scoring={scoring}
            side={side}
            name={side === 'mine' ? t('common.you') : opponentName}
            points={value.points[side]}
            won={outcome === side}
            onPoints={points =>
              onChange(withPoints(value, scoring, side, points))
            }
            onWin={() => onChange(withOutcome(value, scoring, side))}
          />
        ))}
      </View>
      {scoring.discipline === 'carom' && (
        <>
          <Row gap="md" style={styles.draw}>
            <Chip
              role="radio"
              icon="handshake"
              label={t('results.editor.draw')}
              selected={outcome === 'draw'}
              onPress={() => onChange(withOutcome(value, scoring, 'draw'))}
            />
            {level && target !== null && (
              <Text variant="small" tone="muted" style={styles.drawNote}>
                {outcome === 'draw'
                  ? t('results.editor.level', {target})
                  : t('results.editor.shootOut')}
              </Text>
            )}
          </Row>
          <CaromDetails value={value} onChange={onChange} />
        </>
      )}
    </Stack>
  );
}
