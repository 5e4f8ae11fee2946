import { serverPerTest } from '../testing/testServer.ts';
import { executeForValues } from './batches.ts';
import { INTEGER, primaryKey } from './columns.ts';
import { insertInto } from './inserts.ts';
import { sql } from './sql.ts';
import { defineTable } from './table.ts';

const server = serverPerTest();

const TALLIES = defineTable('tallies', { id: primaryKey(INTEGER), total: INTEGER });

test.each([0, 1, 500, 501, 1234])(
  'a change reaches each of %i rows once, and no other',
  async count => {
    const { db } = server.context;
    await db.write(tx =>
      tx.execute(sql`CREATE TABLE tallies (id INTEGER PRIMARY KEY, total INTEGER)`),
    );
    const rows = Array.from({ length: 1300 }, (_, id) => ({ id, total: 0 }));
    await db.write(async tx => {
      await tx.execute(insertInto(TALLIES, rows));
      await executeForValues(
        tx,
        await tx.pluck(TALLIES, 'id', sql`FROM tallies WHERE id < ${count}`),
        ids => sql`UPDATE tallies SET total = total + 1 WHERE id IN ${ids}`,
      );
    });
    expect(await db.select(TALLIES, sql`FROM tallies ORDER BY id`)).toEqual(
      rows.map(({ id }) => ({ id, total: Number(id < count) })),
    );
  },
);
