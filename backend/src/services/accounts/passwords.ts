import { createHash, createHmac } from 'node:crypto';
import { fieldRefusal } from '@wlc/domain';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import type { Context } from '../../context/context.ts';
import { isCommonPassword } from './commonPasswords.ts';

// bcrypt shares Node's four worker threads with files and photos, and must not take them all.
const twoAtATime = pLimit(2);

/** bcrypt reads only 72 bytes, so it is given a digest of the whole password. */
function digestOf(password: string): string {
  return createHmac('sha256', 'wlc password').update(password).digest('base64');
}

/** For a password being chosen. One already in use must go on working, however common. */
export function refuseCommonPassword(password: string): void {
  if (isCommonPassword(password)) {
    throw fieldRefusal(
      'invalid',
      'password',
      'This password is too common. Try a few unrelated words.',
    );
  }
}

export function hashPassword({ passwordCost }: Context, password: string): Promise<string> {
  return twoAtATime(() => bcrypt.hash(digestOf(password), passwordCost));
}

/** Takes as long with no hash to compare, so that timing does not tell who has an account. */
export async function passwordMatches(
  context: Context,
  password: string,
  hash: string | undefined,
): Promise<boolean> {
  if (hash === undefined) {
    await hashPassword(context, password);
    return false;
  }
  return twoAtATime(() => bcrypt.compare(digestOf(password), hash));
}

/** A fast hash, for secrets that we made at random. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
