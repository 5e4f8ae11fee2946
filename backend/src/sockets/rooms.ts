import { setImmediate } from 'node:timers/promises';
import { CHAT_CLOSE_CODES } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import type { LiveEvent } from '../liveEvents/liveEvents.ts';
import { chatAccessOf } from '../services/chat/access.ts';
import { Room, SENDS_PER_STEP, type ChatClient } from './room.ts';

const GOING_AWAY = 1001;

function pingOrDrop(client: ChatClient): void {
  if (client.answeredPing) {
    client.answeredPing = false;
    client.socket.ping();
  } else {
    client.socket.terminate();
  }
}

async function inSteps(all: ChatClient[], step: (some: ChatClient[]) => unknown): Promise<void> {
  for (let start = 0; start < all.length; start += SENDS_PER_STEP) {
    await step(all.slice(start, start + SENDS_PER_STEP));
    await setImmediate();
  }
}

/** This node's open sockets, by challenge. */
export class Rooms {
  private readonly rooms = new Map<string, Room>();
  private readonly context: Context;

  constructor(context: Context) {
    this.context = context;
    context.events.subscribe(event => this.handleEvent(event));
  }

  /** Adds a client and checks its access again, in case it was removed during the handshake. */
  async add(client: ChatClient): Promise<void> {
    const { socket, challengeId } = client;
    const room = this.rooms.get(challengeId) ?? new Room();
    this.rooms.set(challengeId, room);
    room.clients.add(client);
    socket.on('pong', () => (client.answeredPing = true));
    socket.once('close', () => {
      room.clients.delete(client);
      if (room.clients.size === 0) {
        this.rooms.delete(challengeId);
      }
    });
    await this.closeWithoutAccess(challengeId, [client]);
  }

  /** Drops dead sockets, and anyone whose leaving was announced while the event channel was down. */
  async sweep(): Promise<void> {
    // The pings come first, so that they go out even when the database is down.
    await inSteps(this.allClients(), clients => clients.forEach(pingOrDrop));
    for (const [challengeId, room] of this.rooms) {
      await inSteps([...room.clients], clients => this.closeWithoutAccess(challengeId, clients));
    }
  }

  /** Resolves once a challenge's sockets have been sent everything published so far. */
  async delivered(challengeId: string): Promise<void> {
    await this.rooms.get(challengeId)?.delivered();
  }

  closeAll(): void {
    this.allClients().forEach(({ socket }) => socket.close(GOING_AWAY));
  }

  private allClients(): ChatClient[] {
    return [...this.rooms.values()].flatMap(room => [...room.clients]);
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
      return room?.broadcast(event.frame, event.hiddenFrom);
    }
    room?.clients.forEach(({ socket, caller }) => {
      if (event.type === 'challengeDeleted' || event.userId === caller.id) {
        socket.close(CHAT_CLOSE_CODES.notParticipant);
      }
    });
  }
}
