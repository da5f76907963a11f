import {
  gameFacts,
  disciplineOf,
  gameNames,
  games,
  listedTargets,
  maxLength,
  noHandicap,
  targetOf,
  type Game,
  type TargetInput,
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
import {FairDistances} from './FairDistances';
import {HandicapFields} from './HandicapFields';
import {useStyles} from './styles';

export type GameChoice = TargetInput;

/** A game with its usual target. */
export function usualChoice(game: Game): Required<GameChoice> {
  return {
    game,
    targetKind: listedTargets[disciplineOf(game)].kind,
    targetValue: gameFacts[game].defaultTarget,
    targetText: null,
    ...noHandicap,
  };
}

const targetFields = [
  'targetValue',
  'targetText',
  'distanceHost',
  'distanceOpp',
] as const;

/** What a form has against its target, whichever of the fields it is about. */
export function targetError(
  errorAt: (field: (typeof targetFields)[number]) => string | undefined,
): string | undefined {
  return targetFields.map(field => errorAt(field)).find(Boolean);
}

/** A listed target, or one of the two custom kinds. */
type Option = number | 'handicap' | 'words';

/** While a custom target is still empty, only a text of '' in place of null tells the two kinds apart. */
function optionOf({
  targetKind,
  targetValue,
  targetText,
}: GameChoice): Option | null {
  if (targetKind !== 'custom') {
    return targetValue ?? null;
  }
  return typeof targetText === 'string' ? 'words' : 'handicap';
}

function withOption(
  {game, targetValue}: GameChoice,
  option: Option,
): Required<GameChoice> {
  const usual = usualChoice(game);
  const custom = {...usual, targetKind: 'custom', targetValue: null} as const;
  const distance = targetValue ?? usual.targetValue;
  switch (option) {
    case 'words':
      return {...custom, targetText: ''};
    case 'handicap':
      return {...custom, distanceHost: distance, distanceOpp: distance};
    default:
      return {...usual, targetValue: option};
  }
}

interface Props {
  value: GameChoice;
  onChange: (value: Required<GameChoice>) => void;
  error?: string;
  /** Once the opponent is known, fair distances are suggested. */
  opponentId?: string | null;
}

/** Two sections: the game, then the targets that apply to it. */
export function GamePicker({
  value,
  onChange,
  error,
  opponentId,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const {game} = value;
  const discipline = disciplineOf(game);
  const {kind, values} = listedTargets[discipline];
  const option = optionOf(value);
  const choice = {game, ...targetOf(value)};

  function chooseGame(chosen: Game): void {
    // A target that the player chose is kept wherever it still applies.
    const ownTarget =
      option === 'words' ||
      (disciplineOf(chosen) === discipline &&
        option !== gameFacts[game].defaultTarget);
    onChange(
      ownTarget
        ? {...choice, game: chosen, targetText: value.targetText ?? null}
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
          {games.map(each => {
            const selected = each === game;
            return (
              <Tappable
                key={each}
                role="radio"
                aria-checked={selected}
                aria-label={gameNames[locale][each]}
                onPress={() => chooseGame(each)}
                style={[
                  styles.game,
                  styles[disciplineOf(each)],
                  selected && styles.selected,
                ]}>
                <BallMark game={each} size={28} />
                <Text variant="small" weight="bold">
                  {gameNames[locale][each]}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </Section>
      <Section
        title={t('play.pick.target')}
        aside={t(`play.pick.unit.${kind}`)}>
        <ChipChoice<Option>
          label={t('play.pick.target')}
          options={[...values, 'handicap', 'words']}
          labelOf={each =>
            typeof each === 'number' ? String(each) : t(`play.pick.${each}`)
          }
          value={option}
          onChange={chosen =>
            chosen !== option && onChange(withOption(value, chosen))
          }
        />
        {option === 'handicap' && (
          <HandicapFields
            value={choice}
            onChange={changes => onChange({...choice, ...changes})}
            error={error}
          />
        )}
        {option === 'handicap' && opponentId && (
          <FairDistances
            value={choice}
            opponentId={opponentId}
            onChange={changes => onChange({...choice, ...changes})}
          />
        )}
        {option === 'words' && (
          <Field
            label={t('play.pick.customTarget')}
            placeholder={t(`play.pick.customExample.${kind}`)}
            max={maxLength.targetText}
            value={value.targetText ?? ''}
            onChangeText={targetText => onChange({...choice, targetText})}
            error={error}
          />
        )}
        {typeof option !== 'string' && <FieldError text={error} />}
      </Section>
    </>
  );
}
