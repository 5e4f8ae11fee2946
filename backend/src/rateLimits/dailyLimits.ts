import type { Redis } from 'ioredis';
import { RateLimiterRedis } from 'rate-limiter-flexible';
import { RateRefusal } from './rateRefusal.ts';

const DAY_MS = 24 * 60 * 60_000;

interface DailyLimit {
  most: number;
  what: string;
  /** Still stored when the disk is down to its reserve. */
  usesReserve?: true;
  /** A refused request may have stored something too. */
  countsRefused?: true;
}

/** What one account may store in a day, from midnight UTC. */
export const DAILY_LIMITS = {
  entries: { most: 3000, what: 'entries', usesReserve: true },
  withdrawals: { most: 1000, what: 'withdrawals', usesReserve: true, countsRefused: true },
  decisions: { most: 20_000, what: 'decisions', usesReserve: true },
  cups: { most: 1000, what: 'cups', usesReserve: true },
  blocks: { most: 200, what: 'blocks', usesReserve: true },
  joins: { most: 200, what: 'joins' },
  publications: { most: 200, what: 'new challenges and groups' },
  edits: { most: 1000, what: 'edits' },
  posts: { most: 200, what: 'posts' },
  comments: { most: 1000, what: 'comments' },
  likes: { most: 2000, what: 'likes' },
  messages: { most: 3000, what: 'messages' },
  uploadKb: { most: 250 * 1024, what: 'KB of uploads', countsRefused: true },
} as const satisfies Record<string, DailyLimit>;

export type DailyKind = keyof typeof DAILY_LIMITS;

export function dailyLimit(kind: DailyKind): DailyLimit {
  return DAILY_LIMITS[kind];
}

export interface DailyUse {
  kind: DailyKind;
  who: string;
  amount?: number;
}

export interface DailyLimits {
  /** Counts a use, or refuses one that does not fit. Resolves to a function that takes it back. */
  spend(use: DailyUse): Promise<() => Promise<unknown>>;
}

export function createDailyLimits(redis: Redis | null, now: () => number): DailyLimits {
  const shared =
    redis &&
    new RateLimiterRedis({
      storeClient: redis,
      keyPrefix: 'wlc:daily',
      points: 1,
      duration: DAY_MS / 1000,
    });
  // Plain numbers: `RateLimiterMemory` would keep a timer all day for each member and kind.
  let today = { day: NaN, counts: new Map<string, number>() };

  return {
    async spend({ kind, who, amount = 1 }) {
      const day = Math.floor(now() / DAY_MS);
      today = today.day === day ? today : { day, counts: new Map() };
      const { counts } = today;
      const key = `${kind}:${who}`;

      // The node always counts beside Redis, and so carries on alone while Redis is away.
      async function add(change: number): Promise<number> {
        const here = (counts.get(key) ?? 0) + change;
        counts.set(key, here);
        const everywhere = await shared?.penalty(`${day}:${key}`, change).catch(() => undefined);
        return Math.max(here, everywhere?.consumedPoints ?? 0);
      }

      const { most, what } = DAILY_LIMITS[kind];
      if ((await add(amount)) > most) {
        await add(-amount);
        throw new RateRefusal(`${most} ${what} a day`, (day + 1) * DAY_MS - now());
      }
      return () => add(-amount);
    },
  };
}
