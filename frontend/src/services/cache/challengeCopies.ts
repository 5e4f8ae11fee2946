import type { Challenge, Home, Page } from '@wlc/domain';
import { refreshHome } from './home.ts';
import { cacheSaved } from './persistence.ts';
import { cancelFetches, editCached, isPaged, keyFor, queryClient, refresh } from './queryClient.ts';

// A challenge is cached on its own, inside Home and inside lists.
export const CHALLENGE_HOLDERS = ['getHome', 'listChallenges', 'getChallenge'] as const;

export function editChallenge(id: string, edit: (challenge: Challenge) => Challenge): void {
  const editIfIt = (challenge: Challenge): Challenge =>
    challenge.id === id ? edit(challenge) : challenge;
  editCached('getChallenge', edit, { params: { id } });
  editCached('listChallenges', page => ({ ...page, items: page.items.map(editIfIt) }));
  editCached('getHome', home => ({
    ...home,
    featured: home.featured && editIfIt(home.featured),
    challenges: home.challenges.map(editIfIt),
  }));
}

function challengesIn(data: unknown): (Challenge | null)[] {
  if (isPaged(data)) {
    return (data.pages as Page<Challenge>[]).flatMap(page => page.items);
  }
  const home = data as Home;
  return [...home.challenges, home.featured];
}

/** The freshest copy from Home or a list, if one is newer than `than`. */
export function newerCopyOf(id: string, than: number): Challenge | undefined {
  return ['getHome', 'listChallenges']
    .flatMap(name => queryClient.getQueryCache().findAll({ queryKey: [name] }))
    .filter(({ state }) => state.dataUpdatedAt > than)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => challengesIn(state.data))
    .find((challenge): challenge is Challenge => challenge?.id === id);
}

/** The freshest copy on this device. */
export function cachedChallenge(id: string): Challenge | undefined {
  const own = queryClient.getQueryState<Challenge>(keyFor('getChallenge', { params: { id } }));
  return newerCopyOf(id, own?.dataUpdatedAt ?? 0) ?? own?.data;
}

/** Refetches what is on screen, after anything that moves seats, entries or scores. */
export function refreshChallenges(): void {
  refresh(
    ...CHALLENGE_HOLDERS,
    'listMyEntries',
    'getLeaderboard',
    'listParticipants',
    'getAccount',
  );
}

/** Stores a challenge that was just joined or changed, so that it works offline from now on. */
export async function cacheChallenge(challenge: Challenge): Promise<Challenge> {
  const { id, me } = challenge;
  await cancelFetches(...CHALLENGE_HOLDERS);
  editChallenge(id, () => challenge);
  queryClient.setQueryData(keyFor('getChallenge', { params: { id } }), challenge);
  editCached('getHome', home =>
    me?.state === 'active' && !home.challenges.some(other => other.id === id)
      ? { ...home, challenges: [...home.challenges, challenge] }
      : home,
  );
  refreshChallenges();
  void refreshHome();
  await cacheSaved();
  return challenge;
}
