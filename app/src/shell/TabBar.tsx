import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useRead} from '@steka/client';
import {Icon, type IconName} from 'components/Icon';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {MatchesSection, TabParams} from 'navigation/routes';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

const icons: Record<keyof TabParams, IconName> = {
  Discover: 'compass',
  Matches: 'calendar-check',
  Venues: 'map-pin',
  Profile: 'user',
};

export const tabNames = Object.keys(icons) as (keyof TabParams)[];

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const t = useT();
  const summary = useRead('mySummary', {}).data;
  const waiting = summary ? summary.requests + summary.awaiting.length : 0;
  // The count leads to what it counts.
  const section: MatchesSection = summary?.awaiting.length
    ? 'upcoming'
    : 'requests';
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {tabNames.map((name, index) => {
          const selected = state.index === index;
          const tone = selected ? 'accentText' : 'muted';
          const label = t(`account.tabs.${name}`);
          const count = name === 'Matches' ? waiting : 0;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={count ? t('account.waiting', {label, count}) : label}
              onPress={() =>
                navigation.navigate(
                  name,
                  count ? {section} : state.routes[index]?.params,
                )
              }
              style={styles.tab}>
              <Icon name={icons[name]} size={22} tone={tone} />
              <Text
                variant="caption"
                weight="bold"
                tone={tone}
                maxScale={1.2}
                center>
                {label}
              </Text>
              {count > 0 && (
                <View style={styles.count}>
                  <Text
                    variant="caption"
                    weight="black"
                    tone="onAccent"
                    maxScale={1.2}>
                    {count}
                  </Text>
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.accentEdge,
    backgroundColor: colors.header,
  },
  tabs: {flexDirection: 'row'},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
  },
  count: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: 3,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
