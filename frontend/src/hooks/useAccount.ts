import { useQuery } from '@tanstack/react-query';
import { mapEdit, type Account, type PublicProfile } from '@wlc/domain';
import { useEffect, useRef } from 'react';
import { call, type Arguments } from '../services/api/call.ts';
import { applyBlock } from '../services/blocks.ts';
import { keyFor, queryClient } from '../services/cache/queryClient.ts';
import {
  describePhotos,
  keysOf,
  photosWithKeys,
  saveWithPhotos,
} from '../services/photos/formPhotos.ts';
import type { ChosenPhoto } from '../services/photos/types.ts';
import type { EditedRecord, RecordEditor } from '../services/recordEditor.ts';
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
  const profile = useRecord('getUser', { params: { id } });
  // A block may have been made or lifted on another device, or by a request that lost its reply.
  const wasBlocked = useRef(false);
  useWhenFetched(profile.data, profile.updatedAt, ({ blocked }) => {
    if (blocked !== wasBlocked.current) {
      void applyBlock(id, blocked);
    }
  });
  useEffect(() => void (wasBlocked.current = profile.data?.blocked ?? false));
  return profile;
}

export function useSupportContact(): string | null | undefined {
  return useQuery({ queryKey: keyFor('getAbout'), queryFn: () => call('getAbout') }).data
    ?.supportContact;
}

/** Why the server signed the last user out, if it did. */
export function useSignOutReason(): string | undefined {
  const id = useAuth(state => state.signedOutByServer?.id) ?? '';
  const { data, isPending } = useQuery({
    queryKey: keyFor('getDeletion', { params: { id } }),
    queryFn: () => call('getDeletion', { params: { id } }),
    enabled: id !== '',
  });
  if (isPending) {
    return undefined;
  }
  return data?.deleted
    ? 'You were signed out because this account has been deleted.'
    : 'You were signed out, because your password was changed, this sign-in had expired or your account was suspended. Anything unsent is kept for when you sign in again.';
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

export interface ProfileValues {
  displayName: string;
  goal: string;
  photos: ChosenPhoto[];
}

export function profileValuesOf({ displayName, goal, avatarUrl }: Account): ProfileValues {
  return {
    displayName: displayName ?? '',
    goal: goal ?? '',
    photos: photosWithKeys(avatarUrl?.split('/').at(-1)),
  };
}

const PROFILE: EditedRecord<ProfileValues> = {
  describe: { photos: describePhotos },
  async fetch() {
    const account = await call('getAccount');
    rememberAccount(account);
    return profileValuesOf(account);
  },
  async send(edit) {
    const body = mapEdit(edit, ({ displayName, goal, photos }: Partial<ProfileValues>) => ({
      displayName: displayName || undefined,
      goal: goal === '' ? null : goal,
      avatarKey: photos && (keysOf(photos)[0] ?? null),
    }));
    rememberAccount(await call('updateProfile', { body }));
  },
};

export function saveProfile(
  editor: RecordEditor<ProfileValues>,
  values: ProfileValues,
): Promise<void> {
  return saveWithPhotos(editor, values, PROFILE);
}
