import {
  activityInput,
  type ActivityInput,
  type Challenge,
  type ChallengeInput,
} from '@wlc/domain';
import { call } from './api/call.ts';
import { cacheChallenge } from './cache/challengeCopies.ts';
import { evict } from './cache/eviction.ts';
import type { EditedRecord } from './recordEditor.ts';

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
