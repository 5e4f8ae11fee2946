import { fieldRefusal, type Page, type PageQuery } from '@wlc/domain';
import { z } from 'zod';

// A cursor holds the sort key of the last row sent, so rows that come or go make no page skip.

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function readCursor<Position>(
  { cursor }: Pick<PageQuery, 'cursor'>,
  shape: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw fieldRefusal('invalid', 'cursor', 'This is not a cursor from this list.');
  }
}

const seqPosition = z.int();

/** For a list in rising `seq` order: its page is the rows above this. */
export function seqAbove(query: PageQuery): number {
  return readCursor(query, seqPosition) ?? 0;
}

/** For a list in falling `seq` order: its page is the rows below this. */
export function seqBelow(query: PageQuery): number {
  return readCursor(query, seqPosition) ?? Number.MAX_SAFE_INTEGER;
}

/** Cuts rows fetched with `limit + 1` to a page: the extra row shows that there is another. */
export function cutPage<Row>(
  rows: Row[],
  { limit }: PageQuery,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? writeCursor(positionOf(last)) : null };
}

export function presentSeqPage<Row extends { seq: number }, Item>(
  rows: Row[],
  query: PageQuery,
  present: (row: Row) => Item,
): Page<Item> {
  const { items, nextCursor } = cutPage(rows, query, row => row.seq);
  return { items: items.map(row => present(row)), nextCursor };
}
