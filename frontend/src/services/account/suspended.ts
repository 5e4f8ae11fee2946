import { call } from '../api/call.ts';
import { isRefusal } from '../failures.ts';
import { wipeUser } from './deletedUsers.ts';

/** A sign-in that had the right password, and was refused because its account is suspended. */
export interface SuspendedSignIn {
  credentials: { email: string; password: string };
  userId: string;
  /** The reason and the contact, in the server's words. */
  explanation: string;
}

export function asSuspendedSignIn(
  error: unknown,
  credentials: SuspendedSignIn['credentials'],
): SuspendedSignIn | undefined {
  return isRefusal(error, 'suspended') && error.fields?.userId
    ? { credentials, userId: error.fields.userId, explanation: error.message }
    : undefined;
}

export async function deleteSuspendedAccount({
  credentials,
  userId,
}: SuspendedSignIn): Promise<void> {
  await call('deleteSuspendedAccount', { body: credentials }, { userId });
  await wipeUser(userId);
}
