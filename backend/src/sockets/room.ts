import { setImmediate } from 'node:timers/promises';
import type { ServerFrame } from '@wlc/domain';
import pLimit from 'p-limit';
import type { WebSocket } from 'ws';
import type { Sender } from '../rateLimits/fairQueue.ts';
import type { Caller } from '../requests/caller.ts';

// A reader this far behind is dropped. Its app reconnects and fills the gap over REST.
const MOST_UNSENT_BYTES = 256 * 1024;
/** About 5 ms of writing, after which other work gets a turn. */
export const SENDS_PER_STEP = 200;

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

/** One challenge's sockets on this node. Frames reach them in order, a step at a time. */
export class Room {
  readonly clients = new Set<ChatClient>();
  private readonly inOrder = pLimit(1);
  private sends = 0;

  /** Sends to everyone here now, except the users in `hiddenFrom`. */
  broadcast(frame: ServerFrame, hiddenFrom: string[] = []): void {
    const [encoded, hidden] = [encodeFrame(frame), new Set(hiddenFrom)];
    const readers = [...this.clients].filter(({ caller }) => !hidden.has(caller.id));
    void this.inOrder(async () => {
      for (const { socket } of readers) {
        sendFrame(socket, encoded);
        this.sends += 1;
        if (this.sends % SENDS_PER_STEP === 0) {
          await setImmediate();
        }
      }
    });
  }

  /** Resolves once every frame broadcast so far has been written. */
  delivered(): Promise<void> {
    return this.inOrder(() => undefined);
  }
}
