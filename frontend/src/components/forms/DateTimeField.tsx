import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Column } from '../common/Layout.tsx';
import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field.tsx';
import type { Bound } from './TextField.tsx';

/** Date and time fields come in pairs, so each takes its share of a row. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  ...labels
}: Bound<Values, Output> & { mode: 'date' | 'time' }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column grow>
      <Field {...labels} error={fieldState.error?.message}>
        <DateTimeInput
          label={labels.label}
          mode={mode}
          value={field.value as string}
          onChange={field.onChange}
        />
      </Field>
    </Column>
  );
}
