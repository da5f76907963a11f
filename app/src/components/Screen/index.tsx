import {NavigationContext} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Header, type HeaderProps} from './Header';
import {OfflineBanner} from './OfflineBanner';
import {useStyles} from './styles';

interface Props extends Omit<HeaderProps, 'onBack'> {
  children: ReactNode;
  /** The body neither scrolls nor is padded: for a PagedList or a map. */
  fixed?: boolean;
  /** Stays under the header while the body scrolls. */
  top?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom right corner. */
  floating?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  tab?: boolean;
  /** Like a tab, it has no Back button. */
  first?: boolean;
}

export function Screen({
  children,
  fixed,
  top,
  footer,
  floating,
  tab,
  first,
  ...header
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The screen of a crash may stand outside the navigator.
  const navigation = useContext(NavigationContext);
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Header
          {...header}
          onBack={tab || first ? undefined : navigation?.goBack}
        />
        <OfflineBanner />
        {top && <View style={styles.top}>{top}</View>}
        <View style={styles.body}>
          {fixed ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                !!floating && styles.underFloating,
              ]}>
              {children}
            </ScrollView>
          )}
          {floating && <View style={styles.floating}>{floating}</View>}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
