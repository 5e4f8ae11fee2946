import type { MessageInput } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import type { Database } from '../database/database.ts';
import { StepsStopped } from '../database/steps.ts';
import type { Caller } from '../requests/caller.ts';
import { sendMessage } from '../services/chat/messages.ts';
import type { Client } from './client.ts';

export function callerOf({ id }: Client, role: Caller['role'] = 'member'): Caller {
  return { id, role, signInId: '', timeZone: 'UTC' };
}

/** Sends a chat message without a socket. Resolves to its id. */
export async function say(
  context: Context,
  sender: Client,
  challengeId: string,
  input: MessageInput,
) {
  return (await sendMessage(context, callerOf(sender), challengeId, input)).record.id;
}

/** Every row of every table. */
export async function allRows({ engine: { sequelize } }: Database) {
  const tables = await sequelize.getQueryInterface().showAllTables();
  const rows = await Promise.all(tables.map(table => sequelize.query(`SELECT * FROM ${table}`)));
  return Object.fromEntries(tables.map((table, index) => [table, rows[index]![0] as object[]]));
}

export async function rowCounts(db: Database) {
  const tables = Object.entries(await allRows(db));
  return Object.fromEntries(tables.map(([table, rows]) => [table, rows.length]));
}

interface Step {
  /** The most rows that one of its statements read or changed. */
  mostRows: number;
  hasWritten: boolean;
}

/** The same context, except that its transactions call `afterStep` once they have committed. */
export function watchingSteps(context: Context, afterStep: (step: Step) => unknown): Context {
  const write: Database['write'] = async work => {
    const step = { mostRows: 0, hasWritten: false };
    function counted<Args extends unknown[], Result extends number | unknown[]>(
      run: (...args: Args) => Promise<Result>,
    ) {
      return async (...args: Args) => {
        const result = await run(...args);
        const rows = typeof result === 'number' ? result : result.length;
        step.mostRows = Math.max(step.mostRows, rows);
        step.hasWritten ||= typeof result === 'number' && rows > 0;
        return result;
      };
    }
    const result = await context.db.write(tx =>
      work({
        ...tx,
        execute: counted(tx.execute),
        select: counted(tx.select) as typeof tx.select,
        pluck: counted(tx.pluck) as typeof tx.pluck,
      }),
    );
    await afterStep(step);
    return result;
  };
  return { ...context, db: { ...context.db, write } };
}

/**
 * Runs `begin`, then `resume` for as long as it finds work. Each run is cut off, as by a crash,
 * after its first transaction that changes anything, and `inspect` is then called.
 */
export async function crashAfterEachStep(
  context: Context,
  work: Record<'begin' | 'resume', (context: Context) => Promise<unknown>>,
  inspect: () => Promise<unknown>,
) {
  const seen = { steps: 0, mostRows: 0 };
  let stored = '';
  for (let run = work.begin; ; run = work.resume) {
    let hasCrashed = false;
    const watched = watchingSteps(context, async ({ mostRows, hasWritten }) => {
      seen.mostRows = Math.max(seen.mostRows, mostRows);
      if (hasWritten || stored === '') {
        const before = stored;
        stored = JSON.stringify(await allRows(context.db));
        hasCrashed = stored !== before;
      }
    });
    const write: Database['write'] = step =>
      hasCrashed ? Promise.reject(new StepsStopped()) : watched.db.write(step);
    await run({ ...watched, db: { ...watched.db, write } }).catch((error: unknown) => {
      if (!(error instanceof StepsStopped)) {
        throw error;
      }
    });
    if (!hasCrashed) {
      return seen;
    }
    seen.steps += 1;
    await inspect();
  }
}
