import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { SUSPENSIONS, type SuspensionRow } from '../../models/Suspension.ts';

export function findSuspension(db: Reader, userId: string): Promise<SuspensionRow | undefined> {
  return db.first(SUSPENSIONS, sql`FROM suspensions WHERE userId = ${userId}`);
}

export async function isSuspended(db: Reader, userId: string): Promise<boolean> {
  return (await findSuspension(db, userId)) !== undefined;
}
