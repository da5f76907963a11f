import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {useOffline} from 'components/Offline';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {makeStyles} from 'theme';

/** Lies over the header's top edge and takes no room: a signal comes and goes while a thumb is on its way to a button. */
export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const t = useT();
  const offline = useOffline();
  return (
    offline && (
      <Row role="status" aria-live="polite" gap="xs" style={styles.banner}>
        <Icon name="wifi-off" size={14} tone="header" />
        <Text variant="small" weight="bold" tone="header" maxScale={1.2}>
          {t('common.offline')}
        </Text>
      </Row>
    )
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  banner: {
    position: 'absolute',
    top: 2,
    zIndex: 2,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.gold,
    pointerEvents: 'none',
  },
}));
