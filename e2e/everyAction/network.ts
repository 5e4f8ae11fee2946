import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { endpoints, fillPath, HEADERS, Refusal, type EndpointName } from '@wlc/domain';
import { WebSocket, WebSocketServer } from 'ws';

/** A route, or the one socket frame that changes something. */
export type Route = EndpointName | 'message.send';

/** `lose replies` loses every reply, from the moment that the route's request has passed. */
type Fault = 'hold' | 'refuse' | 'lose one reply' | 'lose replies';

export const REFUSAL = new Refusal('forbidden', 'The server will not have that.');

function isRequestTo(route: Route, { method, url = '' }: http.IncomingMessage) {
  const endpoint = route !== 'message.send' && endpoints[route];
  return (
    endpoint &&
    method === endpoint.method.toUpperCase() &&
    new RegExp(`^${fillPath(endpoint.path, () => '[^/]+')}$`).test(url)
  );
}

/** Carries a browser's requests and socket frames to the real server, with a fault on one route. */
export class Network {
  url = '';
  /** How often the present fault has struck the route. */
  strikes = 0;
  private fault: Fault | undefined;
  private hasRoutePassed = false;
  private held: (() => void)[] = [];
  private readonly target: { url: string; now(): number };
  private readonly route: Route;
  private readonly sockets = new WebSocketServer({ noServer: true });
  private readonly server = http
    .createServer((request, response) => this.relayRequest(request, response))
    .on('upgrade', (request, connection, head) => this.relaySocket(request, connection, head));

  constructor(target: Network['target'], route: Route) {
    this.target = target;
    this.route = route;
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  stop() {
    this.cutSockets();
    this.server.close().closeAllConnections();
  }

  inject(fault: Fault) {
    this.fault = fault;
    this.strikes = 0;
    this.hasRoutePassed = false;
  }

  mend() {
    this.fault = undefined;
    this.held.splice(0).forEach(pass => pass());
  }

  cutSockets() {
    this.sockets.clients.forEach(socket => socket.terminate());
  }

  private admit(isOnRoute: boolean, pass: () => void, refuse: () => void) {
    if (isOnRoute && this.fault === 'hold') {
      this.strikes += 1;
      this.held.push(pass);
    } else if (isOnRoute && this.fault === 'refuse') {
      this.strikes += 1;
      refuse();
    } else {
      this.hasRoutePassed ||= isOnRoute;
      pass();
    }
  }

  private losesReply(isOnRoute: boolean) {
    const isLost =
      (this.fault === 'lose replies' && this.hasRoutePassed) ||
      (this.fault === 'lose one reply' && isOnRoute && this.strikes === 0);
    this.strikes += Number(isLost && isOnRoute);
    return isLost;
  }

  private relayRequest(request: http.IncomingMessage, response: http.ServerResponse) {
    const { method, headers, url } = request;
    const isOnRoute = isRequestTo(this.route, request);
    const pass = () => {
      const onward = http.request(this.target.url + url, { method, headers }, reply => {
        reply.on('error', () => response.destroy());
        if (this.losesReply(isOnRoute)) {
          reply.resume();
          // Cut short, not silent: Chromium would resend by itself, and the app would see no fault.
          request.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 1\r\n\r\n');
        } else {
          reply.pipe(response.writeHead(reply.statusCode!, reply.headers));
        }
      });
      request
        .on('error', () => onward.destroy())
        .pipe(onward.on('error', () => response.destroy()));
    };
    this.admit(isOnRoute, pass, () =>
      response
        .writeHead(REFUSAL.status, {
          'Content-Type': 'application/json',
          [HEADERS.serverTime]: new Date(this.target.now()).toISOString(),
        })
        .end(JSON.stringify(REFUSAL)),
    );
  }

  private relaySocket(request: http.IncomingMessage, connection: Duplex, head: Buffer) {
    const server = new WebSocket(
      this.target.url.replace(/^http/, 'ws') + request.url,
      request.headers['sec-websocket-protocol']?.split(/\s*,\s*/),
    );
    connection.on('error', () => connection.destroy()).on('close', () => server.terminate());
    server.on('error', () => connection.destroy()).on('close', () => connection.destroy());
    server.on('open', () =>
      this.sockets.handleUpgrade(request, connection, head, app => this.relayFrames(app, server)),
    );
  }

  private relayFrames(app: WebSocket, server: WebSocket) {
    app.on('message', data => {
      const { type, id } = JSON.parse(String(data));
      this.admit(
        type === this.route,
        () => server.send(String(data)),
        () => app.send(JSON.stringify({ type: 'error', id, ...REFUSAL.toJSON() })),
      );
    });
    server.on('message', data => {
      const isEcho = JSON.parse(String(data)).type === 'message.new';
      if (this.losesReply(isEcho && this.route === 'message.send')) {
        // A socket loses a frame only by breaking.
        app.terminate();
      } else {
        app.send(String(data));
      }
    });
  }
}
