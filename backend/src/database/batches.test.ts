import { serverPerTest } from '../testing/testServer.ts';
import { executeForFound } from './batches.ts';
import { insertInto, sql } from './sql.ts';

const server = serverPerTest();

test.each([0, 1, 500, 501, 1234])(
  'a change reaches each of %i rows once, and no other',
  async count => {
    const { db } = server.context;
    await db.write(tx =>
      tx.execute(sql`CREATE TABLE tallies (id INTEGER PRIMARY KEY, total INTEGER)`),
    );
    const rows = Array.from({ length: 1300 }, (_, id) => ({ id, total: 0 }));
    await db.write(async tx => {
      await tx.execute(insertInto(sql`tallies`, ...rows));
      await executeForFound(
        tx,
        sql`SELECT id FROM tallies WHERE id < ${count}`,
        ids => sql`UPDATE tallies SET total = total + 1 WHERE id IN ${ids}`,
      );
    });
    expect(await db.select(sql`SELECT * FROM tallies ORDER BY id`)).toEqual(
      rows.map(({ id }) => ({ id, total: Number(id < count) })),
    );
  },
);
