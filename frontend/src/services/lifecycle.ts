import { create } from 'zustand';
import { currentSignIn, restoreSignIn, saveSignIn, useAuth } from '../store/auth.ts';
import { NO_HYDRATION, useHydration } from '../store/hydration.ts';
import { NO_OUTBOX, useOutbox } from '../store/outbox.ts';
import { closeSheet } from '../store/overlays.ts';
import { call } from './api/call.ts';
import { cacheFolder, cacheSaved, persistCache, restoreCache } from './cache/persistence.ts';
import { queryClient } from './cache/queryClient.ts';
import { watchConnection } from './connection.ts';
import { loadHydration, sendSettings, waterLogsKey } from './hydration.ts';
import { sendNow, sendQueued } from './outbox/sender.ts';
import { dropStrayPhotos, loadOutbox } from './outbox/outboxStorage.ts';
import { clearImageCache } from './photos/imageCache';
import { refillReminders, watchHydration } from './reminders/refill.ts';
import { restoreClock } from './serverClock.ts';
import { removeUnder, storedUserIds, userKey } from './storage/disk.ts';
import { exclusively, onChangeInOtherTab } from './storage/tabs';

const SIGN_OUT_WAIT_MS = 5000;

interface Lifecycle {
  /** Whose stored data is loaded: null for nobody's, undefined while the app starts. */
  openFor: string | null | undefined;
  /** Set when this device's storage cannot be read. */
  fault: unknown;
}

export const useLifecycle = create<Lifecycle>(() => ({ openFor: undefined, fault: undefined }));

let stopPersisting: (() => void) | undefined;

async function wipeUser(userId: string): Promise<void> {
  await removeUnder(userKey(userId));
  await dropStrayPhotos();
}

/** For a deletion whose reply was lost, or that was made on another device. */
async function wipeDeletedUsers(): Promise<void> {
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
    // It is asked again on reconnect.
  }
}

function catchUp(): void {
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
  void sendNow();
  void sendSettings();
  void wipeDeletedUsers();
  void refillReminders();
}

/** Their outbox, drafts and settings stay for their return. */
async function closeUser(): Promise<void> {
  stopPersisting?.();
  closeSheet();
  queryClient.clear();
  useOutbox.setState(NO_OUTBOX);
  useHydration.setState(NO_HYDRATION);
  await cacheSaved();
  // Everyone's, because the app may have been killed halfway through an earlier sign-out.
  const cached = (await storedUserIds()).flatMap(id => [cacheFolder(id), waterLogsKey(id)]);
  await Promise.all([removeUnder(...cached), clearImageCache()]);
  void wipeDeletedUsers();
  void refillReminders();
}

async function openUser(userId: string): Promise<void> {
  await Promise.all([
    restoreCache(userId).catch(() => removeUnder(cacheFolder(userId))),
    loadOutbox(userId),
    loadHydration(userId),
  ]);
  stopPersisting = persistCache(userId);
  catchUp();
}

/** Loads the stored data of whoever is signed in, after putting away anyone else's. */
function followSignIn(): Promise<void> {
  return exclusively('user', async () => {
    const { openFor } = useLifecycle.getState();
    const userId = currentSignIn()?.user.id ?? null;
    if (userId !== openFor) {
      await ((openFor || userId === null) && closeUser());
      await (userId && openUser(userId));
      useLifecycle.setState({ openFor: userId, fault: undefined });
    }
  }).catch((fault: unknown) => useLifecycle.setState({ fault }));
}

/** Also the way to try again after a `fault`. */
export async function restoreApp(): Promise<void> {
  await Promise.all([restoreClock(), restoreSignIn()]).then(followSignIn, (fault: unknown) =>
    useLifecycle.setState({ fault }),
  );
}

export async function startApp(): Promise<void> {
  watchHydration();
  await restoreApp();
  useAuth.subscribe(() => void followSignIn());
  onChangeInOtherTab('signIn', () => void restoreSignIn());
  onChangeInOtherTab('outbox', () => {
    const { userId } = useOutbox.getState();
    if (userId !== null) {
      void loadOutbox(userId).then(sendQueued);
    }
  });
  watchConnection(catchUp);
  await dropStrayPhotos();
}

/** Works offline too; the server then forgets the unused sign-in by itself. */
export async function signOut(): Promise<void> {
  await call('signOut', {}, { timeout: SIGN_OUT_WAIT_MS }).catch(() => undefined);
  await saveSignIn(null);
}

export async function deleteAccount(password: string): Promise<void> {
  const userId = currentSignIn()?.user.id ?? '';
  await call('deleteAccount', { body: { password } });
  await saveSignIn(null);
  await followSignIn();
  await wipeUser(userId);
}
