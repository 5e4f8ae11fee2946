import type { Leaderboard } from '@wlc/domain';
import { usePages, useRecord, type Pages } from './useQueries.ts';

const REFRESH_MS = 15_000;
const FULL_PAGE = { limit: 100 };

export interface LeaderboardView {
  week: number | undefined;
  aroundMe: boolean;
}

export function useLeaderboard(
  id: string,
  { week, aroundMe }: LeaderboardView,
  enabled: boolean,
): Pages<'getLeaderboard'> {
  // A short page around me puts my row on the first screenful.
  const query = aroundMe ? ({ week, around: 'me', limit: 5 } as const) : { week, ...FULL_PAGE };
  return usePages(
    'getLeaderboard',
    { params: { id }, query },
    { enabled, everyMs: REFRESH_MS, laterPages: FULL_PAGE },
  );
}

/** Whether results are final, and my row, without the list. */
export function useResult(id: string): Leaderboard | undefined {
  return useRecord('getLeaderboard', { params: { id }, query: { limit: 1 } }).data;
}
