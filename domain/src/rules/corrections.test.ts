import { canLogAgain } from './corrections.ts';
import type { EntrySummary, Frequency } from './slots.ts';

const challenge = { startDate: '2027-01-01', endDate: '2027-01-10' };
const dayStarts = Array.from({ length: 11 }, (_, day) =>
  new Date(Date.UTC(2027, 0, day + 1)).toISOString(),
);

function entry(id: string, status: EntrySummary['status'], resubmittedLater = false): EntrySummary {
  return {
    id,
    activityId: 'walk',
    dayDate: '2027-01-03',
    status,
    resubmittedLater,
    reviewedAt: null,
  };
}

test.each<[string, Frequency, number, EntrySummary[], boolean]>([
  ['on its day', 'daily', 3, [], true],
  ['the day after', 'daily', 4, [], true],
  ['two days after', 'daily', 5, [], false],
  ['later, as it answered a rejection', 'daily', 8, [entry('a', 'rejected')], true],
  ['the day after, with its later try used', 'daily', 4, [entry('a', 'rejected', true)], false],
  ['on the last day', 'once', 10, [], true],
  ['after the end', 'once', 11, [], false],
])('an entry of the 3rd withdrawn %s (%s)', (_when, frequency, day, earlier, expected) => {
  const withdrawn = entry('b', 'approved');
  const situation = {
    challenge,
    activity: { id: 'walk', frequency, proofRequired: true },
    participation: { state: 'active' as const, joinedAt: 0, dayStarts },
    entries: [...earlier, withdrawn],
  };
  expect(canLogAgain(situation, withdrawn, Date.UTC(2027, 0, day, 12))).toBe(expected);
});
