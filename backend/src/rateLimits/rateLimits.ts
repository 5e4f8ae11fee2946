import { Refusal, type RefusalCode } from '@wlc/domain';
import AsyncLock from 'async-lock';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import type { Log } from '../config/log.ts';
import { connectRedis } from '../redis/redis.ts';
import { createDailyLimits, type DailyLimits } from './dailyLimits.ts';
import { RateRefusal } from './rateRefusal.ts';

// rate-limiter-flexible takes durations in seconds.
const MINUTE = 60;
const HOUR = 60 * MINUTE;

const RATES = {
  requests: { points: 1200, duration: MINUTE, what: 'requests a minute' },
  openRequests: { points: 3000, duration: MINUTE, what: 'such requests a minute from one network' },
  messages: { points: 60, duration: MINUTE, what: 'messages a minute' },
  uploads: { points: 300, duration: HOUR, what: 'uploads an hour' },
  signUps: { points: 300, duration: HOUR, what: 'sign-ups an hour from one network' },
  wrongCodes: { points: 10, duration: HOUR, what: 'wrong invite codes an hour' },
  wrongCodesByAddress: {
    points: 300,
    duration: HOUR,
    what: 'wrong invite codes an hour from one network',
  },
  wrongPasswords: { points: 10, duration: 15 * MINUTE, what: 'wrong passwords in 15 minutes' },
  wrongPasswordsByAddress: {
    points: 300,
    duration: 15 * MINUTE,
    what: 'wrong passwords in 15 minutes from one network',
  },
  wrongResetCodes: { points: 10, duration: 15 * MINUTE, what: 'wrong reset codes in 15 minutes' },
  wrongResetCodesByAddress: {
    points: 300,
    duration: 15 * MINUTE,
    what: 'wrong reset codes in 15 minutes from one network',
  },
};

type Rate = keyof typeof RATES;
type Limiter = RateLimiterMemory | RateLimiterRedis;

export { RateRefusal };

interface FailureLimit {
  rate: 'wrongCodes' | 'wrongPasswords' | 'wrongResetCodes';
  who: string;
  address: string;
  /** The refusal that counts as a failed attempt. */
  failure: RefusalCode;
}

export interface RateLimits extends DailyLimits {
  /** Counts one use, and refuses past the limit. */
  consume(rate: Rate, who: string): Promise<void>;
  /** Runs `attempt` unless too many have failed. Only a failed attempt stays counted. */
  limitFailures<Result>(limit: FailureLimit, attempt: () => Promise<Result>): Promise<Result>;
  close(): void;
}

async function refund(limiter: Limiter, who: string): Promise<void> {
  // A refund that falls in a new window, or a Redis that missed the use, must leave no credit.
  if ((await limiter.reward(who)).consumedPoints < 0) {
    await limiter.penalty(who);
  }
}

export function createRateLimits(
  redisUrl: string | null,
  log: Log,
  now = (): number => Date.now(),
): RateLimits {
  const redis = redisUrl === null ? null : connectRedis(redisUrl, log);
  const limiters: Partial<Record<Rate, Limiter[]>> = {};
  const attempts = new AsyncLock({ maxPending: Infinity });

  // The node always counts beside Redis: an `insuranceLimiter` would start from 0 in an outage.
  function limitersFor(rate: Rate): Limiter[] {
    return (limiters[rate] ??= [
      new RateLimiterMemory({ ...RATES[rate], keyPrefix: '' }),
      ...(redis
        ? [new RateLimiterRedis({ ...RATES[rate], storeClient: redis, keyPrefix: `wlc:${rate}` })]
        : []),
    ]);
  }

  async function consume(rate: Rate, who: string): Promise<void> {
    const waits: number[] = [];
    for (const limiter of limitersFor(rate)) {
      try {
        await limiter.consume(who);
      } catch (rejection) {
        // A limiter that rejects with anything but a result could not reach Redis.
        if (rejection instanceof RateLimiterRes) {
          waits.push(rejection.msBeforeNext);
        }
      }
    }
    if (waits.length > 0) {
      throw new RateRefusal(`${RATES[rate].points} ${RATES[rate].what}`, Math.max(...waits));
    }
  }

  // An attempt is counted first and refunded after, so that a burst cannot slip under the limit.
  async function countIfFailed<Result>(
    rate: Rate,
    who: string,
    failure: RefusalCode,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    let hasFailed = false;
    try {
      await consume(rate, who);
      return await attempt();
    } catch (error) {
      hasFailed = error instanceof Refusal && error.code === failure;
      throw error;
    } finally {
      if (!hasFailed) {
        await Promise.allSettled(limitersFor(rate).map(limiter => refund(limiter, who)));
      }
    }
  }

  return {
    ...createDailyLimits(redis, now),
    consume,
    // One person's attempts take turns, or a burst of right ones would meet the limit.
    limitFailures: ({ rate, who, address, failure }, attempt) =>
      attempts.acquire(who, () =>
        countIfFailed(rate, who, failure, () =>
          countIfFailed(`${rate}ByAddress`, address, failure, attempt),
        ),
      ),
    close: () => redis?.disconnect(),
  };
}
