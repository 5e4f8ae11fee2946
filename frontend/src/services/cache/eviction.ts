import type { Query } from '@tanstack/react-query';
import type { EndpointName, Post } from '@wlc/domain';
import { isForbiddenOrNotFound } from '../failures.ts';
import { editCached, queryClient, removeFromList } from './queryClient.ts';

export const FEEDS = ['listGroupPosts', 'listUserPosts'] as const;

/** The replies that hold posts and comments. */
export const WRITINGS = [...FEEDS, 'getPost', 'listComments'] as const;

function evictPosts(isGone: (post: Post) => boolean): void {
  FEEDS.forEach(feed => removeFromList(feed, isGone));
  queryClient
    .getQueriesData<Post>({ queryKey: ['getPost'] })
    .forEach(([, post]) => post && isGone(post) && emptyAllOf(post.id));
}

/** Forgets someone's posts, comments and chat messages, so that none returns offline. */
export function evictWritingsOf(userId: string): void {
  evictPosts(post => post.authorId === userId);
  removeFromList('listComments', ({ authorId }) => authorId === userId);
  removeFromList('listMessages', ({ senderId }) => senderId === userId);
}

/** For each kind of record, how to take it out of the other replies that hold a copy. */
const EVICT_COPIES = {
  getPost: id => evictPosts(post => post.id === id),
  getUser(id) {
    evictWritingsOf(id);
    removeFromList('listParticipants', ({ userId }) => userId === id);
    removeFromList('getLeaderboard', ({ userId }) => userId === id);
  },
  getGroup(id) {
    evictPosts(post => post.groupId === id);
    removeFromList('listGroups', group => group.id === id);
    editCached('getHome', home => ({
      ...home,
      groups: home.groups.filter(group => group.id !== id),
    }));
  },
  getChallenge(id) {
    removeFromList('listChallenges', challenge => challenge.id === id);
    editCached('getHome', home => ({
      ...home,
      featured: home.featured?.id === id ? null : home.featured,
      challenges: home.challenges.filter(challenge => challenge.id !== id),
    }));
  },
} satisfies Partial<Record<EndpointName, (id: string) => void>>;

type RecordRoute = keyof typeof EVICT_COPIES;

function idOf({ queryKey }: Query): string | undefined {
  return (queryKey[1] as { params?: { id?: string } }).params?.id;
}

function empty(query: Query): void {
  query.setState({ data: undefined, dataUpdatedAt: 0 });
}

function emptyAllOf(id: string): void {
  queryClient
    .getQueryCache()
    .findAll({ predicate: query => idOf(query) === id })
    .forEach(empty);
}

/** Forgets a record that is gone, all that belongs to it and each copy, so that none returns offline. */
export function evict(route: RecordRoute, id: string): void {
  emptyAllOf(id);
  EVICT_COPIES[route](id);
}

/** From now on, whatever the server answers with 403 or 404 leaves the cache. */
export function evictWhatIsRefused(): void {
  queryClient.getQueryCache().subscribe(event => {
    const error: unknown =
      event.type === 'updated' && event.action.type === 'error' && event.action.error;
    if (isForbiddenOrNotFound(error)) {
      const query = event.query as Query;
      const [route, id] = [query.queryKey[0] as string, idOf(query)];
      empty(query);
      if (route in EVICT_COPIES && id !== undefined) {
        evict(route as RecordRoute, id);
      }
    }
  });
}
