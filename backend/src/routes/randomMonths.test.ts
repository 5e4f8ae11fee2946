import { playMonth } from '../testing/model/month.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const SLOW_MS = 600_000;
/** MODEL_SEEDS=50 plays 50 months with races, from seed MODEL_FIRST_SEED on. */
const SEEDS = Array.from(
  { length: Number(process.env.MODEL_SEEDS ?? 1) },
  (_, index) => Number(process.env.MODEL_FIRST_SEED ?? 1) + index,
);

const KINDS_OF_EVENT = [
  'log daily',
  'log once',
  'log proof: 201 pending',
  'log proof: 201 pending late',
  'log proof: 201 pending yesterday',
  'log no proof: 201 approved',
  'log no proof: 201 approved yesterday',
  'log no proof: 201 approved late',
  // Over 48 hours late.
  'log no proof: 201 pending late',
  // After a rejection.
  'log no proof: 201 pending',
  'log: 200 approved',
  'log: 200 deleted',
  'log: 403 removed',
  'log: 409 already_logged',
  'log: 422 challenge_ended',
  'log: 422 invalid',
  'log: 422 too_late',
  'withdraw pending: 204',
  'withdraw approved: 204',
  'withdraw approved: 409 results_final',
  'withdraw rejected: 409 entry_rejected',
  'withdraw none: 204',
  'withdraw none: 404 not_found',
  'erasePhoto rejected: 204',
  'erasePhoto approved: 204',
  'erasePhoto approved: 409 photo_in_use',
  'pending to approved',
  'pending to rejected',
  'approved to rejected',
  'rejected to approved',
  'decision: already_reviewed',
  'decision: own_entry',
  'second look: already_reviewed',
  'second look: not_found',
  'second look: results_final',
  'second look: slot_taken',
  'askModerator: 200',
  "askModerator in a moderator's challenge: 200",
  'askModerator: 409 nothing_overdue',
  'decided by a moderator who was asked',
  'leave: active to left',
  'join: left to active',
  'join: 403 removed',
  'remove: active to removed',
  'remove: left to removed',
  'remove: 422 challenge_ended',
  'readmit: removed to left',
  'readmit: removed to active',
  ...['streak_7', 'challenge_completed'].flatMap(badge =>
    ['is earned', 'goes with withdraw', 'goes with decide', 'returns'].map(
      change => `${badge} ${change}`,
    ),
  ),
];

// What follows a race depends on who won it, so only a month without any always meets the same.
test(
  'a random month meets every kind of event, and always equals a recount',
  async () => {
    const events = await playMonth(server, { seed: 2, shareOfRaces: 0 });
    expect(KINDS_OF_EVENT.filter(kind => !(kind in events))).toEqual([]);
  },
  SLOW_MS,
);

test.each(SEEDS)(
  'random month %i, with races, always equals a recount',
  async seed => {
    const events = await playMonth(server, { seed, shareOfRaces: 0.3 });
    expect(events.race).toBeGreaterThan(100);
  },
  SLOW_MS,
);
