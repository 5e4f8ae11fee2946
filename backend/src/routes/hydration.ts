import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import {
  readHydrationSettings,
  saveHydrationSettings,
  updateHydrationSettings,
} from '../services/hydration/settings.ts';
import {
  deleteWaterLog,
  listWaterLogs,
  logWater,
  replayWaterLog,
} from '../services/hydration/waterLogs.ts';
import type { Route } from './route.ts';

export function hydrationRoutes(route: Route, context: Context): void {
  const { db } = context;
  route(endpoints.getHydrationSettings, ({ caller }) => readHydrationSettings(db, caller.id));
  route(endpoints.saveHydrationSettings, ({ caller, body }) =>
    saveHydrationSettings(context, caller, body),
  );
  route(endpoints.updateHydrationSettings, ({ caller, body }) =>
    updateHydrationSettings(context, caller, body),
  );
  route(endpoints.listWaterLogs, ({ caller, query }) => listWaterLogs(db, caller, query));
  route(
    endpoints.createWaterLog,
    ({ caller, body }) => logWater(context, caller, body),
    (caller, id) => replayWaterLog(db, caller, id),
  );
  route(endpoints.deleteWaterLog, ({ caller, params }) =>
    deleteWaterLog(context, caller, params.id),
  );
}
