import type { RequestListener } from 'node:http';
import type { Socket } from 'node:net';

const MOST_PIPELINED = 8;

/**
 * Node goes on parsing what it has read, even from a destroyed socket, and has no public way to
 * stop. 2 tells its parser that the rest is not HTTP. Were that to change, only speed would suffer.
 */
function stopParsing(socket: Socket): void {
  Object.assign((socket as { parser?: object }).parser ?? {}, { onIncoming: () => 2 });
}

/**
 * Serves a connection's requests one after another, and closes one that sends many without waiting
 * for their replies. Node would hand over the thousands that fit in one read before it looked at any
 * other connection.
 */
export function limitPipelining(app: RequestListener): RequestListener {
  const pipelined = new WeakMap<Socket, number>();
  return (request, response) => {
    // A reply has no socket while an earlier one is using it.
    if (response.socket !== null) {
      return app(request, response);
    }
    const { socket } = request;
    if (pipelined.get(socket) === MOST_PIPELINED) {
      stopParsing(socket);
      socket.destroy();
      return;
    }
    const count = (change: number): unknown =>
      pipelined.set(socket, (pipelined.get(socket) ?? 0) + change);
    count(1);
    // Until then it never hears that the connection has closed, and would keep whatever it held.
    response.once('socket', () => {
      count(-1);
      app(request, response);
    });
  };
}
