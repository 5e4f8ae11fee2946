import { zodResolver } from '@hookform/resolvers/zod';
import {
  challengeInputOn,
  changedFields,
  type Challenge,
  type challengeInput,
  type ChallengeInput,
} from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useRecordEditor } from '../../hooks/useRecordEditor.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { useToday } from '../../hooks/useToday.ts';
import { challengeValuesOf, editedChallenge } from '../../services/challengeEditing.ts';
import { showToast } from '../../store/overlays.ts';
import { ChallengeFields } from './ChallengeFields.tsx';
import { OwnProofsWarning } from './OwnProofsWarning.tsx';

/** An edit keeps no draft: a cancelled one must not come back over other people's changes. */
export function EditChallengeForm({ challenge }: { challenge: Challenge }): ReactElement {
  const stored = challengeValuesOf(challenge);
  const today = useToday();
  const form = useForm<z.input<typeof challengeInput>, unknown, ChallengeInput>({
    defaultValues: stored,
    resolver(values, ...rest) {
      const keepsActivities = !changedFields(stored, values).includes('activities');
      return zodResolver(challengeInputOn(today, { keepsActivities }))(values, ...rest);
    },
  });
  const editor = useRecordEditor(form, stored);
  const submission = useSubmission(form, async values => {
    await editor.save(values, editedChallenge(challenge.id));
    showToast('Saved.');
  });
  return (
    <FormScreen
      title="Edit challenge"
      submitLabel="Save"
      submission={submission}
      hasInput={form.formState.isDirty}
    >
      <ChallengeFields control={form.control} />
      {challenge.visibility === 'private' && challenge.me?.state === 'active' && (
        <OwnProofsWarning control={form.control} />
      )}
    </FormScreen>
  );
}
