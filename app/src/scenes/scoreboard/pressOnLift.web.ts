import type {TouchEvent} from 'react';

interface Handlers {
  /** `web/page.css` keeps the browser from taking a sliding thumb for a scroll. */
  dataSet: {pressOnLift: true};
  onTouchStart: (event: TouchEvent) => void;
  onTouchEnd: (event: TouchEvent) => void;
}

/** Two fingers on one control are one press. */
const pressed = new WeakSet<Element>();

/** A browser plays a mouse's whole part before it clicks, which takes as long as drawing the point. Not for anything that scrolls. */
export const pressOnLift = (onPress: () => void): Handlers => ({
  dataSet: {pressOnLift: true},
  onTouchStart: ({currentTarget}) => pressed.add(currentTarget),
  onTouchEnd(event) {
    const control = event.currentTarget;
    const finger = event.changedTouches.item(0);
    const lifted =
      finger && document.elementFromPoint(finger.clientX, finger.clientY);
    // No click must follow. Once a finger has slid, none does, and the event cannot be cancelled.
    if (event.cancelable) {
      event.preventDefault();
    }
    if (control.contains(lifted) && pressed.delete(control)) {
      onPress();
    }
  },
});
