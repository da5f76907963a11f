import type {ChoiceProps} from 'components/Chip';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

export function Segmented<Value>({
  label,
  options,
  labelOf = String,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'children'>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const selected = option === value;
        return (
          <Tappable
            key={String(option)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              {minWidth: `${Math.floor(80 / options.length)}%`},
              selected && styles.selected,
            ]}>
            <Text
              variant={options.length > 2 ? 'small' : 'label'}
              weight="bold"
              center
              tone={selected ? 'onAccent' : 'text'}>
              {labelOf(option)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, frames, space}) => ({
  track: {
    ...frames.chip,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
  segment: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm},
  selected: {backgroundColor: colors.chosen},
}));
