import { randomUUID } from 'node:crypto';
import { fieldRefusal, Refusal, type SignedIn } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import type { SuspensionRow } from '../../models/Suspension.ts';
import { USERS } from '../../models/User.ts';
import { findSuspension, isSuspended } from '../lookups/suspensions.ts';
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

/** Runs `proceed` under the user's lock if the password is right, and counts it if it is wrong. */
async function withRightPassword<Result>(
  context: Context,
  { email, password }: EmailAndPassword,
  address: string,
  proceed: (tx: Writer, userId: string) => Promise<Result>,
): Promise<Result> {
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
      return proceed(tx, userId);
    });
  });
}

/** `fields.userId` lets the app wipe this user's data if they go on to delete the account. */
function suspendedRefusal({ settings }: Context, { userId, reason }: SuspensionRow): Refusal {
  const contact =
    settings.supportContact === null ? '' : `\nTo appeal, contact ${settings.supportContact}`;
  return new Refusal('suspended', `This account is suspended.\nReason: ${reason}${contact}`, {
    userId,
  });
}

export function signIn(
  context: Context,
  input: EmailAndPassword,
  address: string,
): Promise<SignedIn> {
  return withRightPassword(context, input, address, async (tx, userId) => {
    const suspension = await findSuspension(tx, userId);
    if (suspension) {
      throw suspendedRefusal(context, suspension);
    }
    return { ...(await beginSignIn(context, tx, userId)), user: await readAccount(tx, userId) };
  });
}

/** The id of the suspended user whose e-mail and password these are. */
export function confirmSuspendedUser(
  context: Context,
  input: EmailAndPassword,
  address: string,
): Promise<string> {
  return withRightPassword(context, input, address, async (tx, userId) => {
    if (!(await isSuspended(tx, userId))) {
      throw new Refusal('forbidden', 'This account is not suspended. Sign in to delete it.');
    }
    return userId;
  });
}
