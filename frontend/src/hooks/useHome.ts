import { localDateOf, type Home } from '@wlc/domain';
import { adoptSettings } from '../services/hydration/settings.ts';
import { adoptWaterLogs } from '../services/hydration/waterLogs.ts';
import { serverNow } from '../services/serverClock.ts';
import { rememberAccount } from '../store/auth.ts';
import { useRecord, useWhenFetched, type Loaded } from './useQueries.ts';

export function useHome(): Loaded<Home> {
  const home = useRecord('getHome');
  useWhenFetched(home.data, home.updatedAt, ({ account, hydration }) => {
    rememberAccount(account);
    const today = localDateOf(serverNow());
    void adoptWaterLogs({ startDate: today, endDate: today }, hydration.logs);
    void adoptSettings(hydration.settings);
  });
  return home;
}
