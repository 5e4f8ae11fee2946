import { useQuery } from '@tanstack/react-query';
import type { Account, PublicProfile } from '@wlc/domain';
import { useRef } from 'react';
import { call, type Arguments } from '../services/api/call.ts';
import { keyOf } from '../services/api/media.ts';
import { keyFor, queryClient } from '../services/cache/queryClient.ts';
import type { ChosenPhoto } from '../services/photos/types.ts';
import { rememberAccount, saveSignIn, useAuth } from '../store/auth.ts';
import { useRecord, useWhenFetched, type Loaded } from './useQueries.ts';

/** For screens behind the sign-in. During their last render it is still the account that left. */
export function useAccount(): Account {
  const account = useAuth(state => state.signIn?.user);
  const latest = useRef(account);
  latest.current = account ?? latest.current;
  return latest.current as Account;
}

/** Brings the stored account up to date whenever the screen comes into focus. */
export function useAccountRefresh(): () => Promise<unknown> {
  const { data, refetch, updatedAt } = useRecord('getAccount');
  useWhenFetched(data, updatedAt, rememberAccount);
  return refetch;
}

export function useFreshAccessToken(): {
  accessToken: string | undefined;
  renewIfStale: () => void;
} {
  return {
    accessToken: useAuth(state => state.signIn?.accessToken),
    // Any call refreshes a stale token. The cache makes a screenful of failed photos share one.
    renewIfStale: () =>
      void queryClient.prefetchQuery({
        queryKey: keyFor('getAccount'),
        queryFn: () => call('getAccount'),
      }),
  };
}

export function usePublicProfile(id: string): Loaded<PublicProfile> {
  return useRecord('getUser', { params: { id } });
}

export function useSupportContact(): string | null | undefined {
  return useQuery({ queryKey: keyFor('getAbout'), queryFn: () => call('getAbout') }).data
    ?.supportContact;
}

export async function authenticate(
  way: 'signIn' | 'signUp',
  body: Arguments<'signIn'>['body'],
): Promise<void> {
  await saveSignIn(await call(way, { body }));
}

export async function resetPassword(body: Arguments<'resetPassword'>['body']): Promise<void> {
  await call('resetPassword', { body });
}

export async function changePassword(body: Arguments<'changePassword'>['body']): Promise<void> {
  await call('changePassword', { body });
}

export async function changeEmail(body: Arguments<'changeEmail'>['body']): Promise<void> {
  rememberAccount(await call('changeEmail', { body }));
}

export async function saveProfile(
  profile: Arguments<'updateProfile'>['body'],
  avatar: ChosenPhoto | undefined,
): Promise<void> {
  const avatarKey = avatar ? await keyOf(avatar) : null;
  rememberAccount(await call('updateProfile', { body: { ...profile, avatarKey } }));
}
