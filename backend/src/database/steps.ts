import { setImmediate } from 'node:timers/promises';
import type { Database, Writer } from './database.ts';

/**
 * Does long work as many short transactions, with everyone else's requests in between. `step`
 * resolves to whether there is more to do. It must find its work in the database, so that upkeep
 * can take over after a crash.
 */
export async function writeInSteps(
  db: Database,
  step: (tx: Writer) => Promise<boolean>,
): Promise<void> {
  while (await db.write(step)) {
    await setImmediate();
  }
}
