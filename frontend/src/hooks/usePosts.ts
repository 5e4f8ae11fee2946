import type { InfiniteData } from '@tanstack/react-query';
import type { Comment, Group, Page, Post } from '@wlc/domain';
import { call } from '../services/api/call.ts';
import { keyOf } from '../services/api/media.ts';
import { editCached, queryClient, refresh } from '../services/cache/queryClient.ts';
import { isForbiddenOrNotFound } from '../services/failures.ts';
import { enqueue } from '../services/outbox/sender.ts';
import type { ChosenPhoto, LocalPhoto } from '../services/photos/types.ts';
import { usePages, useRecord, type Loaded, type Paged } from './useQueries.ts';

const FEEDS = ['listGroupPosts', 'listUserPosts'] as const;

type PostText = Pick<Post, 'title' | 'description'>;

export function useFeed(feed: (typeof FEEDS)[number], id: string): Paged<Post> {
  return usePages(feed, { params: { id } });
}

function cachedInFeed(id: string): Post | undefined {
  return FEEDS.flatMap(feed =>
    queryClient.getQueriesData<InfiniteData<Page<Post>>>({ queryKey: [feed] }),
  )
    .flatMap(([, feed]) => feed?.pages.flatMap(page => page.items) ?? [])
    .find(post => post.id === id);
}

/** Offline, a post never opened is still known from its feed. */
export function usePost(id: string): Loaded<Post> {
  const post = useRecord('getPost', { params: { id } });
  return post.data || isForbiddenOrNotFound(post.error)
    ? post
    : { ...post, data: cachedInFeed(id) };
}

export function useComments(id: string): Paged<Comment> {
  return usePages('listComments', { params: { id } });
}

function cachePost(post: Post): void {
  editCached('getPost', () => post, { params: { id: post.id } });
  FEEDS.forEach(feed =>
    editCached(feed, page => ({
      ...page,
      items: page.items.map(other => (other.id === post.id ? post : other)),
    })),
  );
}

export async function publishPost(
  group: Group,
  text: PostText,
  photos: LocalPhoto[],
): Promise<void> {
  await enqueue({ kind: 'post', groupId: group.id, groupName: group.name, ...text }, photos);
}

export async function updatePost(id: string, text: PostText, photos: ChosenPhoto[]): Promise<void> {
  const imageKeys = await Promise.all(photos.map(keyOf));
  cachePost(await call('updatePost', { params: { id }, body: { ...text, imageKeys } }));
}

export async function deletePost(id: string): Promise<void> {
  await call('deletePost', { params: { id } });
  FEEDS.forEach(feed =>
    editCached(feed, page => ({ ...page, items: page.items.filter(post => post.id !== id) })),
  );
}

export async function setLike(post: Post, liked: boolean): Promise<void> {
  await call(liked ? 'likePost' : 'unlikePost', { params: { id: post.id } });
  cachePost({ ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) });
}

export async function addComment(
  postId: string,
  body: { id: string; text: string },
): Promise<void> {
  await call('createComment', { params: { id: postId }, body });
  refresh('listComments', 'getPost');
}

export async function deleteComment(id: string): Promise<void> {
  await call('deleteComment', { params: { id } });
  refresh('listComments', 'getPost');
}
