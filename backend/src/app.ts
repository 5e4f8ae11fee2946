import { HEADERS, Refusal } from '@wlc/domain';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context/context.ts';
import { accessLog } from './middleware/accessLog.ts';
import { refuseOldApps } from './middleware/appVersion.ts';
import { admitVisitor } from './middleware/authenticate.ts';
import { answerWithRefusal } from './middleware/refusals.ts';
import { accountRoutes } from './routes/accounts.ts';
import { challengeRoutes } from './routes/challenges.ts';
import { chatRoutes } from './routes/chat.ts';
import { entryRoutes } from './routes/entries.ts';
import { groupRoutes } from './routes/groups.ts';
import { hydrationRoutes } from './routes/hydration.ts';
import { mediaRoutes } from './routes/media.ts';
import { moderationRoutes } from './routes/moderation.ts';
import { reportRoutes } from './routes/reports.ts';
import { routesOn } from './routes/route.ts';
import { serverRoutes } from './routes/server.ts';
import { webAppRouter } from './routes/webApp.ts';

const ROUTES = [
  challengeRoutes,
  entryRoutes,
  mediaRoutes,
  accountRoutes,
  chatRoutes,
  groupRoutes,
  hydrationRoutes,
  reportRoutes,
  moderationRoutes,
  serverRoutes,
];

export function createApp(context: Context, webBuildFolder: string): Express {
  const app = express();
  app.set('etag', false);
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", 'blob:', 'data:'],
          connectSrc: ["'self'", 'blob:'],
          // Every address in the app is its own origin's, so there is nothing to upgrade.
          upgradeInsecureRequests: null,
        },
      },
      // HSTS on localhost would make a browser hold every other port there to HTTPS as well.
      strictTransportSecurity: context.settings.behindProxy || context.settings.tlsFiles !== null,
    }),
  );
  if (context.log.isLevelEnabled('http')) {
    app.use(accessLog(context.log));
  }
  app.use('/app', webAppRouter(context, webBuildFolder));
  app.use((_request, response, next) => {
    response.setHeader(HEADERS.serverTime, new Date(context.now()).toISOString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(refuseOldApps(context.settings));
  const route = routesOn(app, context);
  ROUTES.forEach(addRoutes => addRoutes(route, context));
  app.get('/', async (request, response) => {
    await admitVisitor(context, request, '/');
    response.redirect('/app/');
  });
  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(answerWithRefusal(context));
  return app;
}
