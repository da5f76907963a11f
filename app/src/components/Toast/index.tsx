import {Banner, type BannerTone} from 'components/Banner';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space, widest} from 'theme';

type Show = (text: string, tone?: BannerTone) => void;

const ToastContext = createContext<Show>(() => {});
const shownFor = {error: 7000, other: 3500};

export function useToast(): Show {
  return useContext(ToastContext);
}

/** A toast lies over the header and lets taps through, so it never stands between a thumb and a button. */
export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{text: string; tone: BannerTone} | null>(
    null,
  );
  const show = useCallback<Show>((text, tone = 'success') => {
    AccessibilityInfo.announceForAccessibility(text);
    setToast({text, tone});
  }, []);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(null),
        shownFor[toast.tone === 'error' ? 'error' : 'other'],
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);
  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.place, {top: insets.top + space.md}]}>
          <View style={styles.toast}>
            <Banner silent {...toast} />
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: widest - 2 * space.md,
    borderRadius: radius.lg,
    boxShadow: `0 4px 20px ${colors.scrim}`,
  },
}));
