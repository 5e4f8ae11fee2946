import { currentSignIn, saveSignIn } from '../../store/auth.ts';
import { call } from '../api/call.ts';
import { switchUserData } from '../userData.ts';
import { wipeUser } from './deletedUsers.ts';

const SIGN_OUT_WAIT_MS = 5000;

/** Signing out works offline too; the server then forgets the unused sign-in by itself. */
export async function signOut(): Promise<void> {
  await call('signOut', {}, { timeout: SIGN_OUT_WAIT_MS }).catch(() => undefined);
  await saveSignIn(null);
}

export async function deleteAccount(password: string): Promise<void> {
  const userId = currentSignIn()?.user.id ?? '';
  await call('deleteAccount', { body: { password } });
  await saveSignIn(null);
  await switchUserData();
  await wipeUser(userId);
}
