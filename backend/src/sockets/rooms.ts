import { CHAT_CLOSE_CODES, type ServerFrame } from '@wlc/domain';
import type { WebSocket } from 'ws';
import { chatAccessOf } from '../services/chat/audience.ts';
import type { Caller, Context } from '../services/context.ts';
import type { LiveEvent } from '../services/liveEvents.ts';

// A reader this far behind is dropped. Its app reconnects and fills the gap over REST.
const MOST_UNSENT_BYTES = 256 * 1024;
const CHECKED_AT_ONCE = 1000;
const GOING_AWAY = 1001;

export interface Listener {
  socket: WebSocket;
  caller: Caller;
  challengeId: string;
  answeredPing: boolean;
}

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

export function deliver(socket: WebSocket, frame: Buffer): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    socket.send(frame, { binary: false });
  }
}

/** This node's open sockets, by challenge. */
export class Rooms {
  private readonly rooms = new Map<string, Set<Listener>>();
  private readonly context: Context;

  constructor(context: Context) {
    this.context = context;
    context.events.subscribe(event => this.hear(event));
  }

  /** Checks access again once inside, so that a removal during the handshake is not missed. */
  async admit(listener: Listener): Promise<void> {
    const { socket, challengeId } = listener;
    const room = this.rooms.get(challengeId) ?? new Set();
    this.rooms.set(challengeId, room.add(listener));
    socket.on('pong', () => (listener.answeredPing = true));
    socket.once('close', () => {
      room.delete(listener);
      if (room.size === 0) {
        this.rooms.delete(challengeId);
      }
    });
    await this.dismissOutsiders(challengeId, [listener]);
  }

  /** Drops dead lines, and anyone whose leaving was announced while the event channel was down. */
  async sweep(): Promise<void> {
    for (const listener of this.everyone()) {
      if (listener.answeredPing) {
        listener.answeredPing = false;
        listener.socket.ping();
      } else {
        listener.socket.terminate();
      }
    }
    for (const [challengeId, room] of this.rooms) {
      const unchecked = [...room];
      while (unchecked.length > 0) {
        await this.dismissOutsiders(challengeId, unchecked.splice(0, CHECKED_AT_ONCE));
      }
    }
  }

  closeAll(): void {
    this.everyone().forEach(({ socket }) => socket.close(GOING_AWAY));
  }

  private everyone(): Listener[] {
    return [...this.rooms.values()].flatMap(room => [...room]);
  }

  private async dismissOutsiders(challengeId: string, listeners: Listener[]): Promise<void> {
    const access = await chatAccessOf(
      this.context.db,
      challengeId,
      listeners.map(({ caller }) => caller.signInId),
    );
    for (const { socket, caller } of listeners) {
      if (!access.get(caller.signInId)) {
        socket.close(
          CHAT_CLOSE_CODES[access.has(caller.signInId) ? 'notParticipant' : 'signedOut'],
        );
      }
    }
  }

  private hear(event: LiveEvent): void {
    if (event.type === 'eventsMissed') {
      return this.closeAll();
    }
    if (event.type === 'signInsEnded') {
      const ended = new Set(event.signInIds);
      this.everyone()
        .filter(({ caller }) => ended.has(caller.signInId))
        .forEach(({ socket }) => socket.close(CHAT_CLOSE_CODES.signedOut));
      return;
    }
    const room = this.rooms.get(event.challengeId);
    if (event.type === 'chat') {
      const frame = encodeFrame(event.frame);
      room?.forEach(({ socket }) => deliver(socket, frame));
      return;
    }
    room?.forEach(({ socket, caller }) => {
      if (event.type === 'challengeDeleted' || event.userId === caller.id) {
        socket.close(CHAT_CLOSE_CODES.notParticipant);
      }
    });
  }
}
