import { isEqual } from 'es-toolkit/predicate';
import { Refusal, REFUSALS } from '../refusal.ts';

/** The fields that someone changed and, in `from`, the values that they saw there before. */
export type Edit<Values, Seen = Partial<Values>> = Partial<Values> & { from?: Seen };

/** The fields that `after` gives another value than `before` has. */
export function changedFields<Values extends object>(
  before: Values,
  after: NoInfer<Partial<Record<keyof Values, unknown>>>,
): (keyof Values & string)[] {
  return (Object.keys(before) as (keyof Values & string)[]).filter(
    field => after[field] !== undefined && !isEqual(before[field], after[field]),
  );
}

export function pickFields<Values>(values: Values, fields: (keyof Values)[]): Partial<Values> {
  return Object.fromEntries(fields.map(field => [field, values[field]])) as Partial<Values>;
}

export function editBetween<Values extends object>(before: Values, after: Values): Edit<Values> {
  const fields = changedFields(before, after);
  return { ...pickFields(after, fields), from: pickFields(before, fields) };
}

/** The same edit in another shape, such as a form's in the API's. */
export function mapEdit<Values, Mapped extends object>(
  edit: Edit<Values>,
  map: (values: Partial<Values>) => Mapped,
): Mapped & { from?: Mapped } {
  return { ...map(edit), from: edit.from && map(edit.from) };
}

/** The fields in which an edit would replace a value that its author has not seen. */
export function conflictingFields<Values extends object>(
  current: Values,
  edit: NoInfer<Edit<Values, object>>,
): (keyof Values & string)[] {
  const changedElsewhere = changedFields(current, edit.from ?? {});
  return changedFields(current, edit).filter(field => changedElsewhere.includes(field));
}

/** The record after an edit. An edit with any conflict is refused whole. */
export function applyEdit<Values extends object>(
  current: Values,
  edit: NoInfer<Edit<Values, object>>,
): Values {
  const conflicts = conflictingFields(current, edit);
  if (conflicts.length > 0) {
    const [, message] = REFUSALS.edit_conflict;
    throw new Refusal(
      'edit_conflict',
      message,
      Object.fromEntries(conflicts.map(field => [field, message])),
    );
  }
  return { ...current, ...pickFields(edit, changedFields(current, edit)) };
}
