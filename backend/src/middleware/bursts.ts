import type { RequestListener } from 'node:http';
import { backlog } from '../config/backlog.ts';
import type { Context } from '../context/context.ts';
import { senderOf } from './senders.ts';

/** Lets a few of an address's requests in at a time. The rest of a burst waits, having cost little. */
export function spreadBursts(context: Context, app: RequestListener): RequestListener {
  const { arrivals } = context.queues;
  return (request, response) => {
    arrivals
      .run(senderOf(context, request, ''), () => {
        app(request, response);
        return backlog.cleared();
      })
      .catch(() => request.socket.destroy());
  };
}
