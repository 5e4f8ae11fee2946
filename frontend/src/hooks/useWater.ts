import { localDateOf, type CalendarDate, type HydrationSettings } from '@wlc/domain';
import { useEffect } from 'react';
import { tapLightly } from '../device/haptics';
import { drunkOn, firstHistoryDate, rememberWaterLogs } from '../services/hydration.ts';
import { enqueue } from '../services/outbox/sender.ts';
import { serverNow } from '../services/serverClock.ts';
import { useHydration } from '../store/hydration.ts';
import { useWholeOutbox } from './useOutboxItems.ts';
import { useAllPages } from './useQueries.ts';
import { useToday } from './useToday.ts';

interface Water {
  settings: HydrationSettings;
  today: CalendarDate;
  mlOn: (date: CalendarDate) => number;
  addCup: () => Promise<void>;
}

export function useWater(): Water {
  const { settings, logs } = useHydration();
  const outbox = useWholeOutbox();
  return {
    settings,
    today: useToday(),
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
  };
}

/** Fetches the week's logs, which another device may have added to. */
export function useWaterHistorySync(today: CalendarDate): void {
  const { data } = useAllPages('listWaterLogs', {
    query: { from: firstHistoryDate(today), to: today, limit: 100 },
  });
  useEffect(() => void rememberWaterLogs(data ?? []), [data]);
}
