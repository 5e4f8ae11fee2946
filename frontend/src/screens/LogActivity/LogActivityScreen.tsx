import { zodResolver } from '@hookform/resolvers/zod';
import {
  entryInput,
  fieldRefusal,
  proofAudience,
  Refusal,
  REFUSALS,
  slotHolder,
  TEXT_LIMITS,
  type Activity,
  type Challenge,
} from '@wlc/domain';
import { memo, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DayTurnNote } from '../../components/challenge/DayTurnNote.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { Pill } from '../../components/common/Pill.tsx';
import { Text } from '../../components/common/Text.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { Field } from '../../components/forms/Field.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { PhotoField } from '../../components/photos/PhotoField.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useChallenge } from '../../hooks/useChallenges.ts';
import { useChallengeProgress } from '../../hooks/useEntries.ts';
import { createEntry, predictAdmission } from '../../services/createEntry.ts';
import { openYesterday, resubmittable } from '../../services/challengeProgress.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import type { OverRoutes, ScreenProps } from '../../routes.ts';
import { formatDay } from '../../wording/dates.ts';
import { closedDayNote, REVIEWED_AFTER_REJECTION } from '../../wording/entries.ts';
import { nameOf } from '../../wording/people.ts';
import { ActivityOption } from './ActivityOption.tsx';
import { DayChoice, NewDayNotice } from './DayChoice.tsx';
import { useFormDay, type EntryTiming } from './useFormDay.ts';

const resolver = zodResolver(
  entryInput
    .pick({ activityId: true, note: true })
    .extend({ photos: z.array(z.object({ uri: z.string() })) }),
);

function audienceNote(challenge: Challenge, myId: string): string {
  return proofAudience(challenge, myId) === 'creator' && challenge.creator
    ? `Only you and ${nameOf(challenge.creator)}, who created this challenge, see your photo and note. If their account is deleted before they decide, the moderators see it instead.`
    : 'Only you and the moderators see your photo and note.';
}

/** The fields stand still once Submit is tapped, or the new entry itself would read "Already logged". */
const Fields = memo(
  function Fields({ children }: { isSubmitted: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, { isSubmitted }) => isSubmitted,
);

function LogForm({
  challenge,
  params,
}: {
  challenge: Challenge;
  params: OverRoutes['LogActivity'];
}): ReactElement {
  const progress = useChallengeProgress(challenge);
  const { activities } = challenge;
  const first =
    activities.find(({ id }) => id === params.activityId) ?? progress.left[0] ?? activities[0];
  const form = useForm({
    resolver,
    defaultValues: { activityId: first?.id, note: '', photos: [] },
  });
  const { value: chosenId, onChange } = useController({
    control: form.control,
    name: 'activityId',
  }).field;
  const { clearErrors } = form;
  const choose = useCallback(
    (id: string) => {
      onChange(id);
      clearErrors();
    },
    [onChange, clearErrors],
  );
  const photos = useController({ control: form.control, name: 'photos' });
  const activity = activities.find(({ id }) => id === chosenId) ?? (first as Activity);
  // Fixed on opening, so that the entry can never slide silently from the rejected day to today.
  const [resubmitOf] = useState(() => resubmittable(progress, activity, params.resubmitOf));
  const formDay = useFormDay(challenge, params.day === 'yesterday');
  const dayDate = resubmitOf?.dayDate ?? formDay.date;
  const isTaken = slotHolder(progress.entries, activity, dayDate) !== undefined;
  const target = { challenge, activity, resubmitOf: resubmitOf?.id };
  // A resubmission takes its day from the rejected entry.
  const timing = (): EntryTiming =>
    resubmitOf ? { ...formDay.timing(), forYesterday: false } : formDay.timing();
  const { tappedAt, forYesterday } = timing();
  const admitted = predictAdmission({ ...target, forYesterday }, true, tappedAt);
  const isReviewedAnyway =
    !activity.proofRequired && !(admitted instanceof Refusal) && admitted.status === 'pending';
  const offersDays =
    !resubmitOf &&
    progress.canLog &&
    (dayDate < progress.today || openYesterday(progress).includes(activity));

  function besideItsField(error: unknown): never {
    const code = error instanceof Refusal && error.code;
    // A photo is not asked for when it would not help.
    if (code === 'already_logged' || (code === 'photo_required' && isTaken)) {
      throw fieldRefusal('already_logged', 'activityId');
    }
    throw code === 'photo_required' ? fieldRefusal(code, 'photos') : error;
  }

  const submission = useSubmission(form, async ({ note, photos: [photo] }) => {
    if (!resubmitOf && formDay.isClosed()) {
      throw new Refusal('too_late', closedDayNote(dayDate));
    }
    await createEntry({ ...target, ...timing(), note, photo }).catch(besideItsField);
  });

  return (
    <FormScreen
      title={resubmitOf ? 'Resubmit' : 'Log activity'}
      submitLabel="Submit"
      submission={submission}
      hasInput={Boolean(form.watch('note')) || photos.field.value.length > 0}
    >
      <Fields isSubmitted={submission.isBusy || submission.isDone}>
        <Column gap="sm">
          <Text role="heading" variant="title">
            For {formatDay(dayDate)}
          </Text>
          <Text variant="caption">{challenge.title}</Text>
          {!resubmitOf && progress.canLog && <NewDayNotice day={formDay} today={progress.today} />}
          <DayTurnNote challenge={challenge} />
        </Column>
        <Field
          label="Activity"
          icon="format-list-checks"
          error={isTaken ? REFUSALS.already_logged[1] : undefined}
        >
          <Card>
            <Column role="radiogroup" aria-label="Activity">
              {(resubmitOf ? [activity] : activities).map(option => (
                <ActivityOption
                  key={option.id}
                  activity={option}
                  entry={slotHolder(progress.entries, option, dayDate)}
                  isChosen={option === activity}
                  onChoose={choose}
                />
              ))}
            </Column>
          </Card>
        </Field>
        {offersDays && <DayChoice day={formDay} today={progress.today} />}
        {isReviewedAnyway && (
          <Notice
            icon="account-eye-outline"
            text={`${REVIEWED_AFTER_REJECTION} It needs no photo.`}
          />
        )}
        <PhotoField
          label="Photo"
          aside={
            <Pill
              label={activity.proofRequired ? 'Required' : 'Optional'}
              tone={activity.proofRequired ? 'warning' : 'neutral'}
            />
          }
          photos={photos.field.value}
          onChange={photos.field.onChange}
          error={photos.fieldState.error?.message}
        />
        <Notice icon="eye-lock-outline" text={audienceNote(challenge, useAccount().id)} />
        <TextField
          control={form.control}
          name="note"
          label="Note (optional)"
          icon="text"
          limit={TEXT_LIMITS.note}
          multiline
        />
      </Fields>
    </FormScreen>
  );
}

export function LogActivityScreen({ route: { params } }: ScreenProps<'LogActivity'>): ReactElement {
  const challenge = useChallenge(params.challengeId);
  return challenge.data ? (
    <LogForm challenge={challenge.data} params={params} />
  ) : (
    <WaitingScreen title="Log activity" on={challenge} />
  );
}
