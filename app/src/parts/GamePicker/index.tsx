import {
  gameFacts,
  disciplineOf,
  gameNames,
  games,
  listedTargets,
  maxLength,
  type Game,
  type TargetKind,
} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {ChipChoice} from 'components/Chip';
import {Field, FieldError} from 'components/Field';
import {Section} from 'components/Section';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useStyles} from './styles';

export interface GameChoice {
  game: Game;
  targetKind: TargetKind;
  targetValue?: number | null;
  targetText?: string | null;
}

/** A game with its usual target. */
export function usualChoice(game: Game): Required<GameChoice> {
  return {
    game,
    targetKind: listedTargets[disciplineOf(game)].kind,
    targetValue: gameFacts[game].defaultTarget,
    targetText: null,
  };
}

interface Props {
  value: GameChoice;
  onChange: (value: Required<GameChoice>) => void;
  error?: string;
}

/** Two sections: the game, then the targets that apply to it. */
export function GamePicker({value, onChange, error}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const {game, targetKind, targetValue = null, targetText = null} = value;
  const {kind, values} = listedTargets[disciplineOf(game)];
  const custom = targetKind === 'custom';

  function chooseGame(chosen: Game): void {
    // A target that the player chose is kept wherever it still applies.
    const ownTarget =
      custom ||
      (disciplineOf(chosen) === disciplineOf(game) &&
        targetValue !== gameFacts[game].defaultTarget);
    onChange(
      ownTarget
        ? {game: chosen, targetKind, targetValue, targetText}
        : usualChoice(chosen),
    );
  }

  return (
    <>
      <Section title={t('play.pick.game')}>
        <View
          role="radiogroup"
          aria-label={t('play.pick.game')}
          style={styles.games}>
          {games.map(option => {
            const selected = option === game;
            return (
              <Tappable
                key={option}
                role="radio"
                aria-checked={selected}
                aria-label={gameNames[locale][option]}
                onPress={() => chooseGame(option)}
                style={[
                  styles.game,
                  styles[disciplineOf(option)],
                  selected && styles.selected,
                ]}>
                <BallMark game={option} size={28} />
                <Text variant="small" weight="bold">
                  {gameNames[locale][option]}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </Section>
      <Section
        title={t('play.pick.target')}
        aside={t(`play.pick.unit.${kind}`)}>
        <ChipChoice<number | null>
          label={t('play.pick.target')}
          options={[
            ...values.map(option => ({value: option, label: String(option)})),
            {value: null, label: t('play.pick.custom')},
          ]}
          value={custom ? null : targetValue}
          onChange={chosen =>
            onChange({
              game,
              targetKind: chosen === null ? 'custom' : kind,
              targetValue: chosen,
              targetText: chosen === null ? targetText : null,
            })
          }
        />
        {custom ? (
          <Field
            label={t('play.pick.customTarget')}
            placeholder={t(`play.pick.customExample.${kind}`)}
            max={maxLength.targetText}
            value={targetText ?? ''}
            onChangeText={text =>
              onChange({game, targetKind, targetValue: null, targetText: text})
            }
            error={error}
          />
        ) : (
          <FieldError text={error} />
        )}
      </Section>
    </>
  );
}
