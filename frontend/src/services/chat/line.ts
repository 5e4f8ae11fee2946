import {
  CHAT_PATH,
  CHAT_SUBPROTOCOL,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from '@wlc/domain';
import { SERVER_URL } from '../../config/server';

const HEARTBEAT_MS = 15_000;

interface Listeners {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** Not called after `hangUp`. */
  onLost(): void;
}

export interface Line {
  /** False when the line is not open. */
  send(frame: ClientFrame): boolean;
  hangUp(): void;
}

/** One socket. It counts as lost after a whole heartbeat of silence, opening included. */
export function openLine(challengeId: string, accessToken: string, listeners: Listeners): Line {
  const url = `${SERVER_URL.replace(/^http/, 'ws')}${CHAT_PATH}?challengeId=${encodeURIComponent(challengeId)}`;
  const socket = new WebSocket(url, [CHAT_SUBPROTOCOL, accessToken]);
  let wasHeard = false;

  const line: Line = {
    send(frame) {
      const isOpen = socket.readyState === WebSocket.OPEN;
      if (isOpen) {
        socket.send(JSON.stringify(frame));
      }
      return isOpen;
    },
    hangUp() {
      clearInterval(heartbeat);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
  function lose(): void {
    line.hangUp();
    listeners.onLost();
  }
  const heartbeat = setInterval(() => {
    if (!wasHeard) {
      return lose();
    }
    wasHeard = false;
    line.send({ type: 'ping' });
  }, HEARTBEAT_MS);

  socket.onopen = () => {
    wasHeard = true;
    listeners.onOpen();
  };
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    wasHeard = true;
    const frame = serverFrameSchema.safeParse(JSON.parse(data)).data;
    if (frame) {
      listeners.onFrame(frame);
    }
  };
  socket.onclose = lose;
  return line;
}
