import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import {
  listWaterLogs,
  logWater,
  readHydrationSettings,
  replayWaterLog,
  saveHydrationSettings,
} from '../services/hydration/hydration.ts';
import type { Route } from './route.ts';

export function hydrationRoutes(route: Route, context: Context): void {
  const { db } = context;
  route(endpoints.getHydrationSettings, ({ caller }) => readHydrationSettings(db, caller.id));
  route(endpoints.saveHydrationSettings, ({ caller, body }) =>
    saveHydrationSettings(context, caller, body),
  );
  route(endpoints.listWaterLogs, ({ caller, query }) => listWaterLogs(db, caller, query));
  route(
    endpoints.createWaterLog,
    ({ caller, body }) => logWater(context, caller, body),
    (caller, id) => replayWaterLog(db, caller, id),
  );
}
