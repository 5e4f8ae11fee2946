// Counts what lives only in memory, such as a form's input, so that no reload is started over it.

let holds = 0;

/** Marks work as unsaved until the function that it returns is called. */
export function holdUnsavedWork(): () => void {
  holds += 1;
  return () => void (holds -= 1);
}

/** Marks work as unsaved until it settles. */
export function asUnsavedWork<Result>(work: Promise<Result>): Promise<Result> {
  return work.finally(holdUnsavedWork());
}

export function hasUnsavedWork(): boolean {
  return holds > 0;
}
