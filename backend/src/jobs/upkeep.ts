import cron from 'node-cron';
import { describeError } from '../config/log.ts';
import type { Context } from '../context/context.ts';
import { eraseDeletedAccounts } from '../services/accountDeletion/deletion.ts';
import { endIdleSignIns } from '../services/accounts/signIns.ts';
import { sweepPhotos } from '../services/media/uploads.ts';

/** Each step is safe to repeat, and to run on several nodes at once. */
export async function runUpkeep(context: Context): Promise<void> {
  await endIdleSignIns(context);
  await eraseDeletedAccounts(context);
  await sweepPhotos(context);
  await context.db.engine.checkpoint();
}

/** Runs upkeep hourly, and at once, since a server that restarts often may never reach the hour. */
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
