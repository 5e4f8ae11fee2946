import { challengeDateAt, datesOf, deliveryClosesAt, shiftDate } from '@wlc/domain';
import fc from 'fast-check';
import { dateIn, dayStartsIn, resolveTimeZone } from './timeZones.ts';

const ZONES = Intl.supportedValuesOf('timeZone');
const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };
const HOUR = 60 * 60_000;

test('in every zone, each day of a year starts at the first instant that the wall calendar shows it', () => {
  const dates = datesOf(YEAR);
  const wrong: string[] = [];
  const lengths = new Set<number>();
  for (const timeZone of ZONES) {
    const calendar = new Intl.DateTimeFormat('sv', { timeZone });
    const starts = dayStartsIn(timeZone, YEAR).map(start => Date.parse(start));
    dates.forEach((date, day) => {
      const [start, end] = [starts[day]!, starts[day + 1]!];
      lengths.add((end - start) / HOUR);
      if (calendar.format(start) !== date || calendar.format(end - 1) !== date) {
        wrong.push(`${timeZone} ${date}`);
      }
    });
  }
  expect(wrong).toEqual([]);
  expect([...lengths]).toEqual(expect.arrayContaining([23, 23.5, 24, 24.5, 25]));
}, 240_000);

test('the phone, from dayStarts alone, names the same day as the server', () => {
  const zones = fc.oneof(
    fc.constantFrom(...ZONES),
    fc
      .integer({ min: -720, max: 840 })
      .map(minutes => resolveTimeZone('Nowhere/Known', String(minutes))),
  );
  fc.assert(
    fc.property(
      zones,
      fc.nat(1500),
      fc.nat(61),
      fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
      (zone, offset, extraDays, along) => {
        const startDate = shiftDate('2026-01-01', offset);
        const span = { startDate, endDate: shiftDate(startDate, extraDays) };
        const starts = dayStartsIn(zone, span);
        const [first, end] = [Date.parse(starts[0]!), Date.parse(starts.at(-1)!)];
        for (const instant of [
          first - 1,
          first,
          first + Math.floor(along * (end - first)),
          end - 1,
          end,
        ]) {
          expect(challengeDateAt(span, starts, instant)).toBe(dateIn(zone, instant));
        }
        expect(deliveryClosesAt(span) - end).toBeGreaterThanOrEqual(72 * HOUR);
      },
    ),
    { seed: 1, numRuns: 600 },
  );
});

test('an unknown zone falls back to its offset, or is refused', () => {
  expect(resolveTimeZone()).toBe('UTC');
  expect(resolveTimeZone('Mars/Olympus', '330')).toBe('+05:30');
  expect(dateIn(resolveTimeZone('Mars/Olympus', '-30'), Date.parse('2027-01-02T00:15:00Z'))).toBe(
    '2027-01-01',
  );
  for (const offset of [undefined, '841', '-721', '1.5', 'east']) {
    expect(() => resolveTimeZone('Mars/Olympus', offset)).toThrow('time zone is unknown');
  }
});
