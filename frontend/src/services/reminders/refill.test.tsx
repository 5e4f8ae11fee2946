import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { DEFAULT_HYDRATION_SETTINGS, localDateOf } from '@wlc/domain';
import { Linking } from 'react-native';
import { ReminderSwitch } from '../../components/profile/ReminderSwitch.tsx';
import { useHydration } from '../../store/hydration.ts';
import { answerWith } from '../../testing/fakeServer.ts';
import { loadHydration } from '../hydration/loadHydration.ts';
import { saveSettings } from '../hydration/settings.ts';
import { enqueue } from '../outbox/sender.ts';
import { loadOutbox } from '../outbox/outboxStorage.ts';
import { disk } from '../../storage/disk.ts';
import { exclusively } from '../../device/locks.ts';
import { refillReminders, watchHydration } from './refill.ts';

const NOW = new Date(2027, 0, 10, 13).getTime();
const ON = { ...DEFAULT_HYDRATION_SETTINGS, enabled: true };
const mocked = jest.mocked(notifee);
const triggers = new Map<string, { at: Date; body?: string }>();

/** The hours of one day's reminders, once every refill under way is done. */
async function hoursOn(day: number) {
  await exclusively('reminders', async () => {});
  return [...triggers.values()]
    .filter(({ at }) => at.getDate() === day)
    .map(({ at }) => at.getHours())
    .sort((a, b) => a - b);
}

const permit = (authorizationStatus: AuthorizationStatus) =>
  mocked.getNotificationSettings.mockResolvedValue({ authorizationStatus } as never);

async function start() {
  await Promise.all([loadOutbox('ana'), loadHydration('ana')]);
  await refillReminders();
}

beforeAll(watchHydration);

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  answerWith(() => undefined);
  permit(AuthorizationStatus.AUTHORIZED);
  mocked.getTriggerNotificationIds.mockImplementation(async () => [...triggers.keys()]);
  mocked.cancelTriggerNotification.mockImplementation(async id => void triggers.delete(id));
  mocked.createTriggerNotification.mockImplementation(async ({ id, body }, trigger) => {
    triggers.set(id!, { at: new Date((trigger as { timestamp: number }).timestamp), body });
    return id!;
  });
  await disk.clear();
  await start();
  await saveSettings(ON);
});

test('acceptance 10: eight cups end today’s reminders, also after a restart, until the goal is raised', async () => {
  const cup = () =>
    enqueue({
      kind: 'water',
      amountMl: 250,
      loggedAt: new Date(NOW).toISOString(),
      dayDate: localDateOf(NOW),
    });
  for (let cups = 0; cups < 7; cups += 1) {
    await cup();
  }
  expect(await hoursOn(10)).toEqual([14, 16, 18, 20, 22]);
  await cup();
  expect([await hoursOn(10), await hoursOn(11)]).toEqual([[], [8, 10, 12, 14, 16, 18, 20, 22]]);
  await start();
  expect([await hoursOn(10), triggers.size]).toEqual([[], 48]);
  await saveSettings({ ...ON, goalMl: 2500 });
  expect([(await hoursOn(10))[0], triggers.size]).toEqual([14, 48]);
});

test('only the last of the 48 asks to open the app, and each is an inexact alarm that opens it', async () => {
  await hoursOn(10);
  const inOrder = [...triggers.values()].sort((a, b) => +a.at - +b.at);
  expect(inOrder.map(({ body }) => body!.startsWith('Open the app'))).toEqual([
    ...Array(47).fill(false),
    true,
  ]);
  expect(mocked.createTriggerNotification.mock.lastCall).toMatchObject([
    { android: { pressAction: { id: 'default' } } },
    { alarmManager: { type: 1 } },
  ]);
});

test('denied permission shows reminders as off, with a way to the settings', async () => {
  permit(AuthorizationStatus.DENIED);
  await refillReminders();
  render(<ReminderSwitch />);
  expect([useHydration.getState().settings.enabled, triggers.size]).toEqual([true, 0]);
  expect(screen.getByRole('switch')).not.toBeChecked();
  await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
});
