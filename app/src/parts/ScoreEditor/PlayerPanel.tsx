import {limits} from '@steka/core';
import {Icon} from 'components/Icon';
import {usePanelLook} from 'components/ScoreTiles/panelLook';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {haptic} from 'services/haptics';
import {typeScale, useTheme, useTightSpace} from 'theme';
import {distanceOf, type DraftTerms, type Side} from './draft';
import {NumberInput} from './NumberInput';
import {useStyles} from './styles';

const steps = {pool: [-1, 1], carom: [-5, -1, 1, 5]};

interface Props {
  scoring: DraftTerms;
  side: Side;
  name: string;
  points: string;
  won: boolean;
  onPoints: (points: string) => void;
  onWin: () => void;
}

export function PlayerPanel({
  scoring,
  side,
  name,
  points,
  won,
  onPoints,
  onWin,
}: Props): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  const t = useT();
  const tight = useTightSpace();
  const {box, ink} = usePanelLook(scoring.discipline, side === 'mine', won);
  const score = t(`results.editor.${side}.score`);
  const claim = t(`results.editor.${side}.won`);
  const distance = distanceOf(scoring, side);
  const move = (step: number): void => {
    const most = distance ?? limits.score;
    haptic('tick');
    onPoints(String(Math.max(0, Math.min(most, Number(points) + step))));
  };
  return (
    <View style={[styles.panel, box]}>
      <Text
        variant="label"
        tone={ink}
        center
        style={styles.name}
        maxScale={1.4}
        numberOfLines={1}>
        {tight && side === 'theirs' ? t('play.pick.opponent') : name}
      </Text>
      <NumberInput
        aria-label={score}
        value={points}
        onChangeText={onPoints}
        placeholder="0"
        placeholderTextColor={colors[ink]}
        maxFontSizeMultiplier={typeScale.scoreboard.maxScale}
        style={[
          styles.numeral,
          points.length > 2 && styles.longNumeral,
          {color: colors[ink]},
        ]}
      />
      {scoring.distanceHost && (
        <Text
          variant="label"
          tone={ink}
          center
          maxScale={1.4}
          style={styles.distance}>
          /{distance}
        </Text>
      )}
      <View style={styles.steppers}>
        {steps[scoring.discipline].map(size => {
          const step = size > 0 ? `+${size}` : `−${-size}`;
          return (
            <Tappable
              key={size}
              aria-label={t('results.editor.step', {step, score})}
              onPress={() => move(size)}
              style={[
                styles.stepper,
                scoring.discipline === 'pool' && !won && styles.outlined,
              ]}>
              <Text variant="heading" tone="white" maxScale={1.4}>
                {step}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <Tappable
        role="radio"
        aria-label={claim}
        aria-checked={won}
        onPress={onWin}
        style={[styles.claim, !won && {borderColor: colors[ink]}]}>
        {won && <Icon name="trophy" size={16} tone={ink} />}
        <Text variant="small" weight="black" tone={ink} center maxScale={1.6}>
          {won ? t('results.editor.winner') : claim}
        </Text>
      </Tappable>
    </View>
  );
}
