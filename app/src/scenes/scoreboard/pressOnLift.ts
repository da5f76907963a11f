import type {ViewProps} from 'react-native';

/** On a phone, a press already counts as the finger lifts. */
export const pressOnLift: (
  onPress: () => void,
) => Pick<ViewProps, 'onTouchEnd'> = () => ({});
