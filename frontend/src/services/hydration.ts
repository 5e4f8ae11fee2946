import {
  hydrationSettingsSchema,
  localDateOf,
  shiftDate,
  waterLogSchema,
  type HydrationSettings,
  type WaterLog,
} from '@wlc/domain';
import { z } from 'zod';
import { NO_HYDRATION, useHydration } from '../store/hydration.ts';
import { call } from './api/call.ts';
import { DeviceFault } from './failures.ts';
import { isKind, type OutboxItem } from './outbox/items.ts';
import { serverNow } from './serverClock.ts';
import { userKey } from '../storage/disk.ts';
import { MIGRATIONS } from '../storage/migrations.ts';
import { storedFormat } from '../storage/storedFormat.ts';

export const HISTORY_DAYS = 7;

const settingsFormat = storedFormat(
  MIGRATIONS.hydrationSettings,
  z.object({ settings: hydrationSettingsSchema, unsent: z.boolean() }),
);
const logsFormat = storedFormat(MIGRATIONS.waterLogs, z.array(waterLogSchema));

function settingsKey(userId: string): string {
  return userKey(userId, 'hydration');
}

export function waterLogsKey(userId: string): string {
  return userKey(userId, 'waterLogs');
}

export function firstHistoryDate(today = localDateOf(serverNow())): string {
  return shiftDate(today, 1 - HISTORY_DAYS);
}

/** A log that is both delivered and still queued counts once. */
export function drunkOn(date: string, logs: WaterLog[], outbox: OutboxItem[]): number {
  const queued = outbox
    .filter(item => isKind(item, 'water'))
    .map(({ id, content }) => ({ id, ...content }));
  const cups = new Map(
    [...logs, ...queued].filter(log => log.dayDate === date).map(log => [log.id, log.amountMl]),
  );
  return [...cups.values()].reduce((sum, amountMl) => sum + amountMl, 0);
}

export async function loadHydration(userId: string): Promise<void> {
  const stored = await settingsFormat.read(settingsKey(userId));
  const logs = (await logsFormat.read(waterLogsKey(userId))) ?? [];
  useHydration.setState({ ...NO_HYDRATION, ...stored, userId, logs });
}

export async function rememberWaterLogs(arrived: WaterLog[]): Promise<void> {
  const { userId, logs: known } = useHydration.getState();
  const first = firstHistoryDate();
  const fresh = arrived.filter(
    log => log.userId === userId && !known.some(({ id }) => id === log.id),
  );
  if (userId !== null && fresh.length > 0) {
    const logs = [...known, ...fresh].filter(log => log.dayDate >= first);
    useHydration.setState({ logs });
    await logsFormat.write(waterLogsKey(userId), logs).catch(() => undefined);
  }
}

async function storeSettings(settings: HydrationSettings, unsent: boolean): Promise<void> {
  const { userId } = useHydration.getState();
  if (userId !== null) {
    await settingsFormat.write(settingsKey(userId), { settings, unsent }).catch(() => {
      throw new DeviceFault('The settings could not be saved on your device.');
    });
    useHydration.setState({ settings, unsent });
  }
}

/** Takes the server's settings if they were saved later than this device's. */
export async function adoptSettings(theirs: HydrationSettings): Promise<void> {
  const { settings, unsent } = useHydration.getState();
  if (!unsent && (theirs.savedAt ?? '') > (settings.savedAt ?? '')) {
    await storeSettings(theirs, false);
  }
}

/** Does nothing offline: it runs again on reconnect. */
export async function sendSettings(): Promise<void> {
  const { userId, settings, unsent } = useHydration.getState();
  if (userId !== null && unsent) {
    const stored = await call('saveHydrationSettings', { body: settings }, { userId }).catch(
      () => undefined,
    );
    if (stored && useHydration.getState().settings === settings) {
      await storeSettings(stored, false);
    }
  }
}

export async function saveSettings(settings: HydrationSettings): Promise<void> {
  await storeSettings({ ...settings, savedAt: new Date(serverNow()).toISOString() }, true);
  void sendSettings();
}
