import type { Challenge, ProgressEntry } from '@wlc/domain';
import { standingIn, type Standing } from '../services/standing.ts';
import { useOutbox } from '../store/outbox.ts';
import { usePages, type Paged } from './useQueries.ts';
import { useToday } from './useToday.ts';

export function useStanding(challenge: Challenge): Standing {
  return standingIn(
    challenge,
    useOutbox(state => state.items),
    useToday(challenge),
  );
}

export function useMyEntries(id: string, enabled: boolean): Paged<ProgressEntry> {
  return usePages('listMyEntries', { params: { id } }, { enabled });
}
