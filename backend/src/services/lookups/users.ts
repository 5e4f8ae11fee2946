import { mediaUrl, Refusal, type Person } from '@wlc/domain';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { UserRow } from '../../models/User.ts';

/** What a list joins from `users` to show someone. */
export type PersonColumns = Pick<UserRow, 'displayName' | 'avatarKey'>;

export function presentName({ displayName, avatarKey }: PersonColumns): Omit<Person, 'id'> {
  return { displayName, avatarUrl: avatarKey && mediaUrl(avatarKey) };
}

export function presentPerson(id: string, columns: PersonColumns): Person {
  return { id, ...presentName(columns) };
}

/** Every write for a user takes this, so that none lands after the account is deleted. */
export async function lockUser(tx: Writer, id: string): Promise<UserRow> {
  const user = await tx.lock<UserRow>(sql`SELECT * FROM users WHERE id = ${id}`);
  if (!user || user.deletionRequestedAt !== null) {
    throw new Refusal('unauthorized');
  }
  return user;
}
