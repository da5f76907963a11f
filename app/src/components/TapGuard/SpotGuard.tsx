import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {TapGuard} from '.';

/** How far the second tap of a double tap may stray from the first. */
const reach = 32;

interface Spot {
  left: number;
  top: number;
}

const GuardSpot = createContext(() => {});

/** Goes inside a scene or a sheet. As that leaves, what takes its place ignores a second tap on the same spot. */
export function SpotGuard(): null {
  const guardSpot = useContext(GuardSpot);
  // In the same commit: on a slow phone, the second tap is already waiting.
  useLayoutEffect(() => guardSpot, [guardSpot]);
  return null;
}

export function SpotGuardProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const touched = useRef<Spot>(undefined);
  const [guard, setGuard] = useState<{key: number; spot?: Spot}>({key: 0});
  const guardSpot = useCallback(
    () => setGuard(({key}) => ({key: key + 1, spot: touched.current})),
    [],
  );

  function noteTouch({nativeEvent}: GestureResponderEvent): void {
    const finger = nativeEvent.changedTouches[0];
    touched.current = finger && {
      left: finger.pageX - reach,
      top: finger.pageY - reach,
    };
  }

  return (
    <GuardSpot value={guardSpot}>
      <View style={styles.window} onTouchStart={noteTouch}>
        {children}
        {guard.spot && (
          <View style={[styles.spot, guard.spot]}>
            <TapGuard key={guard.key} against="doubleTap" />
          </View>
        )}
      </View>
    </GuardSpot>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1, overflow: 'hidden'},
  spot: {
    position: 'absolute',
    width: 2 * reach,
    height: 2 * reach,
    pointerEvents: 'box-none',
  },
});
