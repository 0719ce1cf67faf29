const REPEAT_MS = 500;
const TREMOR_REACH = 32;

export interface Tap {
  control: object;
  time: number;
  /** Missing when a screen reader, a switch or a keyboard made the tap. */
  touch?: {pageX: number; pageY: number};
}

/**
 * A tremor turns one tap into several. The later ones land on the same control, or on whatever
 * the first one brought under the finger.
 */
export function repeats(tap: Tap, last: Tap | null) {
  if (!last || Math.abs(tap.time - last.time) >= REPEAT_MS) {
    return false;
  }
  const moved =
    tap.touch && last.touch
      ? Math.hypot(tap.touch.pageX - last.touch.pageX, tap.touch.pageY - last.touch.pageY)
      : Infinity;
  return tap.control === last.control || moved < TREMOR_REACH;
}
