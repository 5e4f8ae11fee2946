import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { challengeInputOn, monthOf, type ChallengeInput } from '@wlc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Notice } from '../../components/common/Notice.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import type { ChallengeDraft } from '../../hooks/useChallengeDraft.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { useToday } from '../../hooks/useToday.ts';
import { challengesTab } from '../../routes.ts';
import { ChallengeCreator } from '../../services/challengeCreator.ts';
import { newId } from '../../services/ids.ts';
import { showToast } from '../../store/overlays.ts';
import { ChallengeFields } from './ChallengeFields.tsx';
import { TakingPart } from './TakingPart.tsx';

interface Props {
  draft: ChallengeDraft;
  initial: () => ChallengeInput;
}

export function NewChallengeForm({ draft, initial }: Props): ReactElement {
  const { navigate } = useNavigation();
  const [isRestored, setRestored] = useState(draft.stored !== undefined);
  const [defaultValues] = useState(() => draft.stored ?? initial());
  const form = useForm({ resolver: zodResolver(challengeInputOn(useToday())), defaultValues });
  const { subscribe } = form;
  const isPublic = defaultValues.visibility === 'public';

  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true },
        callback: change => change.isDirty && draft.keep(change.values as ChallengeInput),
      }),
    [subscribe, draft],
  );

  function renewId(): string {
    const id = newId();
    form.setValue('id', id, { shouldDirty: true });
    return id;
  }

  const [creator, setCreator] = useState(() => new ChallengeCreator(renewId, draft.stored?.id));
  const submission = useSubmission(form, async input => {
    await creator.save(input);
    await draft.drop();
    showToast(isPublic ? 'Published.' : 'Saved.');
  });

  function startOver(): void {
    form.reset(initial());
    setCreator(new ChallengeCreator(renewId));
    setRestored(false);
    void draft.drop();
  }

  function showInList(): void {
    navigate(
      'Tabs',
      challengesTab(
        isPublic
          ? { view: 'monthly', month: monthOf(form.getValues('startDate')) }
          : { view: 'mine' },
      ),
      { pop: true },
    );
  }

  return (
    // Leaving loses nothing: the draft is kept.
    <FormScreen
      title={`New ${isPublic ? 'monthly' : 'private'} challenge`}
      submitLabel={isPublic ? 'Publish' : 'Save'}
      submission={submission}
      hasInput={false}
      onDone={showInList}
    >
      {isRestored && (
        <Notice
          icon="file-document-edit-outline"
          text="This is the draft you left."
          action={{ label: 'Start over', onPress: startOver }}
        />
      )}
      <ChallengeFields control={form.control} />
      {!isPublic && <TakingPart control={form.control} />}
    </FormScreen>
  );
}
