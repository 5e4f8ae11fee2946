import { nextDayStartAfter, shiftDate, type CalendarDate, type Challenge } from '@wlc/domain';
import { useState } from 'react';
import { useClockReading } from '../../hooks/useToday.ts';
import { dateAt } from '../../services/challengeProgress.ts';
import { serverNow } from '../../services/serverClock.ts';

// Long enough to finish a form, and too short to keep one open for backdating.
const GRACE_MS = 60 * 60_000;

export interface EntryTiming {
  tappedAt: number;
  forYesterday: boolean;
}

export interface FormDay {
  date: CalendarDate;
  /** The day on which `date` was named. */
  namedOn: CalendarDate;
  /** What makes an entry that is submitted now count for `date`. */
  timing: () => EntryTiming;
  /** The form has been open for so long that `date` is before yesterday. */
  isClosed: () => boolean;
  /** Names today or yesterday, as they are now. */
  choose: (isYesterday: boolean) => void;
}

/** The day that the form names. Midnight does not change it, and the entry counts for no other. */
export function useFormDay(challenge: Challenge, startsOnYesterday: boolean): FormDay {
  const [{ namedAt, isYesterday }, setChoice] = useState(() => ({
    namedAt: serverNow(),
    isYesterday: startsOnYesterday,
  }));
  const choose = (yesterday: boolean): void =>
    setChoice({ namedAt: serverNow(), isYesterday: yesterday });
  const namedOn = dateAt(namedAt, challenge);
  const date = isYesterday ? shiftDate(namedOn, -1) : namedOn;
  const endsAt = nextDayStartAfter(challenge.me?.dayStarts ?? [], namedAt) ?? Infinity;
  const stampAt = (now: number): number =>
    now < endsAt + GRACE_MS ? Math.min(now, endsAt - 1) : now;
  const isClosedAt = (now: number): boolean =>
    date < shiftDate(dateAt(stampAt(now), challenge), -1);
  // Renders again when the day closes.
  useClockReading(isClosedAt);

  // A day before the start is not worth keeping, and the clock goes back when a reply corrects it.
  if (
    useClockReading(
      now => (namedOn < challenge.startDate && now >= endsAt) || dateAt(now, challenge) < namedOn,
    )
  ) {
    choose(isYesterday);
  }
  return {
    date,
    namedOn,
    timing() {
      const tappedAt = stampAt(serverNow());
      return { tappedAt, forYesterday: date < dateAt(tappedAt, challenge) };
    },
    isClosed: () => isClosedAt(serverNow()),
    choose,
  };
}
