import { removeUnder, storedUserIds, userKey } from '../../storage/disk.ts';
import { currentSignIn } from '../../store/auth.ts';
import { call } from '../api/call.ts';
import { dropStrayPhotos } from '../outbox/outboxStorage.ts';

/** Erases all that this device holds for an account, its outbox included. */
export async function wipeUser(userId: string): Promise<void> {
  await removeUnder(userKey(userId));
  await dropStrayPhotos();
}

/** Wipes accounts whose deletion lost its reply, or was made on another device. */
export async function wipeDeletedUsers(): Promise<void> {
  try {
    for (const id of await storedUserIds()) {
      if (
        id !== currentSignIn()?.user.id &&
        (await call('getDeletion', { params: { id } })).deleted
      ) {
        await wipeUser(id);
      }
    }
  } catch {
    // The server is asked again on reconnect.
  }
}
