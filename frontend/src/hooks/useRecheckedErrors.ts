import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** "title", "activities.0.name" and so on. */
function pathsIn(value: unknown, prefix = ''): string[] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]) => [
        prefix + key,
        ...pathsIn(inner, `${prefix}${key}.`),
      ])
    : [];
}

/** A change to one field can mend another's error, and the form itself checks only the one changed. */
export function useRecheckedErrors<Values extends FieldValues, Output>({
  watch,
  getFieldState,
  trigger,
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(
    () =>
      watch(values => {
        // A refusal by the server has no type. It stays, since the form's rules know nothing of it.
        const failing = (pathsIn(values) as FieldPath<Values>[]).filter(
          path => getFieldState(path).error?.type !== undefined,
        );
        if (failing.length > 0) {
          void trigger(failing);
        }
      }).unsubscribe,
    [watch, getFieldState, trigger],
  );
}
