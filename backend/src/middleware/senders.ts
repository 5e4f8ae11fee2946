import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { ipKeyGenerator } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context/context.ts';
import type { Sender } from '../rateLimits/fairQueue.ts';

// Working out an IPv6 address's subnet costs more than the rest of a queue's work.
const networks = new LRUCache<string, string>({ max: 1000, memoMethod: ip => ipKeyGenerator(ip) });
const closings = new WeakMap<Socket, AbortSignal>();

/** One signal serves all of a connection's requests: making one costs more than a queue does. */
function closingOf(socket: Socket): AbortSignal {
  let signal = closings.get(socket);
  if (!signal) {
    const controller = new AbortController();
    signal = controller.signal;
    closings.set(socket, signal);
    const abort = (): void => controller.abort(null);
    void (socket.destroyed ? abort() : socket.once('close', abort));
  }
  return signal;
}

/** The network that a limit counts by: an IPv4 address, or an IPv6 subnet. */
export function addressOf({ settings }: Context, { headers, socket }: IncomingMessage): string {
  // Only the last entry is the proxy's own. A caller can write those before it.
  const forwarded = settings.behindProxy ? String(headers['x-forwarded-for'] ?? '') : '';
  const ip = forwarded.slice(forwarded.lastIndexOf(',') + 1).trim() || socket.remoteAddress;
  return networks.memo(ip ?? '');
}

export function senderOf(context: Context, request: IncomingMessage, account: string): Sender {
  return { address: addressOf(context, request), account, left: closingOf(request.socket) };
}
