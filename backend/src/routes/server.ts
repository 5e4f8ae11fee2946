import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { checkHealth } from '../services/operations/health.ts';
import { openApiDocument } from './openApi.ts';
import type { Route } from './route.ts';

export function serverRoutes(route: Route, context: Context): void {
  const { supportContact, oldestAppVersion } = context.settings;
  let document: ReturnType<typeof openApiDocument> | undefined;

  route(endpoints.getHealth, async () => {
    await checkHealth(context);
    return { status: 'ok' as const };
  });
  route(endpoints.getAbout, () => ({ supportContact, oldestAppVersion }));
  route(endpoints.getOpenApi, () => (document ??= openApiDocument()));
}
