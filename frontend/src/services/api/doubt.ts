import { Unconfirmed, Unreachable } from '../failures.ts';

/** What to report of a new try after an unanswered one, which the server may still hold. */
export function keepingDoubt(error: unknown): unknown {
  return error instanceof Unreachable ? new Unconfirmed() : error;
}
