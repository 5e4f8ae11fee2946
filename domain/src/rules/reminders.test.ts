import fc from 'fast-check';
import { localDateOf } from './calendar.ts';
import { upcomingReminders } from './reminders.ts';

const clock = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 16);

test('both ends of the hours are included', () => {
  const hours = { startTime: '08:00', endTime: '22:00', intervalMin: 120 };
  const times = upcomingReminders(hours, new Date(2027, 0, 10, 19).getTime(), false);
  expect(times.slice(0, 3).map(time => new Date(time).getHours())).toEqual([20, 22, 8]);
});

test('there are always 48, in order and ahead, and none today once it is skipped', () => {
  fc.assert(
    fc.property(
      fc.nat(1438),
      fc.integer({ min: 1, max: 1439 }),
      fc.integer({ min: 30, max: 240 }),
      fc.nat(525_600),
      fc.boolean(),
      (start, length, intervalMin, minute, skipToday) => {
        const now = Date.UTC(2027, 0, 1, 0, minute);
        const times = upcomingReminders(
          { startTime: clock(start), endTime: clock(Math.min(1439, start + length)), intervalMin },
          now,
          skipToday,
        );
        expect(times).toHaveLength(48);
        expect(times.every((time, index) => time > (times[index - 1] ?? now))).toBe(true);
        expect(skipToday && localDateOf(times[0]!) === localDateOf(now)).toBe(false);
      },
    ),
    { seed: 1 },
  );
});
