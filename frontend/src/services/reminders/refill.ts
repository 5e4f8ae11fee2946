import { localDateOf } from '@wlc/domain';
import { useHydration } from '../../store/hydration.ts';
import { useOutbox } from '../../store/outbox.ts';
import { drunkOn } from '../hydration/waterLogs.ts';
import { serverNow } from '../serverClock.ts';
import { exclusively } from '../../device/locks';
import { scheduler } from './scheduler';

function isGoalReached(): boolean {
  const { settings, logs } = useHydration.getState();
  return drunkOn(localDateOf(serverNow()), logs, useOutbox.getState().items) >= settings.goalMl;
}

/** Makes the scheduled reminders match the settings, the permission and today's total. */
export function refillReminders(): Promise<void> {
  return exclusively('reminders', async () => {
    const permission = await scheduler.permission();
    useHydration.setState({ permission });
    const { settings } = useHydration.getState();
    await scheduler.schedule({
      ...settings,
      enabled: settings.enabled && permission === 'granted',
    });
    if (isGoalReached()) {
      await scheduler.cancelToday();
    }
  });
}

/** Refills when the settings change, and when the goal is reached or raised out of reach. */
export function watchHydration(): void {
  let planned = { settings: useHydration.getState().settings, reached: false };
  function refillIfChanged(): void {
    const current = { settings: useHydration.getState().settings, reached: isGoalReached() };
    if (current.settings !== planned.settings || current.reached !== planned.reached) {
      planned = current;
      void refillReminders();
    }
  }
  useHydration.subscribe(refillIfChanged);
  useOutbox.subscribe((now, before) => now.items !== before.items && refillIfChanged());
}

export async function requestReminderPermission(): Promise<void> {
  await scheduler.requestPermission();
  await refillReminders();
}
