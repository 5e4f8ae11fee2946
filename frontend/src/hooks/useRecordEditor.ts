import { pickFields } from '@wlc/domain';
import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { RecordEditor } from '../services/recordEditor.ts';

/** The editor behind a form. Fields that nobody has touched follow `stored`, the record's latest copy. */
export function useRecordEditor<Input extends FieldValues, Values extends Input>(
  { getValues, reset }: UseFormReturn<Input, unknown, Values>,
  stored: Values,
): RecordEditor<Values> {
  const [editor] = useState(() => new RecordEditor(stored));
  const copy = JSON.stringify(stored);
  useEffect(() => {
    const newer = JSON.parse(copy) as Values;
    const typed = getValues() as Values;
    const fields = editor.follow(newer, typed);
    if (fields.length > 0) {
      // The first reset moves what counts as unchanged; the second puts back what was typed.
      reset(newer as DefaultValues<Input>, { keepErrors: true, keepIsSubmitted: true });
      reset(
        { ...typed, ...pickFields(newer, fields) },
        { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true },
      );
    }
  }, [copy, editor, getValues, reset]);
  return editor;
}
