import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { DEFAULT_HYDRATION_SETTINGS, upcomingReminders } from '@wlc/domain';
import type { ReminderPermission } from '../../store/hydration.ts';
import type { ReminderScheduler } from './types.ts';

const CHANNEL = { id: 'hydration', name: 'Water reminders' };
const TITLE = 'Time for some water';
// Notifee throws on a time that has passed by the moment it gets there.
const LEAD_MS = 10_000;

let settings = DEFAULT_HYDRATION_SETTINGS;

// One-shot triggers, because an iOS daily repeat cannot skip today.
async function plan(skipToday: boolean): Promise<void> {
  const times = settings.enabled
    ? upcomingReminders(settings, Date.now() + LEAD_MS, skipToday)
    : [];
  const wanted = times.map((timestamp, index) => {
    const isLast = index === times.length - 1;
    return {
      timestamp,
      id: `water ${new Date(timestamp).toISOString()}${isLast ? ' last' : ''}`,
      body: isLast
        ? 'Open the app to keep your reminders coming.'
        : 'A cup now keeps you on track.',
    };
  });
  const existing = await notifee.getTriggerNotificationIds();
  for (const id of existing.filter(id => !wanted.some(reminder => reminder.id === id))) {
    await notifee.cancelTriggerNotification(id);
  }
  const channelId = await notifee.createChannel(CHANNEL);
  // All of them again, not only new ones: Android drops the alarms of an app that is force-stopped.
  for (const { id, body, timestamp } of wanted) {
    await notifee.createTriggerNotification(
      {
        id,
        title: TITLE,
        body,
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      },
      // Exact alarms are silently dropped without a special permission.
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

function permissionOf({ authorizationStatus }: NotificationSettings): ReminderPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undecided';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export const scheduler: ReminderScheduler = {
  schedule(chosen) {
    settings = chosen;
    return plan(false);
  },
  cancelToday: () => plan(true),
  permission: async () => permissionOf(await notifee.getNotificationSettings()),
  requestPermission: async () => permissionOf(await notifee.requestPermission()),
};
