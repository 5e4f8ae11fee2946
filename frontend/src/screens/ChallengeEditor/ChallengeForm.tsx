import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  challengeInputOn,
  dayCount,
  monthOf,
  pointsToComplete,
  possiblePoints,
  TEXT_LIMITS,
  type ChallengeInput,
} from '@wlc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { DateTimeField } from '../../components/forms/DateTimeField.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import type { ChallengeDraft } from '../../hooks/useChallengeDraft.ts';
import { createChallenge, updateChallenge } from '../../hooks/useChallenges.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { useToday } from '../../hooks/useToday.ts';
import { challengesTab } from '../../navigation/routes.ts';
import { showToast } from '../../store/overlays.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';
import { ActivityFields } from './ActivityFields.tsx';

interface Props {
  draft: ChallengeDraft;
  initial: () => ChallengeInput;
  editId: string | undefined;
}

function PossiblePoints({ values }: { values: ChallengeInput }): ReactElement | null {
  const possible = possiblePoints(values);
  return possible > 0 && dayCount(values) > 0 ? (
    <Notice
      icon="calculator-variant-outline"
      text={`${countOf(possible, 'possible point')} over ${countOf(dayCount(values), 'day')}. Earning ${formatNumber(pointsToComplete(possible))} completes it.`}
    />
  ) : null;
}

export function ChallengeForm({ draft, initial, editId }: Props): ReactElement {
  const { navigate, goBack } = useNavigation();
  const today = useToday();
  const [isRestored, setRestored] = useState(draft.stored !== undefined);
  const [defaultValues] = useState(() => draft.stored ?? initial());
  const form = useForm({ resolver: zodResolver(challengeInputOn(today)), defaultValues });
  const { control, subscribe } = form;
  const values = useWatch({ control }) as ChallengeInput;
  const isPublic = values.visibility === 'public';

  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true },
        callback: change => change.isDirty && draft.keep(change.values as ChallengeInput),
      }),
    [subscribe, draft],
  );

  const submission = useSubmission(form, async input => {
    await (editId === undefined ? createChallenge(input) : updateChallenge(editId, input));
    await draft.drop();
    showToast(isPublic && editId === undefined ? 'Published.' : 'Saved.');
  });

  function startOver(): void {
    form.reset(initial());
    setRestored(false);
    void draft.drop();
  }

  function showInList(): void {
    navigate(
      'Tabs',
      challengesTab(
        isPublic ? { view: 'monthly', month: monthOf(values.startDate) } : { view: 'mine' },
      ),
      { pop: true },
    );
  }

  const isNew = editId === undefined;
  return (
    // Leaving loses nothing: the draft is kept.
    <FormScreen
      title={isNew ? `New ${isPublic ? 'monthly' : 'private'} challenge` : 'Edit challenge'}
      submitLabel={isPublic && isNew ? 'Publish' : 'Save'}
      submission={submission}
      hasInput={false}
      onDone={isNew ? showInList : goBack}
    >
      {isRestored && (
        <Notice
          icon="file-document-edit-outline"
          text="This is the draft you left."
          action={{ label: 'Start over', onPress: startOver }}
        />
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        icon="format-title"
        limit={TEXT_LIMITS.challengeTitle}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        icon="text"
        limit={TEXT_LIMITS.challengeDescription}
        multiline
      />
      <Column>
        <Row top gap="md">
          <DateTimeField
            control={control}
            name="startDate"
            mode="date"
            label="Start date"
            icon="calendar-start-outline"
          />
          <DateTimeField
            control={control}
            name="endDate"
            mode="date"
            label="End date"
            icon="calendar-end-outline"
          />
        </Row>
        {values.startDate === today && (
          <Notice
            tone="warning"
            icon="alert-outline"
            text="A challenge that starts today cannot be edited once it is saved."
          />
        )}
      </Column>
      <ActivityFields control={control} />
      <PossiblePoints values={values} />
    </FormScreen>
  );
}
