import { Refusal } from '@wlc/domain';
import { backlog } from '../config/backlog.ts';
import type { Database, Writer } from './database.ts';
import { sql, type Sql } from './sql.ts';
import { ROWS_PER_STEP } from './stepSize.ts';

export { ROWS_PER_STEP };

const stopped = new WeakSet<Database>();

/** Long work was cut short because the server is stopping. */
export class StepsStopped extends Refusal {
  constructor() {
    super('unavailable');
  }
}

/** Ends all long work on this database after the step under way. */
export function stopSteps(db: Database): void {
  stopped.add(db);
}

/** Lets others connect and be served. Throws `StepsStopped` once the server is stopping. */
export async function betweenSteps(db: Database): Promise<void> {
  await backlog.cleared();
  if (stopped.has(db)) {
    throw new StepsStopped();
  }
}

/**
 * Does long work as many short transactions, with everyone else's requests in between. `step`
 * resolves to whether there is more to do. It must find its work in the database, so that upkeep
 * can take over after a crash.
 */
export async function writeInSteps(
  db: Database,
  step: (tx: Writer) => Promise<boolean>,
): Promise<void> {
  do {
    await betweenSteps(db);
  } while (await db.write(step));
}

/**
 * `writeInSteps` for rows that no index tells from those already done. `step` resolves to where
 * the next one starts, or to undefined at the end. After a crash the walk starts over.
 */
export async function walkInSteps<Position>(
  db: Database,
  start: Position,
  step: (tx: Writer, from: Position) => Promise<Position | undefined>,
): Promise<void> {
  let next: Position | undefined = start;
  while (next !== undefined) {
    const from: Position = next;
    await betweenSteps(db);
    next = await db.write(tx => step(tx, from));
  }
}

/**
 * Runs an `UPDATE` or `DELETE` of one table on a step's worth of rows, and resolves to whether
 * more may match. A changed row must stop matching, in the index that finds it.
 */
export async function changeSome(tx: Writer, statement: Sql): Promise<boolean> {
  return (await tx.execute(sql`${statement} LIMIT ${ROWS_PER_STEP}`)) === ROWS_PER_STEP;
}

/** `changeSome`, until no row matches. */
export function changeInSteps(db: Database, statement: Sql): Promise<void> {
  return writeInSteps(db, tx => changeSome(tx, statement));
}
