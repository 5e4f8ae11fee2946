import { localDateOf, type CalendarDate, type HydrationSettings } from '@wlc/domain';
import { tapLightly } from '../device/haptics';
import { adoptSettings } from '../services/hydration/settings.ts';
import {
  adoptWaterLogs,
  cupsOn,
  drunkOn,
  firstHistoryDate,
} from '../services/hydration/waterLogs.ts';
import { enqueue } from '../services/outbox/sender.ts';
import { serverNow } from '../services/serverClock.ts';
import { useHydration } from '../store/hydration.ts';
import { useWholeOutbox } from './useOutboxItems.ts';
import { useAllPages, useRecord, useWhenFetched } from './useQueries.ts';
import { useToday } from './useToday.ts';

interface Water {
  settings: HydrationSettings;
  today: CalendarDate;
  mlOn: (date: CalendarDate) => number;
  addCup: () => Promise<void>;
  takeBackLastCup: () => Promise<void>;
}

export function useWater(): Water {
  const { settings, logs } = useHydration();
  const outbox = useWholeOutbox();
  const today = useToday();
  return {
    settings,
    today,
    mlOn: date => drunkOn(date, logs, outbox),
    async addCup() {
      const now = serverNow();
      await enqueue({
        kind: 'water',
        amountMl: settings.cupMl,
        loggedAt: new Date(now).toISOString(),
        dayDate: localDateOf(now),
      });
      tapLightly();
    },
    async takeBackLastCup() {
      const cup = cupsOn(today, logs, outbox).at(-1);
      await (cup &&
        enqueue({ kind: 'waterRemoval', logId: cup.id, amountMl: cup.amountMl, dayDate: today }));
    },
  };
}

/** Fetches the settings and the week's cups, which another device may have changed. */
export function useHydrationSync(today: CalendarDate): void {
  const from = firstHistoryDate(today);
  const logs = useAllPages('listWaterLogs', { query: { from, to: today, limit: 100 } });
  useWhenFetched(
    logs.hasMore ? undefined : logs.data,
    logs.updatedAt,
    all => void adoptWaterLogs({ startDate: from, endDate: today }, all),
  );
  const settings = useRecord('getHydrationSettings');
  useWhenFetched(settings.data, settings.updatedAt, theirs => void adoptSettings(theirs));
}
