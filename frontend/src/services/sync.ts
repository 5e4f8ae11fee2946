import { wipeDeletedUsers } from './account/deletedUsers.ts';
import { queryClient } from './cache/queryClient.ts';
import { sendSettings } from './hydration.ts';
import { sendNow } from './outbox/sender.ts';
import { refillReminders } from './reminders/refill.ts';

/** Sends what waits and fetches what is on screen: at sign-in, on foreground and on reconnect. */
export function syncWithServer(): void {
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
  void sendNow();
  void sendSettings();
  void wipeDeletedUsers();
  void refillReminders();
}
