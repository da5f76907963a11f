import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTightSpace} from 'theme';
import {useStyles} from './styles';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** Icon buttons, where there is no back button. */
  leading?: ReactNode;
  /** Icon buttons on the right. */
  actions?: ReactNode;
}

export function Header({
  title,
  onBack,
  leading,
  actions,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const t = useT();
  const slot = useTightSpace() ? styles.tightSlot : styles.slot;
  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.side}>
        {onBack ? (
          <Tappable
            aria-label={t('common.back')}
            onPress={onBack}
            style={styles.back}>
            <View style={styles.slant} />
            <Icon name="chevron-left" />
          </Tappable>
        ) : (
          <View style={slot}>{leading}</View>
        )}
      </View>
      <Text
        role="heading"
        variant="heading"
        center
        maxScale={1.4}
        style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>
        <View style={[slot, styles.end]}>{actions}</View>
      </View>
    </Row>
  );
}
