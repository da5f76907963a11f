import {Icon, type IconName} from 'components/Icon';
import {Text, type Tone} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme} from 'theme';

const looks = {
  soft: {fill: 'accentSoft', ink: 'text'},
  live: {fill: 'accent', ink: 'onAccent'},
  plain: {fill: 'chip', ink: 'muted'},
  gold: {fill: 'goldSoft', ink: 'gold'},
  win: {fill: 'winSoft', ink: 'win'},
} satisfies Record<string, {fill: Tone; ink: Tone}>;

interface Props {
  label: string;
  tone?: keyof typeof looks;
  icon?: IconName;
  /** Follows the label, in gold. */
  count?: number;
}

export function Pill({label, tone = 'soft', icon, count}: Props): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  const {fill, ink} = looks[tone];
  const live = tone === 'live';
  return (
    <View style={[styles.pill, {backgroundColor: colors[fill]}]}>
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Text
        variant={live ? 'caption' : 'small'}
        weight={live ? 'black' : 'medium'}
        tone={ink}>
        {label}
        {count !== undefined && (
          <Text variant="small" weight="bold" tone="gold">{` ${count}`}</Text>
        )}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.md,
  },
}));
