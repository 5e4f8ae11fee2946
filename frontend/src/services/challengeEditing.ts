import {
  activityInput,
  Refusal,
  type ActivityInput,
  type Challenge,
  type ChallengeInput,
} from '@wlc/domain';
import { call } from './api/call.ts';
import { cacheChallenge } from './cache/challengeCopies.ts';
import { evict } from './cache/eviction.ts';
import { isRefusal } from './failures.ts';
import { RecordEditor, type EditedRecord } from './recordEditor.ts';

export function challengeValuesOf({
  title,
  description,
  visibility,
  startDate,
  endDate,
  activities,
}: Challenge): ChallengeInput {
  return {
    title,
    description,
    visibility,
    startDate,
    endDate,
    activities: activities.map(activity => activityInput.parse(activity)),
  };
}

function describeActivity({ name, points, frequency, proofRequired }: ActivityInput): string {
  return `${name} (${points}, ${frequency}${proofRequired ? ', photo' : ''})`;
}

export function editedChallenge(id: string): EditedRecord<ChallengeInput> {
  return {
    describe: { activities: activities => activities.map(describeActivity).join(', ') },
    fetch: async () => challengeValuesOf(await call('getChallenge', { params: { id } })),
    send: body => call('updateChallenge', { params: { id }, body }).then(cacheChallenge),
  };
}

export async function deleteChallenge(id: string): Promise<void> {
  await call('deleteChallenge', { params: { id } });
  evict('getChallenge', id);
}

/** False when the challenge had already started, and so was deleted to make way for another. */
async function correct(challenge: Challenge, wanted: ChallengeInput): Promise<boolean> {
  try {
    await new RecordEditor(challengeValuesOf(challenge)).save(
      wanted,
      editedChallenge(challenge.id),
    );
    return true;
  } catch (error) {
    if (!isRefusal(error, 'challenge_started')) {
      throw error;
    }
  }
  await deleteChallenge(challenge.id).catch((error: unknown) => {
    throw isRefusal(error, 'has_participants')
      ? new Refusal(
          'has_participants',
          `Your first save arrived as “${challenge.title}”. It has started and others have joined, so it stays as it is.`,
        )
      : error;
  });
  return false;
}

/**
 * If an earlier try had arrived, the reply is that challenge, and it is corrected to `input`.
 * `renewId` gives the draft a new id, for when its own belongs to a deleted challenge.
 */
export async function createChallenge(input: ChallengeInput, renewId: () => string): Promise<void> {
  const stored = await call('createChallenge', { body: input });
  if ('deleted' in stored || !(await correct(await cacheChallenge(stored), input))) {
    await createChallenge({ ...input, id: renewId() }, renewId);
  }
}
