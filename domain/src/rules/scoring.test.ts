import fc from 'fast-check';
import { shiftDate } from './calendar.ts';
import { datesOf, spanOfWeek, weekCount, weekOf } from './challengeDays.ts';
import {
  levelOf,
  percentOf,
  pointsStillOpen,
  pointsToComplete,
  possiblePoints,
} from './scoring.ts';
import type { EntrySummary } from './slots.ts';
import { currentStreak, streakThrough } from './streaks.ts';

const JANUARY = {
  startDate: '2027-01-01',
  endDate: '2027-01-31',
  activities: [
    { id: 'meal', points: 10, frequency: 'daily' },
    { id: 'weigh', points: 50, frequency: 'once' },
  ] as const,
};

const meal = (dayDate: string, status: EntrySummary['status'], resubmittedLater = false) => ({
  id: dayDate + status,
  activityId: 'meal',
  dayDate,
  status,
  resubmittedLater,
  reviewedAt: null,
});

test('possible points cover the whole challenge, and a late joiner can reach what is left', () => {
  expect([possiblePoints(JANUARY), pointsToComplete(360)]).toEqual([360, 288]);
  expect(
    ['2026-12-25', '2027-01-08', '2027-01-09', '2027-02-01'].map(today =>
      pointsStillOpen(JANUARY, [], today),
    ),
  ).toEqual([360, 290, 280, 0]);
});

test('a rejection keeps its points open until its one later answer is spent', () => {
  const open = (...entries: EntrySummary[]) => pointsStillOpen(JANUARY, entries, '2027-01-09');
  const rejected = meal('2027-01-03', 'rejected');
  expect([
    open(rejected),
    open(rejected, meal('2027-01-03', 'rejected', true)),
    open(meal('2027-01-09', 'rejected')),
    open(meal('2027-01-09', 'pending')),
  ]).toEqual([290, 280, 280, 270]);
});

test('80% is shown exactly when the challenge is completed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 62_000 }), possible => {
      const needed = pointsToComplete(possible);
      return percentOf(needed, possible) >= 80 && percentOf(needed - 1, possible) < 80;
    }),
    { seed: 1 },
  );
  expect([0, 499, 500].map(levelOf)).toEqual([1, 1, 2]);
});

test('the weeks of a challenge hold each of its days once', () => {
  fc.assert(
    fc.property(fc.nat(800), fc.nat(61), (offset, extraDays) => {
      const startDate = shiftDate('2027-01-01', offset);
      const span = { startDate, endDate: shiftDate(startDate, extraDays) };
      const byWeek = Array.from({ length: weekCount(span) }, (_, index) =>
        datesOf(spanOfWeek(span, index + 1)).map(date => [date, index + 1]),
      );
      expect(byWeek.flat()).toEqual(datesOf(span).map(date => [date, weekOf(span, date)]));
    }),
    { seed: 1 },
  );
});

test('a streak crosses months, and today does not break it until it is over', () => {
  const dates = new Set(['2027-02-26', '2027-02-28', '2027-03-01', '2027-03-02']);
  expect(
    ['2027-03-02', '2027-03-03', '2027-03-04'].map(today => currentStreak(dates, today)),
  ).toEqual([3, 3, 0]);
  expect(
    ['2027-02-26', '2027-02-27', '2027-03-01'].map(date => streakThrough(dates, date)),
  ).toEqual([1, 0, 3]);
});
