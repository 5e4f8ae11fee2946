import { Redis } from 'ioredis';
import { describeError, type Log } from '../config/log.ts';

/** Never waits for Redis: while it is away a command fails at once, and the node works alone. */
export function connectRedis(url: string, log: Log): Redis {
  const redis = new Redis(url, {
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: 250,
    retryStrategy: () => 1000,
    autoResubscribe: false,
  });
  let isReported = false;
  redis.on('ready', () => (isReported = false));
  redis.on('error', (error: unknown) => {
    if (!isReported) {
      isReported = true;
      log.warn(
        'Redis is unreachable: chat and limits stay within this node. Check REDIS_URL.',
        describeError(error),
      );
    }
  });
  return redis;
}
