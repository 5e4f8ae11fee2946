import cron from 'node-cron';
import type { Context } from '../context/context.ts';
import { finishOrLeaveToUpkeep } from '../context/finishing.ts';
import { betweenSteps, stopSteps } from '../database/steps.ts';
import { eraseDeletedAccounts } from '../services/accountDeletion/deletion.ts';
import { endIdleSignIns } from '../services/accounts/signIns.ts';
import { finishDeletedChallenges } from '../services/challenges/clearing.ts';
import { sweepPhotos } from '../services/media/uploads.ts';
import { finishModeration } from '../services/moderation/unfinished.ts';

// Each job is safe to repeat, and to run on several nodes at once. The last two clear away what
// the others leave.
const JOBS: Record<string, (context: Context) => Promise<void>> = {
  'ending idle sign-ins': endIdleSignIns,
  'erasing deleted accounts': eraseDeletedAccounts,
  'clearing deleted challenges': finishDeletedChallenges,
  'finishing moderation': finishModeration,
  'sweeping photos': sweepPhotos,
  'emptying the journal': ({ db }) => db.engine.checkpoint(),
};

/** A job that fails is logged, and holds up none of the others. */
export async function runUpkeep(context: Context): Promise<void> {
  for (const [name, job] of Object.entries(JOBS)) {
    await finishOrLeaveToUpkeep(context, `upkeep (${name})`, async () => {
      await betweenSteps(context.db);
      await job(context);
    });
  }
}

/** Runs upkeep hourly, and at once, since a server that restarts often may never reach the hour. */
export function scheduleUpkeep(context: Context): { stop(): Promise<void> } {
  let latest = Promise.resolve();
  function run(): void {
    latest = latest.then(() => runUpkeep(context));
  }
  run();
  const task = cron.schedule('0 * * * *', run);
  return {
    /** Ends requests' long work too. The next start takes it up. */
    async stop() {
      stopSteps(context.db);
      await task.destroy();
      await latest;
    },
  };
}
