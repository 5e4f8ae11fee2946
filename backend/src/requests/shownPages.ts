import { setImmediate } from 'node:timers/promises';
import type { Page, PageQuery } from '@wlc/domain';
import type { Flag } from '../database/columns.ts';
import { cutPage, writeCursor } from './paging.ts';

export const MOST_PASSED_OVER = 1000;
const ROWS_PER_READ = 100;

interface Listing<Row, Position, Item> {
  start: Position;
  /** The next rows in the list's order, shown or not. */
  read(after: Position, count: number): Promise<(Row & { isShown: Flag })[]>;
  positionOf(row: Row): Position;
  present(row: Row): Item;
}

/**
 * A page of a list whose index cannot leave out what this reader may not see. A long run of such
 * rows ends the page early, with a cursor, so that its cost has a bound.
 */
export async function readShownPage<Row, Position, Item>(
  query: PageQuery,
  { start, read, positionOf, present }: Listing<Row, Position, Item>,
): Promise<Page<Item>> {
  const shown: Row[] = [];
  let [position, count, rowsRead] = [start, query.limit + 1, 0];
  for (;;) {
    const rows = await read(position, count);
    shown.push(...rows.filter(row => row.isShown === 1));
    const last = rows[count - 1];
    if (!last || shown.length > query.limit) {
      const { items, nextCursor } = cutPage(shown, query, positionOf);
      return { items: items.map(row => present(row)), nextCursor };
    }
    position = positionOf(last);
    rowsRead += count;
    if (rowsRead - shown.length >= MOST_PASSED_OVER) {
      return { items: shown.map(row => present(row)), nextCursor: writeCursor(position) };
    }
    count = ROWS_PER_READ;
    await setImmediate();
  }
}
