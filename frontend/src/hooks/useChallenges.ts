import {
  Refusal,
  type CalendarMonth,
  type Challenge,
  type ChallengeInput,
  type Participant,
  type Tombstone,
} from '@wlc/domain';
import { call } from '../services/api/call.ts';
import {
  editChallenge,
  newerCopyOf,
  refreshChallenges,
} from '../services/cache/challengeCopies.ts';
import { cancelFetches, keyFor, queryClient } from '../services/cache/queryClient.ts';
import { saveTextFile } from '../device/sharing';
import { isForbiddenOrNotFound } from '../services/failures.ts';
import { useAllPages, usePages, useRecord, type Loaded, type Paged } from './useQueries.ts';

const BYTE_ORDER_MARK = '\uFEFF';

/** Offline, a challenge never opened is still known from Home or a list. */
export function useChallenge(id: string): Loaded<Challenge> {
  const { data, updatedAt, error, refetch } = useRecord('getChallenge', { params: { id } });
  return {
    data: isForbiddenOrNotFound(error) ? undefined : (newerCopyOf(id, updatedAt) ?? data),
    error,
    refetch,
  };
}

export function useMonthlyChallenges(month: CalendarMonth): Paged<Challenge> {
  return usePages('listChallenges', { query: { month } });
}

export function useMyChallenges(): Paged<Challenge> {
  return useAllPages('listChallenges', {
    query: { mine: 'true', includeLeft: 'true', limit: 100 },
  });
}

export function useParticipants(id: string, state: 'active' | 'removed'): Paged<Participant> {
  return usePages('listParticipants', { params: { id }, query: { state } });
}

async function cached(change: Promise<Challenge | Tombstone>): Promise<Challenge> {
  const challenge = await change;
  if ('deleted' in challenge) {
    throw new Refusal('not_found', 'This challenge has been deleted.');
  }
  await cancelFetches('getChallenge');
  editChallenge(challenge.id, () => challenge);
  queryClient.setQueryData(keyFor('getChallenge', { params: { id: challenge.id } }), challenge);
  refreshChallenges();
  return challenge;
}

export function createChallenge(body: ChallengeInput): Promise<Challenge> {
  return cached(call('createChallenge', { body }));
}

export function updateChallenge(id: string, body: ChallengeInput): Promise<Challenge> {
  return cached(call('updateChallenge', { params: { id }, body }));
}

export function joinByCode(code: string): Promise<Challenge> {
  return cached(call('joinByCode', { body: { code } }));
}

export function changeChallenge(
  change: 'joinChallenge' | 'featureChallenge' | 'replaceInviteCode',
  id: string,
): Promise<Challenge> {
  return cached(call(change, { params: { id } }));
}

export async function leaveChallenge(id: string): Promise<void> {
  await call('leaveChallenge', { params: { id } });
  editChallenge(id, ({ me, ...challenge }) => ({
    ...challenge,
    me: me && { ...me, state: 'left', rank: null },
  }));
  refreshChallenges();
}

export function deleteChallenge(id: string): Promise<void> {
  return call('deleteChallenge', { params: { id } });
}

export async function changeParticipant(
  change: 'removeParticipant' | 'readmitParticipant',
  id: string,
  userId: string,
): Promise<void> {
  await call(change, { params: { id, userId } });
  refreshChallenges();
}

export async function exportResults({ id, endDate }: Challenge): Promise<'shared' | 'downloaded'> {
  const csv: unknown = await call('getResultsCsv', { params: { id } }, { timeout: 120_000 });
  // Decoding may have dropped the mark that makes Excel read the file as UTF-8.
  return saveTextFile(
    `results-${endDate}-${Date.now()}.csv`,
    BYTE_ORDER_MARK + String(csv).trimStart(),
  );
}
