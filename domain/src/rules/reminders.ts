import { localDateOf, localNoonOf, shiftDate } from './calendar.ts';

/** Android holds 50 triggers and iOS 64. */
export const REMINDERS_AHEAD = 48;

/** Times are `HH:mm`. */
interface Hours {
  startTime: string;
  endTime: string;
  intervalMin: number;
}

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The next reminders after `now`, by this device's wall clock. */
export function upcomingReminders(hours: Hours, now: number, skipToday: boolean): number[] {
  const [first, last] = [minutesOf(hours.startTime), minutesOf(hours.endTime)];
  // A set, because the hour that a clock change skips lands on the one after it.
  const instants = new Set<number>();
  for (let day = skipToday ? 1 : 0; instants.size < REMINDERS_AHEAD; day += 1) {
    const date = shiftDate(localDateOf(now), day);
    for (let minute = first; minute <= last; minute += hours.intervalMin) {
      const instant = localNoonOf(date).setHours(0, minute);
      if (instant > now) {
        instants.add(instant);
      }
    }
  }
  return [...instants].sort((a, b) => a - b).slice(0, REMINDERS_AHEAD);
}
