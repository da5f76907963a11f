import type {Category} from '@steka/core';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

export function CategoryBadge({
  category,
  large,
}: {
  category: Category;
  large?: boolean;
}): ReactNode {
  const styles = useStyles();
  const t = useT();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.category', {category})}
      style={[styles.badge, large && styles.large]}>
      <Text
        variant={large ? 'title' : 'small'}
        weight="black"
        tone="accentText"
        maxScale={1.5}>
        {category}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  badge: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.accentSoft,
  },
  large: {minWidth: 54, minHeight: 54, borderRadius: radius.lg},
}));
