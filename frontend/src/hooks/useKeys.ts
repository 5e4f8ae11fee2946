/** By `KeyboardEvent.key`, in lower case. */
export type KeyMap = Record<string, () => unknown>;

export const HAS_KEYS: boolean = false;

/** Keyboard shortcuts are for the browser. */
export function useKeys(_keys: KeyMap): void {}
