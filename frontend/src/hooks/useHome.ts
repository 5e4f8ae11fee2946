import type { Home } from '@wlc/domain';
import { adoptSettings, rememberWaterLogs } from '../services/hydration.ts';
import { rememberAccount } from '../store/auth.ts';
import { useRecord, useWhenFetched, type Loaded } from './useQueries.ts';

export function useHome(): Loaded<Home> {
  const home = useRecord('getHome');
  useWhenFetched(home.data, home.updatedAt, ({ account, hydration }) => {
    rememberAccount(account);
    void rememberWaterLogs(hydration.logs);
    void adoptSettings(hydration.settings);
  });
  return home;
}
