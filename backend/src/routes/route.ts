import {
  fillPath,
  idField,
  parseOrRefuse,
  Refusal,
  type Endpoint,
  type ParamsOf,
  type Parsed,
} from '@wlc/domain';
import type { IRouter, Request, Response } from 'express';
import type { Context } from '../context/context.ts';
import { admitVisitor, authenticate } from '../middleware/authenticate.ts';
import { readJson } from '../middleware/bodies.ts';
import { senderOf } from '../middleware/senders.ts';
import { storeWithinLimits } from '../middleware/storageLimits.ts';
import type { Sender } from '../rateLimits/fairQueue.ts';
import type { Caller } from '../requests/caller.ts';
import { replayDespite, type Created } from '../requests/replay.ts';
import { costOf, type Cost } from './costs.ts';

export interface Call<E extends Endpoint> {
  caller: E extends { open: true } ? undefined : Caller;
  params: ParamsOf<E>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
  address: () => string;
  sender: Sender;
  request: Request;
  response: Response;
}

/** JSON that is the same for everyone, and too large to write out each time. */
type SerialisedReply = Buffer;

type Reply<E extends Endpoint> = Parsed<E, 'reply'>;
type Answer<E extends Endpoint> = E extends { creates: true }
  ? Promise<Created<Reply<E>>>
  : E extends { reply: unknown }
    ? Promise<Reply<E>> | Reply<E> | Promise<SerialisedReply>
    : Promise<void>;

/** The caller's stored record with this id, if there is one. */
type Replay<E extends Endpoint> = (caller: Caller, id: string) => Promise<Reply<E> | undefined>;

/**
 * Serves one endpoint: authenticates, validates, applies `costs.ts`, calls `handle` and answers.
 * `replay` lets a repeated create succeed even when its body or a limit would be refused.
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
  } else if (Buffer.isBuffer(answer)) {
    response.type('json').send(answer);
  } else if (endpoint.reply) {
    response.json(answer);
  } else if (!endpoint.download) {
    response.status(204).end();
  }
}

/** A body once it has been validated, or why it is refused. A replay needs only its id. */
interface CheckedBody {
  id?: string;
  body?: unknown;
  refusal?: unknown;
}

function checkBody(schema: NonNullable<Endpoint['body']>, sent: { id?: unknown }): CheckedBody {
  try {
    const body = parseOrRefuse(schema, sent);
    return { id: (body as { id?: string }).id, body };
  } catch (refusal) {
    return { id: idField.safeParse(sent.id).data, refusal };
  }
}

/** Runs a request's work when its turn comes, in the queue for its kind. */
function inQueue(
  { queues }: Context,
  { endpoint, cost }: { endpoint: Endpoint; cost: Cost },
  sender: Sender,
  work: () => Promise<void>,
): Promise<void> {
  const queue = cost.queue ?? (endpoint.method === 'get' ? 'none' : 'writes');
  if (queue === 'none') {
    return queues.turns.run(sender, work);
  }
  // Passwords and uploads spend their time off the event loop.
  const needsTurn = queue === 'writes' || queue === 'exports';
  return queues[queue].run(sender, needsTurn ? () => queues.turns.run(sender, work) : work);
}

export function routesOn(router: IRouter, context: Context): Route {
  return (endpoint, handle, replay) => {
    const path = fillPath(endpoint.path, name => `:${name}`);
    const cost = costOf(endpoint);

    router[endpoint.method](path, async (request: Request, response: Response) => {
      const caller = endpoint.open ? undefined : await authenticate(context, request);
      const sender = caller
        ? senderOf(context, request, caller.id)
        : await admitVisitor(context, request, path);
      const schema = endpoint.body;
      const { id, body, refusal }: CheckedBody = schema
        ? await readJson(context.queues, { request, response, sender }, sent =>
            checkBody(schema, sent),
          )
        : {};
      const replayOr = (reason: unknown): Promise<unknown> =>
        replayDespite(reason, { id }, stored => caller && replay?.(caller, stored));

      async function answer(): Promise<unknown> {
        if (refusal) {
          return replayOr(refusal);
        }
        const call = {
          caller,
          params: paramsOf(request),
          query: endpoint.query && parseOrRefuse(endpoint.query, request.query),
          body,
          address: () => sender.address,
          sender,
          request,
          response,
        };
        const store = async (): Promise<unknown> => handle(call as Parameters<typeof handle>[0]);
        if (caller && cost.daily) {
          const use = { kind: cost.daily, who: caller.id, amount: cost.amount?.(body as never) };
          return storeWithinLimits(context, use, store, async reason =>
            (await cost.isRepeat?.(context.db, caller, call as never)) ? store() : replayOr(reason),
          );
        }
        if (cost.needsRoom) {
          await context.disk.requireRoom();
        }
        return store();
      }

      // Before signing in, people at one address are told apart by the e-mail that they give.
      const email = caller ? undefined : (body as { email?: string } | undefined)?.email;
      await inQueue(
        context,
        { endpoint, cost },
        email ? { ...sender, account: email } : sender,
        async () => send(endpoint, response, await answer()),
      );
    });
  };
}
