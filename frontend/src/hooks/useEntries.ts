import type { Challenge, ProgressEntry } from '@wlc/domain';
import { progressIn, type ChallengeProgress } from '../services/challengeProgress.ts';
import { useWholeOutbox } from './useOutboxItems.ts';
import { usePages, type Paged } from './useQueries.ts';
import { useToday } from './useToday.ts';

export function useChallengeProgress(challenge: Challenge): ChallengeProgress {
  return progressIn(challenge, useWholeOutbox(), useToday(challenge));
}

export function useMyEntries(id: string, enabled: boolean): Paged<ProgressEntry> {
  return usePages('listMyEntries', { params: { id } }, { enabled });
}
