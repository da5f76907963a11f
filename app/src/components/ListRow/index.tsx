import {Icon, type IconName} from 'components/Icon';
import {Tappable} from 'components/Tappable';
import {Hint, Text} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes it one of a list of choices, ticked when true. */
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
}

export function RowWords({
  title,
  detail,
  danger,
}: Pick<Props, 'title' | 'detail' | 'danger'>): ReactNode {
  const styles = useStyles();
  const tight = useTightSpace();
  return (
    <View style={[styles.words, tight && styles.wide]}>
      <Text
        variant={tight ? 'small' : 'label'}
        weight="bold"
        tone={danger ? 'accentText' : 'text'}>
        {title}
      </Text>
      {!!detail && <Hint>{detail}</Hint>}
    </View>
  );
}

export function ListRow({
  icon,
  trailing,
  onPress,
  selected,
  disabled,
  ...words
}: Props): ReactNode {
  const styles = useStyles();
  const tight = useTightSpace();
  const choice = selected !== undefined;
  const content = (
    <>
      {icon && !tight && (
        <Icon name={icon} tone={words.danger ? 'accentText' : 'muted'} />
      )}
      <RowWords {...words} />
      {trailing}
      {selected && <Icon name="check" tone="accentText" />}
      {onPress && !choice && !trailing && (
        <Icon name="chevron-right" tone="muted" />
      )}
    </>
  );
  return onPress ? (
    <Tappable
      role={choice ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    minHeight: 48,
    paddingVertical: space.xs,
    paddingHorizontal: 2,
  },
  words: {flex: 1},
  // Leaves room for a tick; anything wider goes below.
  wide: {minWidth: '85%'},
}));
