import { setMaxListeners } from 'node:events';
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
    setMaxListeners(0, signal);
    closings.set(socket, signal);
    const abort = (): void => controller.abort(null);
    void (socket.destroyed ? abort() : socket.once('close', abort));
  }
  return signal;
}

/** The address is the network that a limit counts by: an IPv4 address, or an IPv6 subnet. */
export function senderOf({ settings }: Context, request: IncomingMessage, account: string): Sender {
  const { headers, socket } = request;
  // Only the last entry is the proxy's own. A caller can write those before it.
  const forwarded = settings.behindProxy ? String(headers['x-forwarded-for'] ?? '') : '';
  const ip = forwarded.slice(forwarded.lastIndexOf(',') + 1).trim() || socket.remoteAddress;
  return { address: networks.memo(ip ?? ''), account, left: closingOf(socket) };
}
