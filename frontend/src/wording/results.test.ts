import type { Challenge, Leaderboard } from '@wlc/domain';
import { describeResults } from './results.ts';

const CHALLENGE = { creatorId: 'ana', creator: { displayName: 'Ana' }, endDate: '2027-01-31' };
const AFTER_DELIVERY = Date.UTC(2027, 1, 10);

test.each([
  [2, 2, 0, 'bo', '2 entries wait for review by the creator, Ana.'],
  [2, 2, 0, 'ana', '2 entries wait for review by you.'],
  [1, 0, 1, 'bo', '1 entry waits for review by a moderator.'],
  [1, 1, 1, 'ana', '1 entry waits for review by a moderator or you.'],
  [
    6,
    3,
    5,
    'ana',
    '1 entry waits for review by you. 2 entries wait for review by a moderator or you. 3 entries wait for review by a moderator.',
  ],
  [3, 0, 0, 'bo', '3 entries wait for review.'],
])(
  '%i pending, %i with the creator and %i with moderators, for %s',
  (pendingCount, creator, moderators, id, words) => {
    const board = {
      final: false,
      pendingCount,
      pendingWith: { creator, moderators },
    } as Leaderboard;
    expect(describeResults(CHALLENGE as Challenge, board, { id, now: AFTER_DELIVERY })).toBe(
      `Provisional. ${words}`,
    );
  },
);
