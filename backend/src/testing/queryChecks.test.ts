import { TEXT } from '../database/columns.ts';
import type { Writer } from '../database/database.ts';
import { lockRows } from '../database/locks.ts';
import { computed } from '../database/selection.ts';
import { sql } from '../database/sql.ts';
import { ACTIVITIES } from '../models/Activity.ts';
import { CHALLENGES } from '../models/Challenge.ts';
import { POSTS } from '../models/Post.ts';
import { USERS } from '../models/User.ts';
import { publishJanuary } from './challenges.ts';
import { serverPerTest } from './testServer.ts';

const server = serverPerTest();
const onSqlite = process.env.DATABASE_URL ? test.skip : test;

async function faultsOf(work: (tx: Writer) => Promise<unknown>) {
  await server.context.db.write(work);
  const faults = [...server.queryFaults].join('\n');
  server.queryFaults.clear();
  return faults;
}

test('the test server reports a wrong row type, a table scan and a model without its transaction', async () => {
  await server.member();
  expect(
    await faultsOf(tx =>
      tx.select(
        POSTS.as('p').pick('title'),
        sql`FROM users u LEFT JOIN posts p ON p.authorId = u.id`,
      ),
    ),
  ).toMatch('title is not of its declared type');
  expect(
    await faultsOf(tx => tx.select(computed('total', TEXT, sql`COUNT(*)`), sql`FROM users`)),
  ).toMatch('total is not of its declared type');
  expect(
    await faultsOf(tx =>
      tx.execute(sql`DELETE FROM posts WHERE authorId IN (SELECT id FROM users)`),
    ),
  ).toMatch('Use executeForValues');
  expect(await faultsOf(tx => tx.model(POSTS).findAll())).toMatch('not given the transaction');
});

onSqlite(
  'the test server reports a row that is locked, changed or referred to out of order',
  async () => {
    const { creator, challenge } = await publishJanuary(server);
    const activity = {
      ...challenge.activities[0]!,
      id: 'new',
      position: 2,
      proofRequired: 0,
    } as const;
    for (const takeChallenge of [
      (tx: Writer) => lockRows(tx, CHALLENGES, [challenge.id]),
      (tx: Writer) => tx.execute(sql`UPDATE challenges SET title = 'Changed'`),
      (tx: Writer) => tx.insert(ACTIVITIES, activity),
    ]) {
      expect(
        await faultsOf(tx =>
          lockRows(tx, USERS, [creator.id]).then((): Promise<unknown> => takeChallenge(tx)),
        ),
      ).toMatch(/took .*challenges.* after .*users/);
    }
  },
);
