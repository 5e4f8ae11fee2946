import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { listOpenReports } from '../services/moderation/listing.ts';
import { createReport, replayReport } from '../services/moderation/reports.ts';
import { resolveReport } from '../services/moderation/resolving.ts';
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
