import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { sql } from '../../database/sql.ts';
import { CLEARED_NAMES } from '../../models/ClearedName.ts';
import { USERS, type UserRow } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { indexName } from '../lookups/nameKeys.ts';
import { findUser } from '../lookups/otherUsers.ts';
import { dropPhotos } from '../media/attachments.ts';
import { requireModerator } from '../permissions/permissions.ts';

/** The app asks someone without a name for one. */
export async function eraseName(tx: Writer, { id, displayName }: UserRow): Promise<void> {
  if (displayName !== null) {
    await tx.execute(sql`UPDATE users SET displayName = NULL WHERE id = ${id}`);
    await tx.insert(CLEARED_NAMES, { userId: id });
    await indexName(tx, id, null);
  }
}

export async function eraseAvatar(tx: Writer, { id, avatarKey }: UserRow): Promise<void> {
  await tx.execute(sql`UPDATE users SET avatarKey = NULL WHERE id = ${id}`);
  await dropPhotos(tx, [avatarKey]);
}

export function clearFromProfile(
  { db }: Context,
  caller: Caller,
  userId: string,
  part: 'name' | 'avatar',
): Promise<void> {
  requireModerator(caller);
  return db.write(async tx => {
    await lockRows(tx, USERS, [userId]);
    await (part === 'name' ? eraseName : eraseAvatar)(tx, await findUser(tx, userId));
  });
}
