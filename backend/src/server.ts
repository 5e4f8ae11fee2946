import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { createApp } from './app.ts';
import { explained } from './config/settings.ts';
import { loadCertificate } from './config/tls.ts';
import { scheduleUpkeep } from './jobs/upkeep.ts';
import type { Context } from './services/context.ts';
import { serveChat } from './sockets/chat.ts';

// Longer than a proxy keeps an idle connection, so that it never reuses one that we are closing.
const KEEP_ALIVE_MS = 75_000;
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
  const app = createApp(context, webBuildFolder);
  const server = behindProxy
    ? http.createServer(app)
    : await createTlsServer(context, app).catch(
        explained(
          'The certificate cannot be used',
          'Set TLS_CERT and TLS_KEY to a matching pair of PEM files.',
        ),
      );
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const lines = new Set<Socket>();
  server.on('connection', (line: Socket) =>
    lines.add(line.once('close', () => lines.delete(line))),
  );
  await once(server.listen(port, host), 'listening').catch(
    explained(`Cannot listen on ${host}:${port}`, 'Stop what is using it, or change HOST or PORT.'),
  );
  const chat = serveChat(server, context);
  const upkeep = scheduleUpkeep(context);

  const shownHost = ['127.0.0.1', '0.0.0.0', '::', '::1'].includes(host) ? 'localhost' : host;
  return {
    url: `${behindProxy ? 'http' : 'https'}://${shownHost}:${(server.address() as AddressInfo).port}`,
    async stop(graceMs = STOP_GRACE_MS) {
      const closed = once(server.close(), 'close');
      chat.close();
      const hurry = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => lines.forEach(line => line.destroy()), graceMs);
      await Promise.all([closed, upkeep.stop()]);
      clearInterval(hurry);
      clearTimeout(deadline);
    },
  };
}
