import { create } from 'zustand';

/** The longest gap between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 500;
/** How far from the first tap a thumb's second one lands. */
export const DOUBLE_TAP_REACH = 28;

interface Tap {
  /** Tells the control that was pressed from the others. */
  controlId: string;
  /** Undefined for a press by keyboard or screen reader. */
  point: { x: number; y: number } | undefined;
}

/** The last tap, for as long as another would make it a double tap. */
export const useLastTap = create<{ tap: Tap | null }>(() => ({ tap: null }));

let latest: Tap | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function isInSamePlace({ point: first, controlId }: Tap, second: Tap): boolean {
  return first && second.point
    ? Math.max(Math.abs(first.x - second.point.x), Math.abs(first.y - second.point.y)) <
        DOUBLE_TAP_REACH
    : controlId === second.controlId;
}

function guard(tap: Tap): void {
  clearTimeout(timer);
  useLastTap.setState({ tap });
  timer = setTimeout(() => useLastTap.setState({ tap: null }), DOUBLE_TAP_MS);
}

/** False for the second tap of a double tap. */
export function registerTap(tap: Tap): boolean {
  const last = useLastTap.getState().tap;
  if (last && isInSamePlace(last, tap)) {
    return false;
  }
  guard((latest = tap));
  return true;
}

/**
 * Runs what a tap asked for, and guards the tap's place again once it is done: someone who taps
 * again at a slow reply would otherwise hit whatever that reply puts there.
 */
export function guardingTap<Result>(work: () => Promise<Result>): Promise<Result> {
  const { tap } = useLastTap.getState();
  return work().finally(() => tap && tap === latest && guard(tap));
}
