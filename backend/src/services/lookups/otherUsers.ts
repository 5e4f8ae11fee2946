import { Refusal } from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { USERS, type UserRow } from '../../models/User.ts';

/** Someone whom a request names. A deleted account does not exist. */
export async function findUser(db: Reader, id: string): Promise<UserRow> {
  const user = await db.first(
    USERS,
    sql`FROM users WHERE id = ${id} AND deletionRequestedAt IS NULL`,
  );
  if (!user) {
    throw new Refusal('not_found');
  }
  return user;
}
