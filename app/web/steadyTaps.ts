// A browser clicks whatever lies under the finger as it lifts, and by then a live change may have put another card or
// button there. The click belongs to what the finger came down on, as it does in the phone app.

const topOf = (element: Element): number => element.getBoundingClientRect().top;

let touched: {element: Element; top: number} | undefined;

function noteTouch({target, pointerType}: PointerEvent): void {
  const element = target as Element;
  touched =
    pointerType === 'touch' ? {element, top: topOf(element)} : undefined;
}

function forgetTouch(): void {
  touched = undefined;
}

function steer(click: MouseEvent): void {
  // A keyboard's or a screen reader's click counts no presses.
  if (!touched || click.detail === 0) {
    return;
  }
  const {element, top} = touched;
  forgetTouch();
  // Where nothing moved, the browser has only rounded a near miss to a button.
  if (!element.contains(click.target as Node) && topOf(element) !== top) {
    click.stopPropagation();
    click.preventDefault();
    element.dispatchEvent(new MouseEvent('click', click));
  }
}

window.addEventListener('pointerdown', noteTouch, {capture: true});
window.addEventListener('pointercancel', forgetTouch, {capture: true});
window.addEventListener('click', steer, {capture: true});
