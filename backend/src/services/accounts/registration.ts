import { randomUUID } from 'node:crypto';
import { fieldRefusal, Refusal, type SignedIn } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { lockRows } from '../../database/locks.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import { USERS } from '../../models/User.ts';
import { findCredential, limitWrongPasswords } from './credentials.ts';
import { hashPassword, passwordMatches, refuseCommonPassword } from './passwords.ts';
import { readAccount } from './presenter.ts';
import { beginSignIn } from './signIns.ts';

interface EmailAndPassword {
  email: string;
  password: string;
}

export async function signUp(
  context: Context,
  { email, password, requestId }: EmailAndPassword & { requestId?: string },
): Promise<SignedIn> {
  refuseCommonPassword(password);
  const passwordHash = await hashPassword(context, password);
  return context.db.write(async tx => {
    const { model, transaction } = tx;
    if (await findCredential(tx, { email })) {
      throw fieldRefusal('email_taken', 'email');
    }
    const [id, authId] = [randomUUID(), randomUUID()];
    await model(USERS).create(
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
    await model(CREDENTIALS).create(
      {
        authId,
        email,
        passwordHash,
        passwordRequestId: requestId ?? null,
        resetCodeHash: null,
        resetCodeExpiresAt: null,
      },
      { transaction },
    );
    return { ...(await beginSignIn(context, tx, id)), user: await readAccount(tx, id) };
  });
}

export async function signIn(
  context: Context,
  { email, password }: EmailAndPassword,
  address: string,
): Promise<SignedIn> {
  const credential = await findCredential(context.db, { email });
  const target = { email, passwordHash: credential?.passwordHash, address };
  return limitWrongPasswords(context, target, 'invalid_credentials', async () => {
    if (!(await passwordMatches(context, password, credential?.passwordHash)) || !credential) {
      throw new Refusal('invalid_credentials');
    }
    const { userId, passwordHash } = credential;
    return context.db.write(async tx => {
      // The password may have been changed, or the account deleted, while bcrypt worked.
      await lockRows(tx, USERS, [userId]);
      if ((await findCredential(tx, { email }))?.passwordHash !== passwordHash) {
        throw new Refusal('invalid_credentials');
      }
      return { ...(await beginSignIn(context, tx, userId)), user: await readAccount(tx, userId) };
    });
  });
}
