import { Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { findCredential } from './credentials.ts';

/**
 * A request that has set a password is refused when it comes again, just as a mistaken one is. This
 * adds `fields.requestId` to the refusal of a repeat, so that its sender can tell the two apart.
 */
export async function markingRepeats<Result>(
  { db }: Context,
  { requestId, ...owner }: { requestId?: string } & ({ email: string } | { userId: string }),
  setPassword: Promise<Result>,
): Promise<Result> {
  try {
    return await setPassword;
  } catch (error) {
    if (
      requestId !== undefined &&
      error instanceof Refusal &&
      error.fields &&
      (await findCredential(db, owner))?.passwordRequestId === requestId
    ) {
      error.fields.requestId = 'An earlier request with this id has set the password.';
    }
    throw error;
  }
}
