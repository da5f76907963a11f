import {Icon, type IconName} from 'components/Icon';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** One of several, any of several, or a chip that does something. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  disabled?: boolean;
}

export function ChipFace({
  label,
  selected,
  icon,
}: Pick<Props, 'label' | 'selected' | 'icon'>): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <View style={[styles.chip, selected && styles.selected]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="small" weight="bold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function Chip({
  onPress,
  role = 'button',
  disabled,
  ...face
}: Props): ReactNode {
  return (
    <Tappable
      role={role}
      aria-label={face.label}
      aria-checked={role === 'button' ? undefined : Boolean(face.selected)}
      disabled={disabled}
      onPress={onPress}
      style={useStyles().area}>
      <ChipFace {...face} />
    </Tappable>
  );
}

interface RowProps {
  children: ReactNode;
  label?: string;
  role?: 'radiogroup' | 'group';
}

export function ChipRow({
  children,
  label,
  role = 'group',
}: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf?: (option: Value) => string;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** After the options: the way to any other value. */
  children?: ReactNode;
}

/** A row of chips of which one is chosen. */
export function ChipChoice<Value>({
  label,
  options,
  labelOf = String,
  value,
  onChange,
  children,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map(option => (
        <Chip
          key={String(option)}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

const useStyles = makeStyles(({colors, frames, space}) => ({
  area: {maxWidth: '100%'},
  chip: {
    ...frames.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 38,
    marginVertical: 3,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  selected: {borderColor: colors.chosen, backgroundColor: colors.chosen},
  row: {
    flexDirection: 'row',
    columnGap: space.sm,
    rowGap: 2,
    flexWrap: 'wrap',
    maxWidth: '100%',
  },
}));
