import { mediaUrl, Refusal, type Person, type Role } from '@wlc/domain';
import type { Reader, Writer } from '../../database/database.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { USERS, type UserRow } from '../../models/User.ts';

/** What a list joins from `users u` to show someone. */
export const PERSON = USERS.as('u').pick('displayName', 'avatarKey', 'role');
type PersonColumns = Omit<RowOf<typeof PERSON>, 'role'> & { role: Role | null };

export function presentName({ displayName, avatarKey, role }: PersonColumns): Omit<Person, 'id'> {
  return {
    displayName,
    avatarUrl: avatarKey && mediaUrl(avatarKey),
    isModerator: role === 'moderator',
  };
}

export function presentPerson(id: string, columns: PersonColumns): Person {
  return { id, ...presentName(columns) };
}

/** Null for nobody, and for an account that has been deleted. */
export async function findPerson(db: Reader, id: string | null): Promise<Person | null> {
  const row = await db.first(
    PERSON,
    sql`FROM users u WHERE u.id = ${id} AND u.deletionRequestedAt IS NULL`,
  );
  return row && id !== null ? presentPerson(id, row) : null;
}

/** A write that adds something of a user's takes this lock, so none lands after their deletion. */
export async function lockUser(tx: Writer, id: string): Promise<UserRow> {
  const [user] = await tx.lock(USERS, sql`FROM users WHERE id = ${id}`);
  if (!user || user.deletionRequestedAt !== null) {
    throw new Refusal('unauthorized');
  }
  return user;
}
