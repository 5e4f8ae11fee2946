import { Refusal } from '@wlc/domain';
import { createLog } from '../config/log.ts';
import { createRateLimits, type RateLimits } from './rateLimits.ts';
import { tallyOf, times } from '../testing/challenges.ts';

const MINUTE = 60_000;
const LIMIT = {
  rate: 'wrongCodes',
  who: 'ana',
  address: 'home',
  failure: 'code_not_found',
} as const;

let limits: RateLimits;
let now: number;

const outcomeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'done',
    error => error.code,
  );
const attempt = (work: () => Promise<unknown>) => outcomeOf(limits.limitFailures(LIMIT, work));
const wrongCode = () => Promise.reject(new Refusal('code_not_found'));

beforeEach(() => {
  now = Date.parse('2027-01-10T12:00:00Z');
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  limits = createRateLimits(null, createLog('error'));
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['requests', 1200, 1],
  ['messages', 60, 1],
  ['uploads', 300, 60],
  ['signUps', 300, 60],
] as const)('%s are limited to %i in %i minutes, for each person', async (rate, most, minutes) => {
  await times(most, () => limits.consume(rate, 'ana'));
  now += minutes * MINUTE - 5000;
  await expect(limits.consume(rate, 'ana')).rejects.toMatchObject({ retryAfterSeconds: 5 });
  expect(await outcomeOf(limits.consume(rate, 'bo'))).toBe('done');
  now += 5000;
  expect(await outcomeOf(limits.consume(rate, 'ana'))).toBe('done');
});

test('of attempts sent together, only the failed ones count', async () => {
  const fullChallenge = () => Promise.reject(new Refusal('challenge_full'));
  expect(tallyOf(await times(2000, () => attempt(async () => {})))).toEqual({ done: 2000 });
  expect(tallyOf(await times(20, () => attempt(fullChallenge)))).toEqual({ challenge_full: 20 });
  expect(tallyOf(await times(20, () => attempt(wrongCode)))).toEqual({
    code_not_found: 10,
    rate_limited: 10,
  });
});

test('a right attempt that outlasts its window earns no extra failure in the next', async () => {
  await attempt(async () => (now += 61 * MINUTE));
  expect(tallyOf(await times(11, () => attempt(wrongCode)))).toEqual({
    code_not_found: 10,
    rate_limited: 1,
  });
});
