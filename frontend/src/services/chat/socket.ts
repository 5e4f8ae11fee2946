import {
  CHAT_PATH,
  CHAT_SUBPROTOCOL,
  readReply,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from '@wlc/domain';
import { SERVER_URL } from '../../config/server';

const HEARTBEAT_MS = 15_000;

interface Listeners {
  onFrame(frame: ServerFrame): void;
  /** Not called after `close`. There is no code when the socket only fell silent. */
  onLost(closeCode?: number): void;
}

export interface ChatSocket {
  /** Resolves to false if the socket is closed before it opens. */
  opened: Promise<boolean>;
  /** False when the socket is not open. */
  send(frame: ClientFrame): boolean;
  close(): void;
}

/** One socket. It counts as lost after a whole heartbeat of silence, opening included. */
export function openChatSocket(
  challengeId: string,
  accessToken: string,
  listeners: Listeners,
): ChatSocket {
  const url = `${SERVER_URL.replace(/^http/, 'ws')}${CHAT_PATH}?challengeId=${encodeURIComponent(challengeId)}`;
  const socket = new WebSocket(url, [CHAT_SUBPROTOCOL, accessToken]);
  let hasReceived = false;
  let reportOpened: (isOpen: boolean) => void;

  const chatSocket: ChatSocket = {
    opened: new Promise(resolve => (reportOpened = resolve)),
    send(frame) {
      const isOpen = socket.readyState === WebSocket.OPEN;
      if (isOpen) {
        socket.send(JSON.stringify(frame));
      }
      return isOpen;
    },
    close() {
      clearInterval(heartbeat);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      reportOpened(false);
    },
  };
  function reportLost(closeCode?: number): void {
    chatSocket.close();
    listeners.onLost(closeCode);
  }
  const heartbeat = setInterval(() => {
    if (!hasReceived) {
      return reportLost();
    }
    hasReceived = false;
    chatSocket.send({ type: 'ping' });
  }, HEARTBEAT_MS);

  socket.onopen = () => {
    hasReceived = true;
    reportOpened(true);
  };
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    hasReceived = true;
    const frame = readReply(serverFrameSchema, JSON.parse(data)).data;
    if (frame) {
      listeners.onFrame(frame);
    }
  };
  socket.onclose = ({ code }) => reportLost(code);
  return chatSocket;
}
