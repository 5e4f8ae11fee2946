import { EventEmitter, once } from 'node:events';
import mysql, { type RowDataPacket } from 'mysql2/promise';
import { readSettings } from '../config/settings.ts';
import { refusalFor } from '../middleware/refusals.ts';
import { USER_BADGES } from '../models/UserBadge.ts';
import { times } from '../testing/challenges.ts';
import { eventually } from '../testing/chat.ts';
import { serverPerTest } from '../testing/testServer.ts';
import { INTEGER, nullable, primaryKey, TEXT } from './columns.ts';
import { openDatabase, type Reader } from './database.ts';
import { insertInto } from './inserts.ts';
import { computed } from './selection.ts';
import { sql } from './sql.ts';
import { defineTable } from './table.ts';

const server = serverPerTest();
const onMysql = process.env.DATABASE_URL ? test : test.skip;

const NOTES = defineTable('notes', { id: primaryKey(INTEGER), text: nullable(TEXT) });
const storedIds = (db: Reader) => db.pluck(NOTES, 'id', sql`FROM notes ORDER BY id`);

beforeEach(() =>
  server.context.db.write(tx =>
    tx.execute(sql`CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)`),
  ),
);

test('a row holds what was selected, under the names that were given, and nothing else', async () => {
  const { db } = server.context;
  await db.write(tx => tx.insert(NOTES, { id: 1, text: "It's \\ ?" }));
  const selection = NOTES.as('n')
    .pick('text')
    .and(NOTES.as('next').pickAs('id', 'nextId').orNull())
    .and(computed('id', INTEGER, sql`${10} * n.id`));
  expect(
    await db.select(
      selection,
      sql`FROM notes n LEFT JOIN notes next ON next.id > n.id WHERE n.text = ${"It's \\ ?"}`,
    ),
  ).toEqual([{ text: "It's \\ ?", nextId: null, id: 10 }]);
  expect(() => selection.and(NOTES.pick('text'))).toThrow('selected twice');
});

test("a write's model calls and SQL are one transaction, which nobody else sees before its commit", async () => {
  const { db } = server.context;
  const ids = await times(40, index => {
    const [byModel, bySql] = [2 * index, 2 * index + 1];
    const both = sql`FROM notes WHERE id IN (${byModel}, ${bySql})`;
    const undo = new Error('Undo');
    return db
      .write(async tx => {
        await tx.model(NOTES).create({ id: byModel, text: null }, { transaction: tx.transaction });
        await tx.insert(NOTES, { id: bySql, text: null });
        expect(await tx.select(NOTES, both)).toHaveLength(2);
        expect(await db.exists(both)).toBe(false);
        return index % 3 === 0 ? Promise.reject(undo) : [byModel, bySql];
      })
      .catch(error => (error === undo ? [] : Promise.reject(error)));
  });
  expect(await storedIds(db)).toEqual(ids.flat());
});

test('foreign keys are enforced', async () => {
  const orphan = { userId: 'nobody', badgeCode: 'first_entry', earnedAt: 0 } as const;
  await expect(server.context.db.write(tx => tx.insert(USER_BADGES, orphan))).rejects.toMatchObject(
    { message: expect.stringMatching(/foreign key/i) },
  );
});

onMysql('the loser of a deadlock runs again, and its effects happen once', async () => {
  const { db } = server.context;
  await db.write(tx =>
    tx.execute(
      insertInto(
        NOTES,
        [1, 2].map(id => ({ id, text: '' })),
      ),
    ),
  );
  const events = new EventEmitter();
  const bothHoldALock = once(events, 'run 2');
  const effect = jest.fn();
  let runs = 0;
  await times(2, index =>
    db.write(async tx => {
      const mark = (id: number) =>
        tx.execute(sql`UPDATE notes SET text = CONCAT(text, 'x') WHERE id = ${id}`);
      tx.afterCommit(effect);
      await mark(1 + index);
      events.emit(`run ${(runs += 1)}`);
      await bothHoldALock;
      await mark(2 - index);
    }),
  );
  expect([runs, effect.mock.calls.length]).toEqual([3, 2]);
  expect(await db.pluck(NOTES, 'text', sql`FROM notes`)).toEqual(['xx', 'xx']);
});

onMysql('reads and writes go on after the server has closed their connections', async () => {
  const { db, settings } = server.context;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await times(20, () => storedIds(db));
  const operator = await mysql.createConnection(settings.databaseUrl!);
  const [sessions] = await operator.query<RowDataPacket[]>(
    'SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND id <> CONNECTION_ID()',
  );
  await Promise.allSettled(sessions.map(({ id }) => operator.query(`KILL ${id}`)));
  await operator.end();
  await eventually(() => db.write(tx => tx.insert(NOTES, { id: 1, text: null })));
  expect(await eventually(() => storedIds(db))).toEqual([1]);
});

test('a MySQL server that cannot be reached is "unavailable", for a read as for a write', async () => {
  const socketPath = `${server.context.settings.dataDir}/nobody-listens`;
  const db = openDatabase(
    readSettings({ DATABASE_URL: `mysql://root@localhost/wlc?socketPath=${socketPath}` }),
  );
  jest.spyOn(server.context.log, 'error').mockReturnThis();
  const refusalOf = (error: unknown) => refusalFor(server.context, error).code;
  expect(await storedIds(db).catch(refusalOf)).toBe('unavailable');
  expect(await db.write(storedIds).catch(refusalOf)).toBe('unavailable');
  await db.engine.close();
});
