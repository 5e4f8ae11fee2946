import { wipeDeletedUsers } from './account/deletedUsers.ts';
import { cachedHome, refreshHome } from './cache/home.ts';
import { queryClient } from './cache/queryClient.ts';
import { sendDueDecisions } from './heldDecisions.ts';
import { sendSettings } from './hydration/settings.ts';
import { sendNow } from './outbox/sender.ts';
import { refillReminders } from './reminders/refill.ts';

// Home's copy is what works offline, so it is kept this fresh also while another screen is open.
const OLDEST_HOME_MS = 10 * 60_000;

/** Sends what waits and fetches what is on screen: at sign-in, on foreground and on reconnect. */
export function syncWithServer(): void {
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
  if (Date.now() - cachedHome().updatedAt > OLDEST_HOME_MS) {
    void refreshHome();
  }
  void sendNow();
  void sendDueDecisions();
  void sendSettings();
  void wipeDeletedUsers();
  void refillReminders();
}
