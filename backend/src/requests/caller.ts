import type { Role } from '@wlc/domain';

/** The signed-in user who sent a request. */
export interface Caller {
  id: string;
  role: Role;
  signInId: string;
  /** The phone's zone: an IANA name, or an offset such as `+05:30`. */
  timeZone: string;
}
