import { exclusively } from '../device/locks';
import { removeUnder, storedUserIds } from '../storage/disk.ts';
import { currentSignIn } from '../store/auth.ts';
import { NO_HYDRATION, useHydration } from '../store/hydration.ts';
import { NO_OUTBOX, useOutbox } from '../store/outbox.ts';
import { closeSheet } from '../store/overlays.ts';
import { useUserData } from '../store/userData.ts';
import { wipeDeletedUsers } from './account/deletedUsers.ts';
import { forgetUnansweredTries } from './api/call.ts';
import { cacheFolder, cacheSaved, persistCache, restoreCache } from './cache/persistence.ts';
import { queryClient } from './cache/queryClient.ts';
import { forgetDecisions, restoreDecisions } from './heldDecisions.ts';
import { loadHydration } from './hydration/loadHydration.ts';
import { waterLogsKey } from './hydration/waterLogs.ts';
import { loadOutbox } from './outbox/outboxStorage.ts';
import { clearImageCache } from './photos/imageCache';
import { refillReminders } from './reminders/refill.ts';
import { syncWithServer } from './sync.ts';

let stopPersisting: (() => void) | undefined;

/** A signed-out user's outbox, drafts and settings stay on disk for their return. */
async function unloadUserData(): Promise<void> {
  stopPersisting?.();
  closeSheet();
  queryClient.clear();
  forgetDecisions();
  useOutbox.setState(NO_OUTBOX);
  useHydration.setState(NO_HYDRATION);
  await cacheSaved();
  // Every user's cache goes, because the app may have been killed halfway through an earlier sign-out.
  const cached = (await storedUserIds()).flatMap(id => [cacheFolder(id), waterLogsKey(id)]);
  await Promise.all([removeUnder(...cached), clearImageCache()]);
  void wipeDeletedUsers();
  void refillReminders();
}

async function loadUserData(userId: string): Promise<void> {
  await Promise.all([
    restoreCache(userId).catch(() => removeUnder(cacheFolder(userId))),
    loadOutbox(userId),
    loadHydration(userId),
    restoreDecisions(userId),
  ]);
  stopPersisting = persistCache(userId);
  syncWithServer();
}

/** Loads the stored data of whoever is signed in, after putting away anyone else's. */
export function switchUserData(): Promise<void> {
  return exclusively('user', async () => {
    const { loadedFor } = useUserData.getState();
    const userId = currentSignIn()?.user.id ?? null;
    if (userId !== loadedFor) {
      forgetUnansweredTries();
      await ((loadedFor || userId === null) && unloadUserData());
      await (userId && loadUserData(userId));
      useUserData.setState({ loadedFor: userId, fault: undefined });
    }
  }).catch((fault: unknown) => useUserData.setState({ fault }));
}
