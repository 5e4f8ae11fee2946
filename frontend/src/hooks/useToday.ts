import type { CalendarDate, Challenge } from '@wlc/domain';
import { useSyncExternalStore } from 'react';
import { serverNow } from '../services/serverClock.ts';
import { dateAt } from '../services/challengeProgress.ts';

// A poll, because a timer set for midnight misses it when the phone sleeps or its clock is changed.
function everySecond(check: () => void): () => void {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** Renders again when the day turns. */
export function useToday(challenge?: Challenge): CalendarDate {
  return useSyncExternalStore(everySecond, () => dateAt(serverNow(), challenge));
}

/** Renders again when the day turns on the phone or in any of these challenges. */
export function useDayTurns(challenges: Challenge[]): void {
  useSyncExternalStore(everySecond, () =>
    [undefined, ...challenges].map(challenge => dateAt(serverNow(), challenge)).join(),
  );
}
