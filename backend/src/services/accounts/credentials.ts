import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import { USERS } from '../../models/User.ts';
import { hashToken } from './passwords.ts';

const OWNED_CREDENTIAL = CREDENTIALS.as('c').and(USERS.as('u').pickAs('id', 'userId'));
export type OwnedCredential = RowOf<typeof OWNED_CREDENTIAL>;

export function findCredential(
  db: Reader,
  by: { email: string } | { userId: string },
): Promise<OwnedCredential | undefined> {
  return db.first(
    OWNED_CREDENTIAL,
    sql`FROM credentials c JOIN users u ON u.authId = c.authId
      WHERE ${'email' in by ? sql`c.email = ${by.email}` : sql`u.id = ${by.userId}`}`,
  );
}

/**
 * Runs a check of a password under the limits on wrong ones. They count against the stored hash,
 * so a new password starts afresh on every node and from every address, with nothing to clear.
 */
export function limitWrongPasswords<Result>(
  { limits }: Context,
  { email, passwordHash, address }: { email: string; passwordHash?: string; address: string },
  failure: 'invalid_credentials' | 'wrong_password',
  attempt: () => Promise<Result>,
): Promise<Result> {
  const who = `${address} ${hashToken(passwordHash ?? email)}`;
  return limits.limitFailures({ rate: 'wrongPasswords', who, address, failure }, attempt);
}
