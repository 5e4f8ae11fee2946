import { Refusal } from '@wlc/domain';
import type { ErrorRequestHandler } from 'express';
import { ConnectionError } from 'sequelize';
import { describeError } from '../config/log.ts';
import type { Context } from '../context/context.ts';
import { RateRefusal } from '../rateLimits/rateLimits.ts';

// A phone keeps trying after a 503, where an hour of 500s would mark its item "Not sent".
const TEMPORARY_FAULTS = [
  'ENOSPC',
  'SQLITE_FULL',
  'SQLITE_BUSY',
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
  const described = describeError(error);
  log.error('request failed', described);
  const isTemporary =
    error instanceof ConnectionError || TEMPORARY_FAULTS.includes(String(described.code));
  return new Refusal(isTemporary ? 'unavailable' : 'internal');
}

export function answerWithRefusal(context: Context): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const refusal = refusalFor(context, error);
    if (refusal instanceof RateRefusal) {
      response.set('Retry-After', String(refusal.retryAfterSeconds));
    }
    response.status(refusal.status).type('json').json(refusal);
  };
}
