import { isTemporary } from './failures.ts';
import { RecordEditor, type EditedRecord } from './recordEditor.ts';

/**
 * The tries of one form at creating one record. The server answers a repeated create with the
 * record that it already has, so what was typed since an unanswered try must follow as an edit.
 */
export class RecordCreator<Values extends object> {
  private readonly unanswered: Values[] = [];
  private editor: RecordEditor<Values> | undefined;

  get hasUnansweredTry(): boolean {
    return this.unanswered.length > 0;
  }

  async create<Stored>(values: Values, send: () => Promise<Stored>): Promise<Stored> {
    try {
      return await send();
    } catch (error) {
      if (isTemporary(error)) {
        this.unanswered.push(values);
      }
      throw error;
    }
  }

  /** Sends only this person's corrections, so that what others have changed meanwhile holds. */
  async correct(values: Values, record: EditedRecord<Values>): Promise<void> {
    const [first, ...later] = this.unanswered;
    if (first) {
      await (this.editor ??= new RecordEditor(first, [...later, values])).save(values, record);
    }
  }
}
