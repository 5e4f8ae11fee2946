import { Refusal } from '@wlc/domain';

/** No answer came, or the one that came was not our server's. */
export class Unreachable extends Error {
  constructor() {
    super('No connection');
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

/** The server has said that the thing is not, or no longer, the caller's to see. */
export function isForbiddenOrNotFound(error: unknown): error is Refusal {
  return error instanceof Refusal && (error.status === 403 || error.status === 404);
}
