import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { healthCheck } from '../services/operations/health.ts';
import { openApiDocument } from './openApi.ts';
import type { Route } from './route.ts';

export function serverRoutes(route: Route, context: Context): void {
  const { supportContact, oldestAppVersion } = context.settings;
  const checkHealth = healthCheck(context);
  let document: Promise<Buffer> | undefined;

  route(endpoints.getHealth, async () => {
    await checkHealth();
    return { status: 'ok' as const };
  });
  route(endpoints.getAbout, () => ({ supportContact, oldestAppVersion }));
  route(
    endpoints.getOpenApi,
    () => (document ??= openApiDocument().then(made => Buffer.from(JSON.stringify(made)))),
  );
}
