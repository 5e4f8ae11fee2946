import type { ReactElement } from 'react';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useProfileForm } from '../../components/profile/useProfileForm.tsx';

export function EditProfileScreen(): ReactElement {
  const { fields, ...form } = useProfileForm();
  return (
    <FormScreen title="Edit profile" submitLabel="Save" {...form}>
      {fields}
    </FormScreen>
  );
}
