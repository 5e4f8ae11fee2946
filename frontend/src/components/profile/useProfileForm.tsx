import { zodResolver } from '@hookform/resolvers/zod';
import { nameField, TEXT_LIMITS, textField } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { profileValuesOf, saveProfile, useAccount } from '../../hooks/useAccount.ts';
import { useRecordEditor } from '../../hooks/useRecordEditor.ts';
import { useSubmission, type Submission } from '../../hooks/useSubmission.ts';
import { chosenPhotosField } from '../../services/photos/formPhotos.ts';
import { TextField } from '../forms/TextField.tsx';
import { PhotosInput } from '../photos/PhotosInput.tsx';

const resolver = zodResolver(
  z.object({
    displayName: nameField(TEXT_LIMITS.displayName),
    goal: textField(TEXT_LIMITS.goal),
    photos: chosenPhotosField,
  }),
);

/** The fields that Profile setup and Edit profile share. */
export function useProfileForm(): {
  fields: ReactElement;
  submission: Submission;
  hasInput: boolean;
} {
  const stored = profileValuesOf(useAccount());
  const form = useForm({ resolver, defaultValues: stored });
  const editor = useRecordEditor(form, stored);
  const submission = useSubmission(form, values => saveProfile(editor, values));
  const fields = (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        icon="account-outline"
        hint="Others see this."
        limit={TEXT_LIMITS.displayName}
        autoComplete="name"
      />
      <PhotosInput control={form.control} name="photos" label="Avatar (optional)" />
      <TextField
        control={form.control}
        name="goal"
        label="Goal (optional)"
        icon="flag-outline"
        hint="Only you see this."
        limit={TEXT_LIMITS.goal}
        multiline
      />
    </>
  );
  return { fields, submission, hasInput: form.formState.isDirty };
}
