import { Refusal } from '@wlc/domain';
import { z } from 'zod';
import { currentSignIn } from '../store/auth.ts';
import { call } from './api/call.ts';
import { disk, storedFormat, userKey } from './storage/disk.ts';
import { exclusively } from './storage/tabs';

// A deletion cannot be replayed, because it ends the sign-in. So the request is noted on disk, and
// a sign-in that ends while the note stands is taken to have been ended by it.
const LOCK = 'account deletion';
const noteFormat = storedFormat(1, z.literal(true));

function noteKey(userId = currentSignIn()?.user.id ?? ''): string {
  return userKey(userId, 'deletionAsked');
}

export async function wasDeletionAsked(userId?: string): Promise<boolean> {
  return (await noteFormat.read(noteKey(userId))) === true;
}

export function forgetAskedDeletion(): Promise<void> {
  return disk.removeItem(noteKey());
}

/** Resolves to the id of the deleted account. */
export function askForDeletion(password: string): Promise<string> {
  return exclusively(LOCK, async () => {
    // No note is left offline, or by a sign-in that had ended already.
    const { id } = await call('getAccount');
    // A full device must not keep anyone from deleting their account.
    await noteFormat.write(noteKey(id), true).catch(() => undefined);
    try {
      await call('deleteAccount', { body: { password } }, { userId: id });
    } catch (error) {
      if (error instanceof Refusal && error.status < 500) {
        await forgetAskedDeletion();
      }
      throw error;
    }
    return id;
  });
}

/** Finds out what came of an unanswered request: the note goes, or the sign-in does. */
export function settleAskedDeletion(): Promise<void> {
  return exclusively(LOCK, async () => {
    if (await wasDeletionAsked()) {
      await call('getAccount');
      await forgetAskedDeletion();
    }
  }).catch(() => undefined);
}
