import {
  resultsFileName,
  type CalendarMonth,
  type Challenge,
  type Participant,
  type ParticipantQuery,
} from '@wlc/domain';
import { call } from '../services/api/call.ts';
import {
  cacheChallenge,
  editChallenge,
  newerCopyOf,
  refreshChallenges,
} from '../services/cache/challengeCopies.ts';
import { saveTextFile } from '../device/sharing';
import { DeviceFault, isForbiddenOrNotFound } from '../services/failures.ts';
import {
  useAllPages,
  usePages,
  useRecord,
  withItemsFromHome,
  type Loaded,
  type Paged,
} from './useQueries.ts';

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
  return withItemsFromHome(usePages('listChallenges', { query: { month } }), home =>
    home.challenges.filter(challenge => challenge.month === month),
  );
}

export function useMyChallenges(): Paged<Challenge> {
  const query = { mine: 'true', includeLeft: 'true', limit: 100 } as const;
  return withItemsFromHome(useAllPages('listChallenges', { query }), home => home.challenges);
}

export function useParticipants(
  id: string,
  query: Partial<Pick<ParticipantQuery, 'state' | 'search' | 'order'>>,
): Paged<Participant> {
  return usePages('listParticipants', { params: { id }, query });
}

export function joinByCode(code: string): Promise<Challenge> {
  return call('joinByCode', { body: { code } }).then(cacheChallenge);
}

export function changeChallenge(
  change: 'joinChallenge' | 'featureChallenge' | 'replaceInviteCode',
  id: string,
): Promise<Challenge> {
  return call(change, { params: { id } }).then(cacheChallenge);
}

export async function leaveChallenge(id: string): Promise<void> {
  await call('leaveChallenge', { params: { id } });
  editChallenge(id, ({ me, ...challenge }) => ({
    ...challenge,
    me: me && { ...me, state: 'left', rank: null },
  }));
  refreshChallenges();
}

export async function changeParticipant(
  change: 'removeParticipant' | 'readmitParticipant',
  id: string,
  userId: string,
): Promise<void> {
  await call(change, { params: { id, userId } });
  refreshChallenges();
}

export async function exportResults({ id, title }: Challenge): Promise<'shared' | 'downloaded'> {
  // Asked first, so that results which become final meanwhile are at worst named provisional.
  const { final } = await call('getLeaderboard', { params: { id }, query: { limit: 1 } });
  const csv: unknown = await call('getResultsCsv', { params: { id } }, { timeout: 120_000 });
  // Decoding may have dropped the mark that makes Excel read the file as UTF-8.
  const text = BYTE_ORDER_MARK + String(csv).trimStart();
  const outcome = await saveTextFile(resultsFileName(title, final), text);
  if (outcome === 'denied') {
    throw new DeviceFault('To save the results, allow storage access in Settings.');
  }
  return outcome;
}
