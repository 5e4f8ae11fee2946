import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { createApp } from './app.ts';
import { backlog } from './config/backlog.ts';
import { asOperatorError } from './config/settings.ts';
import { loadCertificate } from './config/tls.ts';
import type { Context } from './context/context.ts';
import { scheduleUpkeep } from './jobs/upkeep.ts';
import { spreadBursts } from './middleware/bursts.ts';
import { limitPipelining } from './middleware/pipelining.ts';
import { serveChat } from './sockets/chat.ts';

// Idle connections stay open longer than a proxy keeps them, so it never reuses a closing one.
const KEEP_ALIVE_MS = 75_000;
// However steadily a body arrives, it must be whole by then.
const LONGEST_REQUEST_MS = 5 * 60_000;
// A connection that finds the backlog full is tried again only after a second.
const BACKLOG = 4096;
const STOP_GRACE_MS = 8000;

export interface RunningServer {
  url: string;
  /** Lets requests under way finish first. Leaves the context open. */
  stop(graceMs?: number): Promise<void>;
}

async function createTlsServer(context: Context, app: http.RequestListener): Promise<https.Server> {
  return https.createServer(await loadCertificate(context.settings), app);
}

export async function startServer(
  context: Context,
  webBuildFolder: string,
): Promise<RunningServer> {
  const { host, port, behindProxy } = context.settings;
  const app = limitPipelining(spreadBursts(context, createApp(context, webBuildFolder)));
  const server = behindProxy
    ? http.createServer(app)
    : await createTlsServer(context, app).catch(
        asOperatorError(
          'The certificate cannot be used',
          'Set TLS_CERT and TLS_KEY to a matching pair of PEM files.',
        ),
      );
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  server.requestTimeout = LONGEST_REQUEST_MS;
  const connections = new Set<Socket>();
  server.on('connection', (connection: Socket) => {
    backlog.noteAccepted();
    connections.add(connection.once('close', () => connections.delete(connection)));
  });
  await once(server.listen(port, host, BACKLOG), 'listening').catch(
    asOperatorError(
      `Cannot listen on ${host}:${port}`,
      'Stop what is using it, or change HOST or PORT.',
    ),
  );
  const chat = serveChat(server, context);
  const upkeep = scheduleUpkeep(context);

  const shownHost = ['127.0.0.1', '0.0.0.0', '::', '::1'].includes(host) ? 'localhost' : host;
  return {
    url: `${behindProxy ? 'http' : 'https'}://${shownHost}:${(server.address() as AddressInfo).port}`,
    async stop(graceMs = STOP_GRACE_MS) {
      const closed = once(server.close(), 'close');
      chat.close();
      const closingIdle = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(
        () => connections.forEach(connection => connection.destroy()),
        graceMs,
      );
      await Promise.all([closed, upkeep.stop()]);
      clearInterval(closingIdle);
      clearTimeout(deadline);
    },
  };
}
