import cron from 'node-cron';
import { describeError } from '../config/log.ts';
import { eraseDeletedAccounts } from '../services/accounts/deletion.ts';
import { endIdleSignIns } from '../services/accounts/signIns.ts';
import type { Context } from '../services/context.ts';
import { sweepPhotos } from '../services/media/uploads.ts';

/** Each step is safe to repeat, and to run on several nodes at once. */
export async function runUpkeep(context: Context): Promise<void> {
  await endIdleSignIns(context);
  await eraseDeletedAccounts(context);
  await sweepPhotos(context);
  await context.db.engine.scrub();
}

/** Runs now, because a server that is often restarted might never reach the hour, then hourly. */
export function scheduleUpkeep(context: Context): { stop(): Promise<void> } {
  let latest = Promise.resolve();
  function run(): void {
    latest = latest
      .then(() => runUpkeep(context))
      .catch((error: unknown) => void context.log.error('upkeep failed', describeError(error)));
  }
  run();
  const task = cron.schedule('0 * * * *', run);
  return {
    async stop() {
      await task.destroy();
      await latest;
    },
  };
}
