import { Refusal } from '@wlc/domain';
import type { ErrorRequestHandler } from 'express';
import { ConnectionError, TimeoutError } from 'sequelize';
import { describeError } from '../config/log.ts';
import type { Context } from '../services/context.ts';
import { RateRefusal } from '../services/rateLimits.ts';

/** What to tell the caller of any error. One that is not the caller's doing is logged. */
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
  const passing = error instanceof ConnectionError || error instanceof TimeoutError;
  return new Refusal(passing ? 'unavailable' : 'internal');
}

export function answerWithRefusal(context: Context): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const refusal = refusalFor(context, error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (refusal instanceof RateRefusal) {
      response.set('Retry-After', String(refusal.retryAfterSeconds));
    }
    response.status(refusal.status).type('json').json(refusal);
  };
}
