import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** The longest gap between two taps of each habit. */
const gaps = {doubleTap: 350, counting: 600};

/** Covers what has just come under the thumb, from when it mounts until the thumb has paused. */
export function TapGuard({against}: {against: keyof typeof gaps}): ReactNode {
  const [caught, setCaught] = useState(0);
  const [paused, setPaused] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(true), gaps[against]);
    return () => clearTimeout(timer);
  }, [against, caught]);
  return (
    !paused && (
      <View
        testID="tapGuard"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => setCaught(caught + 1)}
      />
    )
  );
}
