import { fieldRefusal, type Account } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import type { Caller } from '../../requests/caller.ts';
import { lockUser } from '../lookups/users.ts';
import { findCredential } from './credentials.ts';
import { confirmPassword } from './passwordChanges.ts';
import { readAccount } from './presenter.ts';

export async function changeEmail(
  context: Context,
  caller: Caller,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<Account> {
  const { authId, passwordHash } = await confirmPassword(context, caller, {
    password,
    field: 'password',
    address,
  });
  return context.db.write(async tx => {
    await lockUser(tx, caller.id);
    // The password may have been changed while bcrypt worked, to shut this very caller out.
    const current = await findCredential(tx, { userId: caller.id });
    if (current?.passwordHash !== passwordHash) {
      throw fieldRefusal('wrong_password', 'password');
    }
    if (current.email !== email) {
      if (await findCredential(tx, { email })) {
        throw fieldRefusal('email_taken', 'email');
      }
      // A reset code went to the old address, which may be a stranger's.
      await tx
        .model(CREDENTIALS)
        .update(
          { email, resetCodeHash: null, resetCodeExpiresAt: null },
          { where: { authId }, transaction: tx.transaction },
        );
    }
    return readAccount(tx, caller.id);
  });
}
