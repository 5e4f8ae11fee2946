import { Refusal } from '@wlc/domain';

/** No answer came, or the one that came was not our server's. */
export class Unreachable extends Error {
  constructor() {
    super('No connection');
  }
}

/** A fault on this device, with a message fit to show. */
export class DeviceFault extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Refusal || error instanceof Unreachable || error instanceof DeviceFault
    ? error.message
    : 'Something went wrong. Please try again.';
}

/** The server has said that the thing is not, or no longer, the caller's to see. */
export function isForbiddenOrNotFound(error: unknown): error is Refusal {
  return error instanceof Refusal && (error.status === 403 || error.status === 404);
}
