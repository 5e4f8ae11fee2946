import { fieldRefusal, Refusal, withoutFiller } from '@wlc/domain';
import { Op } from 'sequelize';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import { USERS } from '../../models/User.ts';
import { randomCode } from '../../random/randomCode.ts';
import type { Caller } from '../../requests/caller.ts';
import { lockUser } from '../lookups/users.ts';
import { findCredential, limitWrongPasswords, type OwnedCredential } from './credentials.ts';
import { hashPassword, hashToken, passwordMatches, refuseCommonPassword } from './passwords.ts';
import { endSignIns } from './signIns.ts';

const RESET_CODE_MS = 24 * 60 * 60_000;

interface NewPassword {
  password: string;
  requestId?: string;
}

/** Refuses, beside `field`, unless this is the caller's password. */
export async function confirmPassword(
  context: Context,
  caller: Caller,
  { password, field, address }: { password: string; field: string; address: string },
): Promise<OwnedCredential> {
  const credential = await findCredential(context.db, { userId: caller.id });
  if (!credential) {
    throw new Refusal('unauthorized');
  }
  await limitWrongPasswords(context, { ...credential, address }, 'wrong_password', async () => {
    if (!(await passwordMatches(context, password, credential.passwordHash))) {
      throw fieldRefusal('wrong_password', field);
    }
  });
  return credential;
}

async function storePassword(
  tx: Writer,
  authId: string,
  passwordHash: string,
  passwordRequestId: string | null = null,
): Promise<void> {
  await tx
    .model(CREDENTIALS)
    .update(
      { passwordHash, passwordRequestId, resetCodeHash: null, resetCodeExpiresAt: null },
      { where: { authId }, transaction: tx.transaction },
    );
}

export async function changePassword(
  context: Context,
  caller: Caller,
  { currentPassword, password, requestId }: NewPassword & { currentPassword: string },
  address: string,
): Promise<void> {
  refuseCommonPassword(password);
  const { authId } = await confirmPassword(context, caller, {
    password: currentPassword,
    field: 'currentPassword',
    address,
  });
  const passwordHash = await hashPassword(context, password);
  await context.db.write(async tx => {
    await lockUser(tx, caller.id);
    await storePassword(tx, authId, passwordHash, requestId);
    await endSignIns(context, tx, { userId: caller.id, id: { [Op.ne]: caller.signInId } });
  });
}

/** Replaces any earlier code. Null when no account has that e-mail. */
export async function issueResetCode({ db, now }: Context, email: string): Promise<string | null> {
  const code = [randomCode(4), randomCode(4), randomCode(4)].join('-');
  const [matched] = await db.write(({ model, transaction }) =>
    model(CREDENTIALS).update(
      { resetCodeHash: hashToken(withoutFiller(code)), resetCodeExpiresAt: now() + RESET_CODE_MS },
      { where: { email }, transaction },
    ),
  );
  return matched === 0 ? null : code;
}

export async function resetPassword(
  context: Context,
  { email, code, password, requestId }: NewPassword & { email: string; code: string },
  address: string,
): Promise<void> {
  refuseCommonPassword(password);
  const [codeHash, now] = [hashToken(withoutFiller(code)), context.now()];
  // Counted apart from wrong passwords, which whoever forgot theirs has just used up.
  const limit = {
    rate: 'wrongResetCodes',
    who: `${address} ${email}`,
    address,
    failure: 'invalid_credentials',
  } as const;

  return context.limits.limitFailures(limit, async () => {
    const passwordHash = await hashPassword(context, password);
    await context.db.write(async tx => {
      const owner = await findCredential(tx, { email });
      await lockRows(tx, USERS, owner ? [owner.userId] : []);
      // The code is read under the lock, so that two requests cannot both use it.
      const credential = await findCredential(tx, { email });
      if (credential?.resetCodeHash !== codeHash || (credential.resetCodeExpiresAt ?? 0) <= now) {
        throw fieldRefusal('invalid_credentials', 'code', 'That code is wrong, used or expired.');
      }
      await storePassword(tx, credential.authId, passwordHash, requestId);
      await endSignIns(context, tx, { userId: credential.userId });
    });
  });
}
