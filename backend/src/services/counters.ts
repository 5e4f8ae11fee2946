import { MemoryStore, type ClientRateLimitInfo, type Options } from 'express-rate-limit';
import type { Redis } from 'ioredis';
import { RedisStore, type RedisReply } from 'rate-limit-redis';

/** Counts uses within a window of time. */
export interface Counter {
  increment(who: string): Promise<ClientRateLimitInfo>;
  decrement(who: string): Promise<void>;
  shutdown(): void;
}

/** With Redis it counts across nodes, and in this node too for when Redis is away. */
export function createCounter(name: string, windowMs: number, redis: Redis | null): Counter {
  const options = { windowMs } as Options;
  const local = new MemoryStore();
  local.init(options);
  if (redis === null) {
    return local;
  }
  const shared = new RedisStore({
    prefix: `wlc:${name}:`,
    sendCommand: (command: string, ...args: string[]) =>
      redis.call(command, ...args) as Promise<RedisReply>,
  });
  redis.on('ready', () => void shared.init(options).catch(() => undefined));
  return {
    async increment(who) {
      const here = await local.increment(who);
      const everywhere =
        redis.status === 'ready' ? await shared.increment(who).catch(() => here) : here;
      return everywhere.totalHits > here.totalHits ? everywhere : here;
    },
    async decrement(who) {
      await local.decrement(who);
      await shared.decrement(who).catch(() => undefined);
    },
    shutdown: () => local.shutdown(),
  };
}
