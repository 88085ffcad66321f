import type { NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const FINGER_SLIP = 24;

let last: { touch: NativeTouchEvent; pressedAt: number } | undefined;

function isRepeat(touch: NativeTouchEvent | null): boolean {
  if (!last) return false;
  // A browser clicks the row that slid under the finger, even if the touch began beside it.
  if (!touch) return performance.now() - last.pressedAt < 2 * DOUBLE_TAP_MS;
  return (
    touch.timestamp - last.touch.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(touch.pageX - last.touch.pageX, touch.pageY - last.touch.pageY) < FINGER_SLIP
  );
}

/** Notes a press and the touch that began it, and tells whether it ends a double tap. */
export function endsDoubleTap(touch: NativeTouchEvent | null): boolean {
  if (isRepeat(touch)) return true;
  if (touch) last = { touch, pressedAt: performance.now() };
  return false;
}
