import type { Challenge, ProgressEntry } from '@wlc/domain';
import { standingIn, type Standing } from '../services/standing.ts';
import { useWholeOutbox } from './useOutboxItems.ts';
import { usePages, type Paged } from './useQueries.ts';
import { useToday } from './useToday.ts';

export function useStanding(challenge: Challenge): Standing {
  return standingIn(challenge, useWholeOutbox(), useToday(challenge));
}

export function useMyEntries(id: string, enabled: boolean): Paged<ProgressEntry> {
  return usePages('listMyEntries', { params: { id } }, { enabled });
}
