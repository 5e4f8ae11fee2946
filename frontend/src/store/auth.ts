import { signedInSchema, type Account, type SignedIn } from '@wlc/domain';
import { create } from 'zustand';
import { disk } from '../storage/disk.ts';
import { MIGRATIONS } from '../storage/migrations.ts';
import { storedFormat } from '../storage/storedFormat.ts';
import { tellOtherTabs } from '../device/otherTabs';

const KEY = 'signIn';
const format = storedFormat(MIGRATIONS.signIn, signedInSchema);

interface AuthState {
  signIn: SignedIn | null;
  /** The account whose sign-in the server ended, until someone signs in again. */
  signedOutByServer: Account | null;
}

export const useAuth = create<AuthState>(() => ({ signIn: null, signedOutByServer: null }));

export function currentSignIn(): SignedIn | null {
  return useAuth.getState().signIn;
}

export async function restoreSignIn(): Promise<void> {
  useAuth.setState({ signIn: (await format.read(KEY)) ?? null });
}

export async function saveSignIn(
  signIn: SignedIn | null,
  signedOutByServer: Account | null = null,
): Promise<void> {
  useAuth.setState({ signIn, signedOutByServer });
  await (signIn ? format.write(KEY, signIn) : disk.removeItem(KEY));
  tellOtherTabs('signIn');
}

/** Changes the present sign-in. A full disk only costs a refresh after the next start. */
export function amendSignIn(changes: Partial<SignedIn>): void {
  const signIn = currentSignIn();
  if (signIn) {
    saveSignIn({ ...signIn, ...changes }).catch(() => undefined);
  }
}

export function rememberAccount(user: Account): void {
  const known = currentSignIn()?.user;
  if (known?.id === user.id && JSON.stringify(known) !== JSON.stringify(user)) {
    amendSignIn({ user });
  }
}
