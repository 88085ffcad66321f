const HOLD_MS = 500;
const WOBBLE_PIXELS = 10;

/** Calls back when a finger or the mouse presses and stays put. Only Android has an event for that. */
export function onHold(element: HTMLElement, callback: (press: PointerEvent) => void): void {
  let press: PointerEvent | undefined;
  let timer: number | undefined;

  function cancel(): void {
    clearTimeout(timer);
    press = undefined;
  }

  function finish(): void {
    if (press) callback(press);
    cancel();
  }

  element.addEventListener('pointerdown', (event) => {
    cancel();
    // A second finger makes it a pinch.
    if (!event.isPrimary) return;
    press = event;
    timer = window.setTimeout(finish, HOLD_MS);
  });
  element.addEventListener('pointermove', ({ x, y }) => {
    if (press && Math.hypot(x - press.x, y - press.y) > WOBBLE_PIXELS) cancel();
  });
  element.addEventListener('contextmenu', (event) => {
    event.preventDefault();
    finish();
  });
  for (const end of ['pointerup', 'pointercancel', 'pointerleave'])
    element.addEventListener(end, cancel);
}
