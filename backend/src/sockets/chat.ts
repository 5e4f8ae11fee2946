import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { CHAT_PATH, CHAT_SUBPROTOCOL, MAX_FRAME_BYTES, Refusal } from '@wlc/domain';
import AsyncLock from 'async-lock';
import { WebSocketServer } from 'ws';
import { describeError } from '../config/log.ts';
import type { Context } from '../context/context.ts';
import { requireServedApp } from '../middleware/appVersion.ts';
import { refusalFor, turnToRefuse } from '../middleware/refusals.ts';
import { addressOf, senderOf } from '../middleware/senders.ts';
import { identify } from '../services/accounts/signIns.ts';
import { requireChatAccess } from '../services/chat/messages.ts';
import { AccountSockets } from './accountSockets.ts';
import { FloodGuard } from './floods.ts';
import { answerFrames } from './frames.ts';
import type { ChatClient } from './room.ts';
import { Rooms } from './rooms.ts';

const HEARTBEAT_MS = 25_000;

const SOCKET_OPTIONS = {
  noServer: true,
  clientTracking: false,
  maxPayload: MAX_FRAME_BYTES,
  maxFragments: 32,
  // One read can hold 10,000 empty frames. Other work gets a turn between any two of them.
  allowSynchronousEvents: false,
  /** How long a client that ignores a close frame keeps its connection, in milliseconds. */
  closeTimeout: 2000,
  handleProtocols: () => CHAT_SUBPROTOCOL,
};

async function authorise(
  context: Context,
  floods: FloodGuard,
  request: IncomingMessage,
): Promise<Pick<ChatClient, 'caller' | 'sender' | 'challengeId'>> {
  requireServedApp(context.settings, request);
  const url = URL.parse(request.url ?? '', 'http://localhost');
  if (url?.pathname !== CHAT_PATH) {
    throw new Refusal('not_found');
  }
  const [scheme, token = ''] =
    request.headers['sec-websocket-protocol']?.split(',', 2).map(protocol => protocol.trim()) ?? [];
  const identity = await identify(context, scheme === CHAT_SUBPROTOCOL ? token : '');
  await floods.admit(identity.id);
  await context.limits.consume('requests', identity.id);
  const challengeId = url.searchParams.get('challengeId')?.trim().toLowerCase() ?? '';
  const sender = senderOf(context, request, identity.id);
  await requireChatAccess(context.db, identity, challengeId);
  // A participant's status comes from the zone they joined in, so the phone's is not needed.
  return { caller: { ...identity, timeZone: 'UTC' }, sender, challengeId };
}

function refuseUpgrade(connection: Duplex, refusal: Refusal): void {
  const head = `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}\r\nContent-Type: application/json\r\nConnection: close`;
  connection.end(`${head}\r\n\r\n${JSON.stringify(refusal)}`, () => connection.destroy());
}

export function serveChat(server: Server, context: Context): { close(): void } {
  const rooms = new Rooms(context);
  const sockets = new WebSocketServer(SOCKET_OPTIONS);
  const floods = new FloodGuard();
  const accountSockets = new AccountSockets();
  // `floods` bounds how many frames can wait.
  const accountTurns = new AsyncLock({ maxPending: Infinity });

  server.on('upgrade', (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    // Even the token waits for a turn, so that a burst of upgrades holds up only its own address.
    // Whoever connects next waits for what is done here, so not even a signal for leaving is made.
    const stranger = { address: addressOf(context, request), account: CHAT_PATH };
    context.queues.turns
      .run(stranger, () => authorise(context, floods, request))
      .then(
        admitted =>
          sockets.handleUpgrade(request, connection, head, socket => {
            const client = { ...admitted, socket, answeredPing: true };
            // ws closes the socket itself, with the code that names the fault.
            socket.on('error', () => undefined);
            floods.watch(client.caller.id, socket, connection);
            accountSockets.add(client.caller.id, socket);
            answerFrames(context, { rooms, accountTurns }, client);
            rooms.add(client).catch(() => socket.terminate());
          }),
        async (error: unknown) => {
          await turnToRefuse(context, request);
          refuseUpgrade(connection, refusalFor(context, error));
        },
      );
  });
  const heartbeat = setInterval(() => {
    rooms
      .sweep()
      .catch((error: unknown) => context.log.error('socket sweep failed', describeError(error)));
  }, HEARTBEAT_MS);

  return {
    close() {
      clearInterval(heartbeat);
      sockets.close();
      rooms.closeAll();
    },
  };
}
