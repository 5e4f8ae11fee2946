import type { IncomingMessage } from 'node:http';
import { Refusal } from '@wlc/domain';
import type { ErrorRequestHandler } from 'express';
import { ConnectionError } from 'sequelize';
import { isOutOfSpace } from '../config/disk.ts';
import { codeOf, describeError } from '../config/log.ts';
import type { Context } from '../context/context.ts';
import { RateRefusal } from '../rateLimits/rateRefusal.ts';
import { senderOf } from './senders.ts';

// A phone keeps trying after a 503, where an hour of 500s would mark its item "Not sent".
const TEMPORARY_FAULTS = [
  'SQLITE_BUSY',
  'SQLITE_BUSY_RECOVERY',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_LOCK_DEADLOCK',
  'PROTOCOL_CONNECTION_LOST',
  'ECONNRESET',
];

/** What to tell the caller of any error. An error that is not the caller's doing is logged. */
export function refusalFor({ log }: Context, error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  // Express raises these itself, for a broken path or an impossible range.
  const { status = 500 } = error as { status?: number };
  if (status < 500) {
    return new Refusal(status === 404 ? 'not_found' : 'malformed');
  }
  log.error('request failed', describeError(error));
  const isTemporary =
    error instanceof ConnectionError ||
    isOutOfSpace(error) ||
    TEMPORARY_FAULTS.includes(String(codeOf(error)));
  return new Refusal(isTemporary ? 'unavailable' : 'internal');
}

/** A refusal waits for a turn too, or a flood of them would be as fast as its sender can make it. */
export function turnToRefuse(context: Context, request: IncomingMessage): Promise<void> {
  const nothing = (): void => undefined;
  return context.queues.turns.run(senderOf(context, request, 'refused'), nothing).catch(nothing);
}

export function answerWithRefusal(context: Context): ErrorRequestHandler {
  return async (error: unknown, request, response, _next) => {
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const refusal = refusalFor(context, error);
    await turnToRefuse(context, request);
    if (refusal instanceof RateRefusal) {
      response.set('Retry-After', String(refusal.retryAfterSeconds));
    }
    response.status(refusal.status).type('json').json(refusal);
  };
}
