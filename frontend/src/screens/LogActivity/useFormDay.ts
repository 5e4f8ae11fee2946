import { nextDayStartAfter, type CalendarDate, type Challenge } from '@wlc/domain';
import { useState } from 'react';
import { useClockReading } from '../../hooks/useToday.ts';
import { dateAt } from '../../services/challengeProgress.ts';
import { serverNow } from '../../services/serverClock.ts';

// Long enough to finish a form, and too short to keep one open for backdating.
const GRACE_MS = 60 * 60_000;

interface FormDay {
  date: CalendarDate;
  /** The instant to stamp on an entry that is submitted now, which lies within `date`. */
  stamp: () => number;
  /** Moves the form on to the day that has begun. */
  moveToToday: () => void;
}

/** The day that the form names. It stays for a while after midnight, and the entry counts for it. */
export function useFormDay(challenge: Challenge): FormDay {
  const [openedAt, setOpenedAt] = useState(serverNow);
  const date = dateAt(openedAt, challenge);
  const endsAt = nextDayStartAfter(challenge.me?.dayStarts ?? [], openedAt) ?? Infinity;
  const expiresAt = endsAt + (date < challenge.startDate ? 0 : GRACE_MS);
  // The clock goes back when a reply corrects it.
  if (useClockReading(now => now >= expiresAt || dateAt(now, challenge) < date)) {
    setOpenedAt(serverNow());
  }
  return {
    date,
    stamp: () => Math.min(serverNow(), endsAt - 1),
    moveToToday: () => setOpenedAt(serverNow()),
  };
}
