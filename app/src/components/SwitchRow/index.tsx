import {RowWords} from 'components/ListRow';
import {Tappable} from 'components/Tappable';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({
  label,
  detail,
  value,
  onChange,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <RowWords title={label} detail={detail} />
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 2},
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.chosen},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
}));
