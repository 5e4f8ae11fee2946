import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import {
  createReport,
  listOpenReports,
  replayReport,
  resolveReport,
} from '../services/moderation/reports.ts';
import type { Route } from './route.ts';

export function reportRoutes(route: Route, context: Context): void {
  const { db } = context;
  route(
    endpoints.createReport,
    ({ caller, body }) => createReport(context, caller, body),
    (caller, id) => replayReport(db, caller, id),
  );
  route(endpoints.listReports, ({ caller, query }) => listOpenReports(db, caller, query));
  route(endpoints.resolveReport, ({ caller, params, body }) =>
    resolveReport(context, caller, params.id, body.action),
  );
}
