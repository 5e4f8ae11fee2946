import { currentSignIn, saveSignIn } from '../../store/auth.ts';
import { call } from '../api/call.ts';
import { revokeTokens } from '../api/client.ts';
import { switchUserData } from '../userData.ts';
import { wipeUser } from './deletedUsers.ts';

/** Signs out at once, without waiting for the server. */
export async function signOut(): Promise<void> {
  const signIn = currentSignIn();
  void (signIn && revokeTokens(signIn));
  await saveSignIn(null);
}

export async function deleteAccount(password: string): Promise<void> {
  const userId = currentSignIn()?.user.id ?? '';
  await call('deleteAccount', { body: { password } });
  await saveSignIn(null);
  await switchUserData();
  await wipeUser(userId);
}
