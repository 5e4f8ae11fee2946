import {
  fillPath,
  parseOrRefuse,
  Refusal,
  type Endpoint,
  type ParamsOf,
  type Parsed,
} from '@wlc/domain';
import type { IRouter, Request, Response } from 'express';
import type { Context } from '../context/context.ts';
import { addressOf, authenticate } from '../middleware/authenticate.ts';
import { readJson } from '../middleware/bodies.ts';
import type { Caller } from '../requests/caller.ts';
import { replayDespite, type Created } from '../requests/replay.ts';

export interface Call<E extends Endpoint> {
  caller: E extends { open: true } ? undefined : Caller;
  params: ParamsOf<E>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
  address: () => string;
  request: Request;
  response: Response;
}

type Reply<E extends Endpoint> = Parsed<E, 'reply'>;
type Answer<E extends Endpoint> = E extends { creates: true }
  ? Promise<Created<Reply<E>>>
  : E extends { reply: unknown }
    ? Promise<Reply<E>> | Reply<E>
    : Promise<void>;

/** The caller's stored record with this id, if there is one. */
type Replay<E extends Endpoint> = (caller: Caller, id: string) => Promise<Reply<E> | undefined>;

/**
 * Serves one endpoint: authenticates, limits, validates, calls `handle` and sends its answer.
 * `replay` lets a repeated create succeed even when the rest of its body would be refused.
 */
export type Route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Answer<E>,
  replay?: Replay<E>,
) => void;

/** Every parameter is an id or a key, and those are lower case. */
function paramsOf(request: Request): Record<string, string> {
  const params = Object.entries(request.params as Record<string, string>);
  if (!params.every(([, value]) => /^[\da-f-]{32,36}$/i.test(value))) {
    throw new Refusal('not_found');
  }
  return Object.fromEntries(params.map(([name, value]) => [name, value.toLowerCase()]));
}

function send(endpoint: Endpoint, response: Response, answer: unknown): void {
  if (endpoint.creates) {
    const { record, isNew } = answer as Created<unknown>;
    response.status(isNew ? 201 : 200).json(record);
  } else if (endpoint.reply) {
    response.json(answer);
  } else if (!endpoint.download) {
    response.status(204).end();
  }
}

export function routesOn(router: IRouter, context: Context): Route {
  return (endpoint, handle, replay) => {
    const path = fillPath(endpoint.path, name => `:${name}`);
    router[endpoint.method](path, async (request: Request, response: Response) => {
      const caller = endpoint.open ? undefined : await authenticate(context, request);
      const sent = endpoint.body && (await readJson(request, response));
      let body: unknown;
      try {
        body = endpoint.body && parseOrRefuse(endpoint.body, sent);
      } catch (refusal) {
        const replayed = await replayDespite(refusal, sent, id => caller && replay?.(caller, id));
        return send(endpoint, response, replayed);
      }
      const call = {
        caller,
        params: paramsOf(request),
        query: endpoint.query && parseOrRefuse(endpoint.query, request.query),
        body,
        address: () => addressOf(request),
        request,
        response,
      };
      send(endpoint, response, await handle(call as Parameters<typeof handle>[0]));
    });
  };
}
