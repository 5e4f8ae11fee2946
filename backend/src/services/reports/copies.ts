import { executeForValues } from '../../database/batches.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql, type Sql } from '../../database/sql.ts';
import type { ReportSubject } from '../../models/Report.ts';
import { REPORTED_COPIES, type ReportedCopyRow } from '../../models/ReportedCopy.ts';
import { isNotDeleted } from '../lookups/visibility.ts';
import { isAbout } from './counting.ts';

const LATEST_COPIES_SHOWN = 3;

/** An item's words and photos at one moment. */
export type Content = Pick<ReportedCopyRow, 'title' | 'text' | 'imageKeys'>;

export function isSameContent(one: Content, other: Content): boolean {
  return one.title === other.title && one.text === other.text && one.imageKeys === other.imageKeys;
}

/** Resolves to whether the item differed from its last copy, and so needed another. */
export async function keepCopy(
  tx: Writer,
  subject: ReportSubject,
  { authorId, title, text, imageKeys }: Content & { authorId: string | null },
): Promise<boolean> {
  const copy = { ...subject, authorId, title, text, imageKeys };
  const last = await tx.first(
    REPORTED_COPIES,
    sql`FROM reported_copies WHERE ${isAbout(subject)} ORDER BY seq DESC LIMIT 1`,
  );
  if (last && isSameContent(last, copy)) {
    return false;
  }
  await tx.insert(REPORTED_COPIES, copy);
  return true;
}

/** An item's first copy and its latest few, oldest first. */
export async function readCopies(db: Reader, subject: ReportSubject): Promise<Content[]> {
  const from = sql`FROM reported_copies WHERE ${isAbout(subject)} AND ${isNotDeleted(sql`authorId`)}`;
  const first = await db.first(REPORTED_COPIES, sql`${from} ORDER BY seq LIMIT 1`);
  if (!first) {
    return [];
  }
  const latest = await db.select(
    REPORTED_COPIES,
    sql`${from} AND seq > ${first.seq} ORDER BY seq DESC LIMIT ${LATEST_COPIES_SHOWN}`,
  );
  return [first, ...latest.reverse()];
}

/** Deletes the copies that match, and discards the photos that were kept for their sake. */
export async function deleteCopies(tx: Writer, where: Sql): Promise<void> {
  const keyLists = await tx.pluck(
    REPORTED_COPIES,
    'imageKeys',
    sql`FROM reported_copies WHERE ${where}`,
  );
  await executeForValues(
    tx,
    keyLists.flatMap(keys => JSON.parse(keys) as string[]),
    keys =>
      sql`UPDATE media SET purpose = 'discarded' WHERE id IN ${keys} AND purpose = 'reported'`,
  );
  await tx.execute(sql`DELETE FROM reported_copies WHERE ${where}`);
}
