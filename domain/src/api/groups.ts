import { pageOf, pageQuery, tombstoneSchema } from '../schemas/fields.ts';
import { groupChanges, groupInput, groupSchema } from '../schemas/group.ts';
import {
  commentInput,
  commentSchema,
  postChanges,
  postInput,
  postSchema,
} from '../schemas/post.ts';
import type { Endpoint } from './endpoint.ts';

export const groupEndpoints = {
  listGroups: {
    method: 'get',
    path: '/groups',
    summary: 'All groups',
    query: pageQuery,
    reply: pageOf(groupSchema),
  },
  createGroup: {
    method: 'post',
    path: '/groups',
    summary: 'Publish a group',
    body: groupInput,
    creates: true,
    reply: groupSchema.or(tombstoneSchema),
  },
  getGroup: { method: 'get', path: '/groups/{id}', summary: 'One group', reply: groupSchema },
  updateGroup: {
    method: 'patch',
    path: '/groups/{id}',
    summary: 'Edit a group',
    body: groupChanges,
    reply: groupSchema,
  },
  deleteGroup: { method: 'delete', path: '/groups/{id}', summary: 'Delete a group and its posts' },
  joinGroup: { method: 'post', path: '/groups/{id}/join', summary: 'Join a group' },
  leaveGroup: { method: 'post', path: '/groups/{id}/leave', summary: 'Leave a group' },
  listGroupPosts: {
    method: 'get',
    path: '/groups/{id}/posts',
    summary: "A group's feed, newest first",
    query: pageQuery,
    reply: pageOf(postSchema),
  },
  listUserPosts: {
    method: 'get',
    path: '/users/{id}/posts',
    summary: "A member's posts, newest first",
    query: pageQuery,
    reply: pageOf(postSchema),
  },
  createPost: {
    method: 'post',
    path: '/groups/{id}/posts',
    summary: 'Publish a post',
    body: postInput,
    creates: true,
    reply: postSchema.or(tombstoneSchema),
  },
  getPost: { method: 'get', path: '/posts/{id}', summary: 'One post', reply: postSchema },
  updatePost: {
    method: 'patch',
    path: '/posts/{id}',
    summary: 'Edit my post',
    body: postChanges,
    reply: postSchema,
  },
  deletePost: {
    method: 'delete',
    path: '/posts/{id}',
    summary: 'Delete my post or, as a moderator, any',
  },
  likePost: { method: 'put', path: '/posts/{id}/like', summary: 'Like a post' },
  unlikePost: { method: 'delete', path: '/posts/{id}/like', summary: 'Take my like back' },
  listComments: {
    method: 'get',
    path: '/posts/{id}/comments',
    summary: "A post's comments, oldest first",
    query: pageQuery,
    reply: pageOf(commentSchema),
  },
  createComment: {
    method: 'post',
    path: '/posts/{id}/comments',
    summary: 'Comment on a post',
    body: commentInput,
    creates: true,
    reply: commentSchema.or(tombstoneSchema),
  },
  deleteComment: {
    method: 'delete',
    path: '/comments/{id}',
    summary: 'Delete my comment or, as a moderator, any',
  },
} as const satisfies Record<string, Endpoint>;
