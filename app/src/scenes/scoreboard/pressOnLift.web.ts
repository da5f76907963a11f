import type {TouchEvent} from 'react';

/** A browser plays a mouse's whole part before it clicks, which takes as long as drawing the point. Not for anything that scrolls. */
export const pressOnLift = (
  onPress: () => void,
): {onTouchEnd: (event: TouchEvent) => void} => ({
  onTouchEnd(event) {
    const finger = event.changedTouches.item(0);
    const lifted =
      finger && document.elementFromPoint(finger.clientX, finger.clientY);
    if (event.cancelable && event.currentTarget.contains(lifted)) {
      // No click follows, so it counts once.
      event.preventDefault();
      onPress();
    }
  },
});
