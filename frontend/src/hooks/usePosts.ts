import type { InfiniteData } from '@tanstack/react-query';
import { mapEdit, type Comment, type Group, type Page, type Post } from '@wlc/domain';
import { call } from '../services/api/call.ts';
import { evict, FEEDS } from '../services/cache/eviction.ts';
import {
  cancelFetches,
  editCached,
  queryClient,
  refresh,
  removeFromList,
} from '../services/cache/queryClient.ts';
import { isForbiddenOrNotFound } from '../services/failures.ts';
import { enqueue } from '../services/outbox/sender.ts';
import {
  describePhotos,
  keysOf,
  photosWithKeys,
  saveWithPhotos,
} from '../services/photos/formPhotos.ts';
import type { ChosenPhoto } from '../services/photos/types.ts';
import type { EditedRecord, RecordEditor } from '../services/recordEditor.ts';
import { usePages, useRecord, type Loaded, type Paged, type Pages } from './useQueries.ts';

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

export function useComments(id: string): Pages<'listComments'> {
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

export interface PostValues extends Pick<Post, 'title' | 'description'> {
  photos: ChosenPhoto[];
}

export function postValuesOf({
  title = '',
  description = '',
  imageKeys = [],
}: Partial<Post> = {}): PostValues {
  return { title, description, photos: photosWithKeys(...imageKeys) };
}

export async function publishPost(group: Group, { photos, ...text }: PostValues): Promise<void> {
  await enqueue(
    { kind: 'post', groupId: group.id, groupName: group.name, ...text },
    photos.filter(photo => 'uri' in photo),
  );
}

function editedPost(id: string): EditedRecord<PostValues> {
  return {
    describe: { photos: describePhotos },
    fetch: async () => postValuesOf(await call('getPost', { params: { id } })),
    async send(edit) {
      const body = mapEdit(edit, ({ title, description, photos }: Partial<PostValues>) => ({
        title,
        description,
        imageKeys: photos && keysOf(photos),
      }));
      cachePost(await call('updatePost', { params: { id }, body }));
    },
  };
}

export function updatePost(
  id: string,
  editor: RecordEditor<PostValues>,
  values: PostValues,
): Promise<void> {
  return saveWithPhotos(editor, values, editedPost(id));
}

export async function deletePost(id: string): Promise<void> {
  await call('deletePost', { params: { id } });
  evict('getPost', id);
}

export async function setLike(post: Post, liked: boolean): Promise<void> {
  await call(liked ? 'likePost' : 'unlikePost', { params: { id: post.id } });
  cachePost({ ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) });
}

/** If an earlier try with this id had arrived, resolves to that comment, or to nothing if it is deleted. */
export async function addComment(
  postId: string,
  body: { id: string; text: string },
): Promise<Comment | undefined> {
  const comment = await call('createComment', { params: { id: postId }, body });
  await cancelFetches('listComments');
  refresh('listComments', 'getPost');
  return 'deleted' in comment ? undefined : comment;
}

export async function deleteComment(id: string): Promise<void> {
  await call('deleteComment', { params: { id } });
  removeFromList('listComments', comment => comment.id === id);
  refresh('listComments', 'getPost');
}
