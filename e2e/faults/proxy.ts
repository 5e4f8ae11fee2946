import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

export type Fault = 'drop request' | 'drop reply' | 'hang' | 'login page' | 408 | 429 | 500 | 503;

/** Stands between the app and the real server, and does to each request what `decide` says. */
export class FaultProxy {
  /** A request is named as `'POST /entries'`. */
  decide: (request: string) => Fault | undefined = () => undefined;
  /** Each request that the server answered, with its status. */
  answered: string[] = [];
  faults = 0;
  private server = http.createServer((request, response) => this.relay(request, response));
  private target: { url: string; now(): number };

  constructor(target: FaultProxy['target']) {
    this.target = target;
  }

  async listen() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  cutAll() {
    this.server.closeAllConnections();
  }

  close() {
    this.server.close();
    this.cutAll();
  }

  /** Injects each fault into the first request of that name, and no later one. */
  once(faults: Record<string, Fault>) {
    const left = new Map(Object.entries(faults));
    this.decide = request => {
      const fault = left.get(request);
      left.delete(request);
      return fault;
    };
  }

  private relay(request: http.IncomingMessage, response: http.ServerResponse) {
    const name = `${request.method} ${request.url}`;
    const fault = this.decide(name);
    this.faults += Number(fault !== undefined);
    if (fault === 'drop request') {
      response.destroy();
    } else if (fault === 'login page') {
      response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Accept our terms</h1>');
    } else if (typeof fault === 'number') {
      const body = {
        code: { 408: 'unavailable', 429: 'rate_limited', 500: 'internal', 503: 'unavailable' }[
          fault
        ],
        message: `Failed with ${fault}`,
      };
      const ours =
        fault === 408 ? {} : { 'X-Server-Time': new Date(this.target.now()).toISOString() };
      response
        .writeHead(fault, { 'Content-Type': 'application/json', ...ours })
        .end(JSON.stringify(body));
    } else if (fault !== 'hang') {
      const { method, headers } = request;
      const onward = http.request(this.target.url + request.url, { method, headers }, reply => {
        this.answered.push(`${name} ${reply.statusCode}`);
        reply.on('error', () => response.destroy());
        if (fault === 'drop reply') {
          reply.resume();
          response.destroy();
        } else {
          reply.pipe(response.writeHead(reply.statusCode!, reply.headers));
        }
      });
      request
        .on('error', () => onward.destroy())
        .pipe(onward.on('error', () => response.destroy()));
    }
  }
}
