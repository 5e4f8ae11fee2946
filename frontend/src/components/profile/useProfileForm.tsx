import { zodResolver } from '@hookform/resolvers/zod';
import { profileInput, TEXT_LIMITS } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { saveProfile, useAccount } from '../../hooks/useAccount.ts';
import { useChosenPhotos } from '../../hooks/useChosenPhotos.ts';
import { useSubmission, type Submission } from '../../hooks/useSubmission.ts';
import { TextField } from '../forms/TextField.tsx';
import { PhotoField } from '../photos/PhotoField.tsx';

/** The fields that Profile setup and Edit profile share. */
export function useProfileForm(): {
  fields: ReactElement;
  submission: Submission;
  hasInput: boolean;
} {
  const { displayName, goal, avatarUrl } = useAccount();
  const { photos, setPhotos, isChanged } = useChosenPhotos(avatarUrl?.split('/').slice(-1));
  const form = useForm({
    resolver: zodResolver(profileInput),
    defaultValues: { displayName: displayName ?? '', goal: goal ?? '' },
  });
  const submission = useSubmission(form, profile => saveProfile(profile, photos[0]));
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
      <PhotoField label="Avatar (optional)" photos={photos} onChange={setPhotos} />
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
  return { fields, submission, hasInput: form.formState.isDirty || isChanged };
}
