import { Refusal, type RefusalCode } from '@wlc/domain';

import pLimit, { type Limit } from 'p-limit';
import type { Log } from '../config/log.ts';
import { createCounter, type Counter } from './counters.ts';
import { connectRedis } from './redis.ts';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const RATES = {
  requests: { most: 1200, windowMs: MINUTE, what: 'requests a minute' },
  messages: { most: 60, windowMs: MINUTE, what: 'messages a minute' },
  uploads: { most: 300, windowMs: HOUR, what: 'uploads an hour' },
  signUps: { most: 300, windowMs: HOUR, what: 'sign-ups an hour from one network' },
  wrongCodes: { most: 10, windowMs: HOUR, what: 'wrong invite codes an hour' },
  wrongCodesByAddress: {
    most: 300,
    windowMs: HOUR,
    what: 'wrong invite codes an hour from one network',
  },
  wrongSecrets: {
    most: 10,
    windowMs: 15 * MINUTE,
    what: 'wrong passwords or reset codes in 15 minutes',
  },
  wrongSecretsByAddress: {
    most: 300,
    windowMs: 15 * MINUTE,
    what: 'wrong passwords or reset codes in 15 minutes from one network',
  },
};

export type Rate = keyof typeof RATES;

export class RateRefusal extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(limit: string, waitMs: number) {
    const minutes = Math.max(1, Math.ceil(waitMs / MINUTE));
    const wait = minutes > 120 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
    super('rate_limited', `The limit is ${limit}. Try again in ${wait}.`);
    this.retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  }
}

interface Guess {
  rate: 'wrongCodes' | 'wrongSecrets';
  guesser: string;
  address: string;
  /** The refusal that means the guess was wrong. */
  wrong: RefusalCode;
}

export interface RateLimits {
  /** Counts one use, and refuses past the limit. */
  spend(rate: Rate, who: string): Promise<void>;
  /** Runs `attempt` unless too many have been wrong. Only a wrong one stays counted. */
  guess<Result>(guess: Guess, attempt: () => Promise<Result>): Promise<Result>;
  close(): void;
}

export function createRateLimits(redisUrl: string | null, log: Log): RateLimits {
  const redis = redisUrl === null ? null : connectRedis(redisUrl, log);
  const counters = Object.fromEntries(
    Object.entries(RATES).map(([rate, { windowMs }]) => [
      rate,
      createCounter(rate, windowMs, redis),
    ]),
  ) as Record<Rate, Counter>;
  const guessers = new Map<string, { inTurn: Limit; waiting: number }>();

  async function spend(rate: Rate, who: string): Promise<void> {
    const { most, windowMs, what } = RATES[rate];
    const { totalHits, resetTime } = await counters[rate].increment(who);
    if (totalHits > most) {
      const waitMs = resetTime ? resetTime.getTime() - Date.now() : windowMs;
      throw new RateRefusal(`${most} ${what}`, waitMs);
    }
  }

  // Counted first and refunded after, so that guesses sent together cannot slip under the limit.
  async function countIfWrong<Result>(
    rate: Rate,
    who: string,
    wrong: RefusalCode,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    let wasWrong = false;
    try {
      await spend(rate, who);
      return await attempt();
    } catch (error) {
      wasWrong = error instanceof Refusal && error.code === wrong;
      throw error;
    } finally {
      if (!wasWrong) {
        await counters[rate].decrement(who);
      }
    }
  }

  return {
    spend,
    // One guesser's attempts take turns, or a burst of right ones would meet the limit.
    async guess({ rate, guesser, address, wrong }, attempt) {
      const turns = guessers.get(guesser) ?? { inTurn: pLimit(1), waiting: 0 };
      guessers.set(guesser, turns);
      turns.waiting += 1;
      try {
        return await turns.inTurn(() =>
          countIfWrong(rate, guesser, wrong, () =>
            countIfWrong(`${rate}ByAddress`, address, wrong, attempt),
          ),
        );
      } finally {
        turns.waiting -= 1;
        if (turns.waiting === 0) {
          guessers.delete(guesser);
        }
      }
    },
    close() {
      Object.values(counters).forEach(counter => counter.shutdown());
      redis?.disconnect();
    },
  };
}
