import {IconButton} from 'components/IconButton';
import {Row} from 'components/Layout';
import {TapGuard} from 'components/TapGuard';
import {SpotGuard} from 'components/TapGuard/SpotGuard';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space, widest} from 'theme';
import {Layer, type LayerProps} from './Layer';

interface Props extends LayerProps {
  visible?: boolean;
  /** Tall, with a body that neither scrolls nor is padded: for a PagedList. */
  fixed?: boolean;
  /** Stays under the title, as a search field should. */
  top?: ReactNode;
  footer?: ReactNode;
}

export function Sheet({
  visible = true,
  title,
  onClose,
  children,
  fixed,
  top,
  footer,
  overSheets,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Layer title={title} onClose={onClose} overSheets={overSheets}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top + space.xxl}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            fixed && styles.tall,
            {paddingBottom: insets.bottom + space.xs},
          ]}>
          <Row spread style={styles.head}>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              maxScale={1.6}>
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          {top && <View style={styles.part}>{top}</View>}
          {fixed ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.part}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.part}>{footer}</View>}
        </View>
        <TapGuard against="doubleTap" />
        <SpotGuard />
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: widest,
    alignSelf: 'center',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.accentEdge,
    backgroundColor: colors.card,
  },
  tall: {flex: 1},
  head: {padding: space.sm, paddingLeft: space.lg},
  part: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md},
}));
