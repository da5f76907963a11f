import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Says a text as it appears or changes. It goes with `aria-live`, which iOS ignores. */
export function useVoiceOver(text: string | null | undefined | false): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      // Queued, or each of a form's errors would cut the one before it short.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [text]);
}
