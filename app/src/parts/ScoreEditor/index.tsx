import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {Row, Stack} from 'components/Layout';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CaromDetails} from './CaromDetails';
import {
  outcomeOf,
  toScore,
  verdictOfDraft,
  withOutcome,
  withPoints,
  type DraftTerms,
  type ScoreDraft,
} from './draft';
import {PlayerPanel} from './PlayerPanel';
import {useStyles} from './styles';

interface Props {
  scoring: DraftTerms;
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
  const verdict = verdictOfDraft(value, scoring);
  const limit = scoring.inningsLimit;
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
            {limit && !verdict && (
              <Chip
                icon="hourglass"
                label={t('results.editor.stopped', {limit})}
                onPress={() =>
                  onChange({...value, named: null, innings: String(limit)})
                }
              />
            )}
            {verdict === 'level' && (
              <Hint style={styles.drawNote}>
                {outcome === 'draw'
                  ? t('results.editor.level')
                  : t('results.editor.shootOut')}
              </Hint>
            )}
          </Row>
          <CaromDetails value={value} onChange={onChange} />
          {value.sheet && !toScore(value, scoring).sheet && (
            <Banner tone="warning" text={t('results.editor.sheetDropped')} />
          )}
        </>
      )}
    </Stack>
  );
}
