// A browser clicks whatever lies under the finger as it lifts, and by then a live change may have put another card or
// button there. The click belongs to what the finger came down on, as it does in the phone app.

const topOf = (element: Element): number => element.getBoundingClientRect().top;

let touched: {element: HTMLElement; top: number} | undefined;

function noteTouch({target, pointerType}: PointerEvent): void {
  const element = target as HTMLElement;
  touched =
    pointerType === 'touch' ? {element, top: topOf(element)} : undefined;
}

function forgetTouch(): void {
  touched = undefined;
}

/** What the finger came down on, if it has since moved out from under this event. */
function movedAway({detail, target}: MouseEvent): HTMLElement | undefined {
  // A keyboard's or a screen reader's click counts no presses.
  if (!touched || detail === 0 || touched.element.contains(target as Node)) {
    return undefined;
  }
  // Where nothing moved, the browser has only rounded a near miss to a button.
  return topOf(touched.element) === touched.top ? undefined : touched.element;
}

function steerFocus(press: MouseEvent): void {
  const meant = movedAway(press);
  if (meant) {
    press.preventDefault();
    meant.focus();
  }
}

function steerClick(click: MouseEvent): void {
  const meant = movedAway(click);
  forgetTouch();
  if (meant) {
    click.stopPropagation();
    click.preventDefault();
    meant.dispatchEvent(new MouseEvent('click', click));
  }
}

window.addEventListener('pointerdown', noteTouch, {capture: true});
window.addEventListener('pointercancel', forgetTouch, {capture: true});
window.addEventListener('mousedown', steerFocus, {capture: true});
window.addEventListener('click', steerClick, {capture: true});
