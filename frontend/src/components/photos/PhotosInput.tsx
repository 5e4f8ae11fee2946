import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { ChosenPhoto } from '../../services/photos/types.ts';
import type { Bound } from '../forms/TextField.tsx';
import { PhotoField, type PhotoFieldProps } from './PhotoField.tsx';

/** `PhotoField`, bound to a form. */
export function PhotosInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Pick<PhotoFieldProps<ChosenPhoto>, 'most' | 'aside'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PhotoField
      {...props}
      photos={field.value as ChosenPhoto[]}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
