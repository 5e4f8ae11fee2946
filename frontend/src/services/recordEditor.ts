import {
  changedFields,
  conflictingFields,
  editBetween,
  pickFields,
  Refusal,
  type Edit,
} from '@wlc/domain';
import { isRefusal, isTemporary } from './failures.ts';

/** How one kind of record is read and changed, in the shape of its form. */
export interface EditedRecord<Values> {
  fetch(): Promise<Values>;
  send(edit: Edit<Values>): Promise<unknown>;
  /** Words for a field's value where that is not text. */
  describe?: { [Field in keyof Values]?: (value: Values[Field]) => string };
}

/** Saves only what a form changed, and never over a change that its author has not seen. */
export class RecordEditor<Values extends object> {
  /** For each field, the stored value that the person last saw. */
  private seen: Values;
  /** Saves that got no answer, any of which the server may hold. */
  private readonly unconfirmed: Values[];

  constructor(opened: Values, unconfirmed: Values[] = []) {
    this.seen = opened;
    this.unconfirmed = unconfirmed;
  }

  get lastSeen(): Values {
    return this.seen;
  }

  /** Takes a newer copy's values for the fields that are still untouched, and names those fields. */
  follow(newer: Values, typed: Values): (keyof Values & string)[] {
    const touched = changedFields(this.seen, typed);
    const fields = changedFields(this.seen, newer).filter(field => !touched.includes(field));
    // A field that was put back after an unanswered save is not untouched.
    return this.unconfirmed.length > 0 ? [] : this.markSeen(newer, fields);
  }

  /** A conflict is refused with the other value beside each field. Saving again then replaces it. */
  async save(values: Values, record: EditedRecord<Values>): Promise<void> {
    if (this.unconfirmed.length > 0) {
      this.recogniseOwnSaves(await record.fetch());
    }
    if (changedFields(this.seen, values).length === 0) {
      return;
    }
    const edit = editBetween(this.seen, values);
    try {
      await record.send(edit);
      this.seen = values;
    } catch (error) {
      if (isTemporary(error)) {
        this.unconfirmed.push(values);
      }
      throw isRefusal(error, 'edit_conflict') ? await this.explainConflict(edit, record) : error;
    }
  }

  private markSeen<Field extends keyof Values>(stored: Values, fields: Field[]): Field[] {
    this.seen = { ...this.seen, ...pickFields(stored, fields) };
    return fields;
  }

  private recogniseOwnSaves(stored: Values): void {
    for (const sent of this.unconfirmed.splice(0)) {
      const differing = changedFields(stored, sent);
      this.markSeen(
        stored,
        changedFields(this.seen, sent).filter(field => !differing.includes(field)),
      );
    }
  }

  private async explainConflict(
    edit: Edit<Values>,
    record: EditedRecord<Values>,
  ): Promise<Refusal> {
    const stored: Values = await record.fetch();
    const messages = this.markSeen(stored, conflictingFields(stored, edit)).map(field => {
      const value = stored[field];
      const words = record.describe?.[field]?.(value) ?? (value ? `“${String(value)}”` : 'nothing');
      return [field, `Changed elsewhere to ${words}. Save again to use yours.`] as const;
    });
    return new Refusal('edit_conflict', undefined, Object.fromEntries(messages));
  }
}
