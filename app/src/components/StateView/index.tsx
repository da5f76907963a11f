import type {Refusal} from '@steka/core';
import {Button, type ButtonProps} from 'components/Button';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {useVoiceOver} from 'components/Text/useVoiceOver';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {makeStyles, useTheme} from 'theme';

export interface EmptyState {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  action?: ButtonProps;
}

export interface LoadState {
  loading?: boolean;
  /** In words, ready to show. */
  error?: string | null;
  refusal?: Refusal;
  onRetry?: () => void;
}

/** Stands in for content that is loading, has failed or is empty, in that order. */
export function StateView({
  loading,
  error,
  refusal,
  onRetry,
  empty,
  gone,
}: LoadState & {empty?: EmptyState; gone?: EmptyState}): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  useVoiceOver(error);
  const t = useT();
  if (loading) {
    return (
      <View style={styles.state}>
        <ActivityIndicator
          size="large"
          color={colors.accentText}
          aria-label={t('common.loading')}
        />
      </View>
    );
  }
  // Trying again cannot bring back what is gone.
  const missing = refusal?.code === 'notFound';
  const shown: EmptyState | undefined = error
    ? (missing && gone) || {
        icon: 'circle-alert',
        title: t(missing ? 'common.notFound' : 'common.loadFailed'),
        text: error,
        action:
          onRetry && !missing
            ? {label: t('common.retry'), onPress: onRetry, online: false}
            : undefined,
      }
    : empty;
  return (
    shown && (
      <View style={styles.state}>
        <View style={styles.disc}>
          <Icon name={shown.icon} size={28} tone="accentText" />
        </View>
        <Text variant="heading" center>
          {shown.title}
        </Text>
        {!!shown.text && (
          <Text role={error ? 'alert' : undefined} tone="muted" center>
            {shown.text}
          </Text>
        )}
        {shown.action && <Button {...shown.action} />}
      </View>
    )
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: {
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
}));
