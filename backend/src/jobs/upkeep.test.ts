import { sql } from '../database/sql.ts';
import { StepsStopped, writeInSteps } from '../database/steps.ts';
import { deleteConfirmedAccount, wasDeleted } from '../services/accountDeletion/deletion.ts';
import { serverPerTest } from '../testing/testServer.ts';
import { eventually } from '../testing/chat.ts';
import type { Context } from '../context/context.ts';
import { runUpkeep } from './upkeep.ts';

const server = serverPerTest();

const isErased = (id: string) =>
  server.context.db.exists(sql`FROM users WHERE id = ${id} AND erasedAt IS NOT NULL`);

/** A context in which statements that `fails` picks throw, and the errors that it has logged. */
function failing(fails: (text: string, values: readonly unknown[]) => boolean) {
  const { context } = server;
  const logged: string[] = [];
  const write: Context['db']['write'] = work =>
    context.db.write(tx =>
      work({
        ...tx,
        execute: statement =>
          fails(statement.text, statement.values)
            ? Promise.reject(new Error('Broken'))
            : tx.execute(statement),
      }),
    );
  const log = Object.assign(Object.create(context.log), {
    error: (message: string) => logged.push(message),
  });
  return { logged, context: { ...context, log, db: { ...context.db, write } } };
}

test('an account that cannot be erased holds up neither another nor the later jobs', async () => {
  const members = [await server.member(), await server.member(), await server.member()];
  for (const member of members) {
    await member.upload();
    await deleteConfirmedAccount(server.context, member.id);
  }
  const { context, logged } = failing(
    (text, values) => text.includes('water_logs') && values.includes(members[1]!.id),
  );
  await runUpkeep(context);
  expect(logged).toEqual(['upkeep (erasing deleted accounts) failed']);
  expect(await Promise.all(members.map(({ id }) => isErased(id)))).toEqual([true, false, true]);
  expect(await server.context.db.exists(sql`FROM media`)).toBe(false);
});

test('a deletion succeeds once its first step has, and the next start finishes it', async () => {
  const member = await server.member();
  const { context, logged } = failing(text => text.includes('group_members'));
  await deleteConfirmedAccount(context, member.id);
  expect([await wasDeleted(context, member.id), logged]).toEqual([
    true,
    ['withdrawing a deleted account failed'],
  ]);
  await server.halt();
  await server.resume();
  await eventually(async () => expect(await isErased(member.id)).toBe(true));
});

test('stopping the server ends work that would never end', async () => {
  const endless = writeInSteps(server.context.db, async () => true).catch(error => error);
  await server.halt();
  expect(await endless).toBeInstanceOf(StepsStopped);
  await server.resume();
});
