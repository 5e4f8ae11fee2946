import { localDateOf, shiftDate, waterLogSchema, type Span, type WaterLog } from '@wlc/domain';
import { z } from 'zod';
import { userKey } from '../../storage/disk.ts';
import { MIGRATIONS } from '../../storage/migrations.ts';
import { storedFormat } from '../../storage/storedFormat.ts';
import { useHydration } from '../../store/hydration.ts';
import { restartFetches } from '../cache/queryClient.ts';
import { isKind, type OutboxItem } from '../../storage/outboxItems.ts';
import { serverNow } from '../serverClock.ts';

export const HISTORY_DAYS = 7;

export type Cup = Omit<WaterLog, 'userId'>;

const format = storedFormat(MIGRATIONS.waterLogs, z.array(waterLogSchema));

export function waterLogsKey(userId: string): string {
  return userKey(userId, 'waterLogs');
}

export function firstHistoryDate(today = localDateOf(serverNow())): string {
  return shiftDate(today, 1 - HISTORY_DAYS);
}

/** A day's cups once the outbox is sent, oldest first. One both delivered and queued counts once. */
export function cupsOn(date: string, logs: WaterLog[], outbox: OutboxItem[]): Cup[] {
  const queued = outbox.filter(item => item.failure === null);
  const added = queued
    .filter(item => isKind(item, 'water'))
    .map(({ id, content }) => ({ id, ...content }));
  const cups = new Map(
    [...logs, ...added].filter(cup => cup.dayDate === date).map(cup => [cup.id, cup]),
  );
  queued
    .filter(item => isKind(item, 'waterRemoval'))
    .forEach(({ content }) => cups.delete(content.logId));
  return [...cups.values()].sort((a, b) => Date.parse(a.loggedAt) - Date.parse(b.loggedAt));
}

export function drunkOn(date: string, logs: WaterLog[], outbox: OutboxItem[]): number {
  return cupsOn(date, logs, outbox).reduce((sum, { amountMl }) => sum + amountMl, 0);
}

export async function readWaterLogs(userId: string): Promise<WaterLog[]> {
  return (await format.read(waterLogsKey(userId))) ?? [];
}

async function replaceLogs(
  isReplaced: (log: WaterLog) => boolean,
  arrived: WaterLog[],
): Promise<void> {
  const { userId, logs: known } = useHydration.getState();
  if (userId !== null) {
    const first = firstHistoryDate();
    const logs = [...known.filter(log => !isReplaced(log)), ...arrived].filter(
      log => log.userId === userId && log.dayDate >= first,
    );
    useHydration.setState({ logs });
    await format.write(waterLogsKey(userId), logs).catch(() => undefined);
  }
}

/** Takes the server's whole list for some days, which lacks any cup taken back on another device. */
export function adoptWaterLogs({ startDate, endDate }: Span, logs: WaterLog[]): Promise<void> {
  return replaceLogs(
    ({ id, dayDate }) =>
      (dayDate >= startDate && dayDate <= endDate) || logs.some(log => log.id === id),
    logs,
  );
}

/** Records that the server now has this cup or, with no `log`, no longer has it. */
export async function storeWaterLog(id: string, log: WaterLog | undefined): Promise<void> {
  await restartFetches('getHome', 'listWaterLogs');
  await replaceLogs(other => other.id === id, log ? [log] : []);
}
