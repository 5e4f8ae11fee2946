import { Refusal, type RefusalCode } from '@wlc/domain';

/** No answer came, or the one that came was not our server's. */
export class Unreachable extends Error {
  constructor(message = 'No connection') {
    super(message);
  }
}

/** A change went out and got no answer, so the server may have made it. */
export class Unconfirmed extends Unreachable {
  constructor() {
    super('No connection, so it is not known whether this went through. It is safe to try again.');
  }
}

/** Our server did what was asked, and answered in a form that this app cannot read. */
export class UnreadableReply extends Error {
  constructor() {
    super('The app could not read the server’s answer. Please update the app.');
  }
}

/** A fault on this device, with a message fit to show. */
export class DeviceFault extends Error {}

export function messageOf(error: unknown): string {
  return [Refusal, Unreachable, UnreadableReply, DeviceFault].some(kind => error instanceof kind)
    ? (error as Error).message
    : 'Something went wrong. Please try again.';
}

export function isRefusal(error: unknown, code: RefusalCode): error is Refusal {
  return error instanceof Refusal && error.code === code;
}

// Timed out, app too old and rate limited: none of these is about what was asked.
const TEMPORARY_STATUSES = [408, 426, 429];

/** The same request may well succeed later. */
export function isTemporary(error: unknown): boolean {
  return (
    error instanceof Unreachable ||
    (error instanceof Refusal && (error.status >= 500 || TEMPORARY_STATUSES.includes(error.status)))
  );
}

/** The server has said that the thing is not, or no longer, the caller's to see. */
export function isForbiddenOrNotFound(error: unknown): error is Refusal {
  return error instanceof Refusal && (error.status === 403 || error.status === 404);
}

/** Nothing is wrong with what was sent: it can wait for the server, or for its owner's next sign-in. */
export function isWorthKeeping(error: unknown): boolean {
  return isTemporary(error) || isSignInTrouble(error);
}

export function isSignInTrouble(error: unknown): boolean {
  return error instanceof Refusal && error.status === 401;
}
