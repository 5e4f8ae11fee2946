import { CHAT_CLOSE_CODES, type ServerFrame } from '@wlc/domain';
import type { WebSocket } from 'ws';
import type { Context } from '../context/context.ts';
import type { LiveEvent } from '../liveEvents/liveEvents.ts';
import type { Sender } from '../rateLimits/fairQueue.ts';
import type { Caller } from '../requests/caller.ts';
import { chatAccessOf } from '../services/chat/access.ts';

// A reader this far behind is dropped. Its app reconnects and fills the gap over REST.
const MOST_UNSENT_BYTES = 256 * 1024;
const CHECKED_AT_ONCE = 1000;
const GOING_AWAY = 1001;

export interface ChatClient {
  socket: WebSocket;
  caller: Caller;
  sender: Sender;
  challengeId: string;
  answeredPing: boolean;
}

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

export function sendFrame(socket: WebSocket, frame: Buffer): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    socket.send(frame, { binary: false });
  }
}

/** This node's open sockets, by challenge. */
export class Rooms {
  private readonly rooms = new Map<string, Set<ChatClient>>();
  private readonly context: Context;

  constructor(context: Context) {
    this.context = context;
    context.events.subscribe(event => this.handleEvent(event));
  }

  /** Adds a client and checks its access again, in case it was removed during the handshake. */
  async add(client: ChatClient): Promise<void> {
    const { socket, challengeId } = client;
    const room = this.rooms.get(challengeId) ?? new Set();
    this.rooms.set(challengeId, room.add(client));
    socket.on('pong', () => (client.answeredPing = true));
    socket.once('close', () => {
      room.delete(client);
      if (room.size === 0) {
        this.rooms.delete(challengeId);
      }
    });
    await this.closeWithoutAccess(challengeId, [client]);
  }

  /** Drops dead sockets, and anyone whose leaving was announced while the event channel was down. */
  async sweep(): Promise<void> {
    for (const client of this.allClients()) {
      if (client.answeredPing) {
        client.answeredPing = false;
        client.socket.ping();
      } else {
        client.socket.terminate();
      }
    }
    for (const [challengeId, room] of this.rooms) {
      const unchecked = [...room];
      while (unchecked.length > 0) {
        await this.closeWithoutAccess(challengeId, unchecked.splice(0, CHECKED_AT_ONCE));
      }
    }
  }

  closeAll(): void {
    this.allClients().forEach(({ socket }) => socket.close(GOING_AWAY));
  }

  private allClients(): ChatClient[] {
    return [...this.rooms.values()].flatMap(room => [...room]);
  }

  private async closeWithoutAccess(challengeId: string, clients: ChatClient[]): Promise<void> {
    const access = await chatAccessOf(
      this.context.db,
      challengeId,
      clients.map(({ caller }) => caller.signInId),
    );
    for (const { socket, caller } of clients) {
      if (!access.get(caller.signInId)) {
        socket.close(
          CHAT_CLOSE_CODES[access.has(caller.signInId) ? 'notParticipant' : 'signedOut'],
        );
      }
    }
  }

  private handleEvent(event: LiveEvent): void {
    if (event.type === 'eventsMissed') {
      return this.closeAll();
    }
    if (event.type === 'signInsEnded') {
      const ended = new Set(event.signInIds);
      this.allClients()
        .filter(({ caller }) => ended.has(caller.signInId))
        .forEach(({ socket }) => socket.close(CHAT_CLOSE_CODES.signedOut));
      return;
    }
    const room = this.rooms.get(event.challengeId);
    if (event.type === 'chat') {
      const frame = encodeFrame(event.frame);
      const hiddenFrom = new Set(event.hiddenFrom);
      room?.forEach(({ socket, caller }) => hiddenFrom.has(caller.id) || sendFrame(socket, frame));
      return;
    }
    room?.forEach(({ socket, caller }) => {
      if (event.type === 'challengeDeleted' || event.userId === caller.id) {
        socket.close(CHAT_CLOSE_CODES.notParticipant);
      }
    });
  }
}
