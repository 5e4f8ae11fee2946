import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { readSettings } from '../config/settings.ts';
import { INTEGER, primaryKey } from './columns.ts';
import { openDatabase, type Database, type Writer } from './database.ts';
import { sql } from './sql.ts';
import { defineTable } from './table.ts';

let folder: string;
let db: Database;

const store = (tx: Writer, id: number) => tx.execute(sql`INSERT INTO notes (id) VALUES (${id})`);
const NOTES = defineTable('notes', { id: primaryKey(INTEGER) });
const storedIds = () => db.pluck(NOTES, 'id', sql`FROM notes ORDER BY id`);

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'wlc-test-'));
  db = openDatabase(readSettings({ DATA_DIR: folder }));
  await db.write(tx =>
    tx.execute(sql`
      CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT,
        parent INTEGER REFERENCES notes DEFERRABLE INITIALLY DEFERRED)`),
  );
  // A turn never runs out, however slow the machine.
  jest.spyOn(performance, 'now').mockReturnValue(0);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await db.engine.close();
  rmSync(folder, { recursive: true });
});

test('writes that wait together share a commit, and one that fails is undone alone', async () => {
  const property = fc.asyncProperty(fc.array(fc.boolean(), { minLength: 1 }), async failing => {
    await db.write(tx => tx.execute(sql`DELETE FROM notes`));
    const transactions = new Set();
    const effects: number[] = [];
    const kept = failing.flatMap((fails, id) => (fails ? [] : [id]));
    const answers = failing.map(async (fails, id) => {
      const answer = await db
        .write(async tx => {
          transactions.add(tx.transaction);
          tx.afterCommit(() => effects.push(id));
          await store(tx, id);
          return fails ? Promise.reject(new Error(`No ${id}`)) : `Yes ${id}`;
        })
        .catch(error => error.message);
      // By the time that anyone is answered, all is there for others to read.
      expect(await storedIds()).toEqual(kept);
      return answer;
    });
    expect(await Promise.all(answers)).toEqual(
      failing.map((fails, id) => `${fails ? 'No' : 'Yes'} ${id}`),
    );
    expect([effects, transactions.size]).toEqual([kept, 1]);
  });
  await fc.assert(property, { seed: 7, numRuns: 50 });
});

test.each([
  ['the commit fails', sql`INSERT INTO notes (id, parent) VALUES (2, 99)`, /FOREIGN KEY/],
  ['SQLite gives up the transaction', sql`INSERT OR ROLLBACK INTO notes (id) VALUES (1)`, /UNIQUE/],
])('when %s, nobody in it is told of success, and later writes go on', async (_, fatal, cause) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const effect = jest.fn();
  const outcomes = await Promise.allSettled([
    db.write(tx => store(tx, 1).then(() => tx.afterCommit(effect))),
    db.write(() => Promise.reject(new Error('Refused because of the first'))),
    db.write(tx => tx.execute(fatal)),
  ]);
  expect(outcomes).toMatchObject(
    Array(3).fill({ reason: { message: expect.stringMatching(cause) } }),
  );
  await db.write(tx => store(tx, 3));
  expect([await storedIds(), effect.mock.calls]).toEqual([[3], []]);
});

test('a long run of writes is cut into turns, and closing waits for them all', async () => {
  let clock = 0;
  jest.mocked(performance.now).mockImplementation(() => clock);
  const writes = [1, 2, 3, 4, 5].map(id =>
    db.write(async tx => {
      clock += 10;
      await store(tx, id);
      return tx.transaction;
    }),
  );
  await db.engine.close();
  db = openDatabase(readSettings({ DATA_DIR: folder }));
  expect(await storedIds()).toEqual([1, 2, 3, 4, 5]);
  expect(new Set(await Promise.all(writes)).size).toBe(3);
});
