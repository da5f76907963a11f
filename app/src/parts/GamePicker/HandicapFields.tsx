import {disciplineOf, limits, type Game, type Handicap} from '@steka/core';
import {Field, FieldError} from 'components/Field';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTightSpace} from 'theme';
import {useStyles} from './styles';

interface Props {
  value: Handicap & {game: Game};
  onChange: (changes: Partial<Handicap>) => void;
  error: string | undefined;
}

/** Whoever fills in the form is the host. */
export function HandicapFields({value, onChange, error}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const tight = useTightSpace();
  const discipline = disciplineOf(value.game);
  const field = (name: keyof Handicap): ReactNode => (
    <View style={tight ? styles.wholeLine : styles.number}>
      <Field
        label={t(`play.pick.${name}`)}
        variant="heading"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        placeholder="–"
        value={String(value[name] ?? '')}
        onChangeText={text => {
          const typed = Number(text.replace(/\D/g, ''));
          if (typed <= limits.score) {
            onChange({[name]: typed || null});
          }
        }}
      />
    </View>
  );
  return (
    <>
      <View style={styles.numbers}>
        {field('distanceHost')}
        {field('distanceOpp')}
        {discipline === 'carom' && field('inningsLimit')}
      </View>
      <FieldError text={error && t('play.pick.bothDistances')} />
      <Hint>
        {t(
          `play.pick.handicapHint.${value.inningsLimit ? 'limit' : discipline}`,
        )}
      </Hint>
    </>
  );
}
