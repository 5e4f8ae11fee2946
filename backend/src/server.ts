import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.ts';
import { loadCertificate } from './config/tls.ts';
import { scheduleUpkeep } from './jobs/upkeep.ts';
import type { Context } from './services/context.ts';
import { serveChat } from './sockets/chat.ts';

export interface RunningServer {
  url: string;
  /** Leaves the context open. */
  stop(): Promise<void>;
}

export async function startServer(
  context: Context,
  webBuildFolder: string,
): Promise<RunningServer> {
  const { settings } = context;
  const app = createApp(context, webBuildFolder);
  const server = settings.behindProxy
    ? http.createServer(app)
    : https.createServer(await loadCertificate(settings), app);
  await once(server.listen(settings.port, settings.host), 'listening');
  const chat = serveChat(server, context);
  const upkeep = scheduleUpkeep(context);
  const { port } = server.address() as AddressInfo;

  return {
    url: `${settings.behindProxy ? 'http://127.0.0.1' : 'https://localhost'}:${port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      chat.close();
      server.closeAllConnections();
      await Promise.all([closed, upkeep.stop()]);
    },
  };
}
