import { onChangeInOtherTab } from '../device/otherTabs';
import { restoreSignIn, useAuth } from '../store/auth.ts';
import { useOutbox } from '../store/outbox.ts';
import { useUserData } from '../store/userData.ts';
import { evictWhatIsRefused } from './cache/eviction.ts';
import { watchConnection } from './connection.ts';
import { dropStrayPhotos, loadOutbox } from './outbox/outboxStorage.ts';
import { sendQueued } from './outbox/sender.ts';
import { watchHydration } from './reminders/refill.ts';
import { restoreClock } from './serverClock.ts';
import { syncWithServer } from './sync.ts';
import { switchUserData } from './userData.ts';

/** Reads the device's storage. Calling it again is the way to retry after a fault. */
export async function restoreApp(): Promise<void> {
  await Promise.all([restoreClock(), restoreSignIn()]).then(switchUserData, (fault: unknown) =>
    useUserData.setState({ fault }),
  );
}

export async function startApp(): Promise<void> {
  watchHydration();
  evictWhatIsRefused();
  await restoreApp();
  useAuth.subscribe(() => void switchUserData());
  onChangeInOtherTab('signIn', () => void restoreSignIn());
  onChangeInOtherTab('outbox', () => {
    const { userId } = useOutbox.getState();
    if (userId !== null) {
      void loadOutbox(userId).then(sendQueued);
    }
  });
  watchConnection(syncWithServer);
  await dropStrayPhotos();
}
