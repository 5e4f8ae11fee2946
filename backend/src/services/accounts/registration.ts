import { randomUUID } from 'node:crypto';
import { fieldRefusal, Refusal, type SignedIn } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { CredentialRow } from '../../models/Credential.ts';
import { hashPassword, passwordMatches } from './passwords.ts';
import { readAccount } from './presenter.ts';
import { beginSignIn } from './signIns.ts';

interface EmailAndPassword {
  email: string;
  password: string;
}

export type OwnedCredential = CredentialRow & { userId: string };

export const CREDENTIALS = sql`
  SELECT c.*, u.id AS userId FROM credentials c JOIN users u ON u.authId = c.authId`;

export function findCredential(db: Reader, email: string): Promise<OwnedCredential | undefined> {
  return db.first(sql`${CREDENTIALS} WHERE c.email = ${email}`);
}

/** Runs a check of a password or reset code under the limits on wrong ones. */
export function limitWrongPasswords<Result>(
  { limits }: Context,
  { email, address }: { email: string; address: string },
  failure: 'invalid_credentials' | 'wrong_password',
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limits.limitFailures(
    { rate: 'wrongPasswords', who: `${address} ${email}`, address, failure },
    attempt,
  );
}

export async function signUp(
  context: Context,
  { email, password }: EmailAndPassword,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(context, password);
  return context.db.write(async tx => {
    const { models, transaction } = tx;
    if (await findCredential(tx, email)) {
      throw fieldRefusal('email_taken', 'email');
    }
    const [id, authId] = [randomUUID(), randomUUID()];
    await models.User.create(
      {
        id,
        authId,
        displayName: null,
        avatarKey: null,
        goal: null,
        role: 'member',
        points: 0,
        createdAt: context.now(),
        deletionRequestedAt: null,
        erasedAt: null,
      },
      { transaction },
    );
    await models.Credential.create(
      { authId, email, passwordHash, resetCodeHash: null, resetCodeExpiresAt: null },
      { transaction },
    );
    return { ...(await beginSignIn(context, tx, id)), user: await readAccount(tx, id) };
  });
}

export function signIn(
  context: Context,
  { email, password }: EmailAndPassword,
  address: string,
): Promise<SignedIn> {
  return limitWrongPasswords(context, { email, address }, 'invalid_credentials', async () => {
    const credential = await findCredential(context.db, email);
    if (!(await passwordMatches(context, password, credential?.passwordHash)) || !credential) {
      throw new Refusal('invalid_credentials');
    }
    const { userId, passwordHash } = credential;
    return context.db.write(async tx => {
      // The password may have been changed, or the account deleted, while bcrypt worked.
      await tx.lock(sql`SELECT id FROM users WHERE id = ${userId}`);
      if ((await findCredential(tx, email))?.passwordHash !== passwordHash) {
        throw new Refusal('invalid_credentials');
      }
      return { ...(await beginSignIn(context, tx, userId)), user: await readAccount(tx, userId) };
    });
  });
}
