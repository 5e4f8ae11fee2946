import { Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { HEALTH_CHECKS } from '../../models/HealthCheck.ts';
import { settledWithin } from '../../time/deadlines.ts';

const PATIENCE_MS = 1000;
// A verdict is reused for this long, so that asking cannot make the server sync its disk at will.
const FRESH_MS = 1000;

async function writeSomething(tx: Writer): Promise<void> {
  if ((await tx.execute(sql`UPDATE health_checks SET flip = 1 - flip WHERE id = 1`)) === 0) {
    await tx.insert(HEALTH_CHECKS, { id: 1, flip: 0 });
  }
}

/** Gives a check that refuses unless a write has just succeeded. */
export function healthCheck({ db }: Context): () => Promise<void> {
  let verdict = Promise.resolve(false);
  let staleAt = 0;

  function probe(): Promise<boolean> {
    // A write that is stuck keeps its verdict until it ends, and no others pile up behind it.
    staleAt = Infinity;
    const written = db
      .write(writeSomething)
      .then(
        () => true,
        () => false,
      )
      .finally(() => (staleAt = performance.now() + FRESH_MS));
    return settledWithin(PATIENCE_MS, written, false);
  }

  return async () => {
    verdict = performance.now() < staleAt ? verdict : probe();
    if (!(await verdict)) {
      throw new Refusal('unavailable', 'The database cannot be written to.');
    }
  };
}
