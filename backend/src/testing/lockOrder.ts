import { FLAG, SEQ, TEXT } from '../database/columns.ts';
import type { Database, Writer } from '../database/database.ts';
import { computed, type RowOf } from '../database/selection.ts';
import { list, sql, Sql } from '../database/sql.ts';
import { defineTable } from '../database/table.ts';

const LOCK_ORDER = ['challenges', 'topic_groups', 'posts', 'users'];

/** The rows of those tables that the transaction under way has locked, changed or referred to. */
const TAKEN_ROWS = defineTable('taken_rows', { seq: SEQ, tableName: TEXT, id: TEXT, isNew: FLAG });
type TakenRow = RowOf<typeof TAKEN_ROWS>;

const FOREIGN_KEY = computed('child', TEXT, sql`t.name`)
  .and(computed('childColumn', TEXT, sql`k."from"`))
  .and(computed('parent', TEXT, sql`k."table"`));

/** Triggers note the locks that MySQL would take without being asked. */
async function createTriggers(tx: Writer) {
  const note = (event: string, table: string, parent: string, column: string, isNew = false) => `
    CREATE TEMP TRIGGER "${event} ${table} ${column}" ${event} ON ${table} BEGIN
      INSERT INTO taken_rows (tableName, id, isNew) VALUES ('${parent}', NEW.${column}, ${isNew});
    END`;
  const foreignKeys = await tx.select(
    FOREIGN_KEY,
    sql`FROM sqlite_master t, pragma_foreign_key_list(t.name) k
      WHERE k."table" IN ${list(LOCK_ORDER)} AND k."to" = 'id'`,
  );
  for (const statement of [
    'CREATE TEMP TABLE taken_rows (seq INTEGER PRIMARY KEY, tableName, id, isNew)',
    ...LOCK_ORDER.map(table => note('BEFORE INSERT', table, table, 'id', true)),
    ...LOCK_ORDER.map(table => note('AFTER UPDATE', table, table, 'id')),
    ...foreignKeys.map(key => note('AFTER INSERT', key.child, key.parent, key.childColumn)),
  ]) {
    await tx.execute(new Sql(statement));
  }
}

function findBreach(rows: TakenRow[]) {
  const placeOf = ({ tableName, id }: TakenRow) =>
    `${LOCK_ORDER.indexOf(tableName)} ${tableName} ${id}`;
  // Nobody else can hold a row that this transaction inserted.
  const inserted = new Set(rows.filter(row => row.isNew).map(placeOf));
  const places = [...new Set(rows.map(placeOf))].filter(place => !inserted.has(place));
  const late = places.findIndex((place, index) => index > 0 && place < places[index - 1]!);
  return late === -1 ? undefined : `Lock order: took "${places[late]}" after "${places[late - 1]}"`;
}

/**
 * Reports a transaction that takes rows out of the order that `Writer.lock` states. It works on
 * SQLite, where transactions never overlap, so that no race can raise a false alarm.
 */
export async function watchLockOrder(db: Database, report: (fault: string) => void) {
  const { write } = db;
  await write(createTriggers);
  db.write = work =>
    write(async tx => {
      const result = await work({
        ...tx,
        async lock(selection, from, mode) {
          const rows = await tx.lock(selection, from, mode);
          const tableName = /FROM (\w+)/.exec(from.text)![1]!;
          for (const { id } of rows as { id: string }[]) {
            await tx.insert(TAKEN_ROWS, { tableName, id, isNew: 0 });
          }
          return rows;
        },
      });
      const breach = findBreach(await tx.select(TAKEN_ROWS, sql`FROM taken_rows ORDER BY seq`));
      await tx.execute(sql`DELETE FROM taken_rows`);
      if (breach) {
        report(breach);
      }
      return result;
    });
}
