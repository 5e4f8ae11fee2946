import type { CalendarDate, Challenge } from '@wlc/domain';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { queryClient } from '../services/cache/queryClient.ts';
import { serverNow } from '../services/serverClock.ts';
import { dateAt } from '../services/challengeProgress.ts';

// A poll, because a timer set for midnight misses it when the phone sleeps or its clock is changed.
function everySecond(check: () => void): () => void {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** Renders again whenever `read` makes something else of the corrected clock. */
export function useClockReading<Reading extends string | boolean>(
  read: (now: number) => Reading,
): Reading {
  return useSyncExternalStore(everySecond, () => read(serverNow()));
}

/** Renders again when the day turns. */
export function useToday(challenge?: Challenge): CalendarDate {
  return useClockReading(now => dateAt(now, challenge));
}

/** Refetches what is on screen when the phone's day turns, which changes what many routes answer. */
export function useRefreshOnNewDay(): void {
  const today = useToday();
  const fetchedOn = useRef(today);
  useEffect(() => {
    if (fetchedOn.current !== today) {
      fetchedOn.current = today;
      void queryClient.invalidateQueries();
    }
  }, [today]);
}

/** Renders again when the day turns on the phone or in any of these challenges. */
export function useDayTurns(challenges: Challenge[]): void {
  useClockReading(now =>
    [undefined, ...challenges].map(challenge => dateAt(now, challenge)).join(),
  );
}
