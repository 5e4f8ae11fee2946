import { CHAT_CLOSE_CODES } from '@wlc/domain';
import type { WebSocket } from 'ws';

const SOCKETS_PER_ACCOUNT = 20;

/**
 * Holds each account to its number of sockets on this node. A new one displaces the one that has
 * been silent longest, because refusing it would lock out a phone whose old sockets are dead.
 */
export class AccountSockets {
  /** Each set runs from the longest silent to the last heard. */
  private readonly byAccount = new Map<string, Set<WebSocket>>();

  add(userId: string, socket: WebSocket): void {
    const sockets = this.byAccount.get(userId) ?? new Set();
    this.byAccount.set(userId, sockets.add(socket));
    for (const kind of ['message', 'pong']) {
      socket.on(kind, () => {
        if (sockets.delete(socket)) {
          sockets.add(socket);
        }
      });
    }
    socket.once('close', () => {
      if (sockets.delete(socket) && sockets.size === 0) {
        this.byAccount.delete(userId);
      }
    });
    const [quietest] = sockets;
    if (quietest && sockets.size > SOCKETS_PER_ACCOUNT) {
      sockets.delete(quietest);
      quietest.close(CHAT_CLOSE_CODES.tooManySockets);
    }
  }
}
