import { tzOffset } from '@date-fns/tz/tzOffset';
import {
  datesOf,
  fieldRefusal,
  HEADERS,
  shiftDate,
  type CalendarDate,
  type Span,
} from '@wlc/domain';
import { LRUCache } from 'lru-cache';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const FIXED_OFFSET = /^([+-])(\d\d):(\d\d)$/;

// tzOffset keeps a formatter for every spelling it is given, so it is given only canonical ones.
const canonicalNames = new LRUCache<string, string | false>({
  max: 2000,
  memoMethod(timeZone) {
    try {
      return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
      return false;
    }
  },
});

/** The zone to use for a phone's headers: its name, or its offset if we do not know the name. */
export function resolveTimeZone(name = 'UTC', utcOffset = ''): string {
  if (/^[A-Za-z][\w/+-]{0,63}$/.test(name) && canonicalNames.memo(name)) {
    return name;
  }
  const minutes = /^[+-]?\d{1,3}$/.test(utcOffset) ? Number(utcOffset) : NaN;
  if (!(minutes >= -720 && minutes <= 840)) {
    throw fieldRefusal(
      'invalid',
      HEADERS.timeZone,
      `That time zone is unknown. Send an IANA name, or ${HEADERS.utcOffset} from -720 to 840.`,
    );
  }
  const hoursAndMinutes = new Date(Math.abs(minutes) * MINUTE).toISOString().slice(11, 16);
  return `${minutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

function offsetMs(timeZone: string, instant: number): number {
  // tzOffset takes offsets too, but loses the sign of one such as -00:30.
  const [, sign, hours, minutes] = FIXED_OFFSET.exec(timeZone) ?? [];
  return sign
    ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * MINUTE
    : tzOffset(canonicalNames.memo(timeZone) || timeZone, new Date(instant)) * MINUTE;
}

export function dateIn(timeZone: string, instant: number): CalendarDate {
  return new Date(instant + offsetMs(timeZone, instant)).toISOString().slice(0, 10);
}

/** The first instant of a date, also where a clock change skips or repeats midnight. */
export function dayStartIn(timeZone: string, date: CalendarDate): number {
  const midnight = Date.parse(date);
  const candidates = [-DAY, DAY].map(shift => midnight - offsetMs(timeZone, midnight + shift));
  return Math.min(...candidates.filter(instant => dateIn(timeZone, instant) >= date));
}

const knownDayStarts = new LRUCache<string, string[], { timeZone: string; span: Span }>({
  max: 2000,
  memoMethod: (_key, _stale, { context: { timeZone, span } }) =>
    [...datesOf(span), shiftDate(span.endDate, 1)].map(date =>
      new Date(dayStartIn(timeZone, date)).toISOString(),
    ),
});

/** When each day of a challenge starts in a zone and, last, when the challenge ends. */
export function dayStartsIn(timeZone: string, span: Span): string[] {
  return knownDayStarts.memo(`${timeZone} ${span.startDate} ${span.endDate}`, {
    context: { timeZone, span },
  });
}
