import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import {
  createComment,
  deleteComment,
  listComments,
  replayComment,
} from '../services/groups/comments.ts';
import { deleteGroup, deletePost } from '../services/groups/deletion.ts';
import { listGroupPosts, listUserPosts, readPost } from '../services/groups/feeds.ts';
import {
  createGroup,
  listGroups,
  readGroup,
  replayGroup,
  setGroupMembership,
  updateGroup,
} from '../services/groups/groups.ts';
import { createPost, replayPost, setLike, updatePost } from '../services/groups/posts.ts';
import type { Route } from './route.ts';

export function groupRoutes(route: Route, context: Context): void {
  const { db } = context;
  route(endpoints.listGroups, ({ caller, query }) => listGroups(db, caller, query));
  route(
    endpoints.createGroup,
    ({ caller, body }) => createGroup(context, caller, body),
    (caller, id) => replayGroup(db, caller, id),
  );
  route(endpoints.getGroup, ({ caller, params }) => readGroup(db, caller, params.id));
  route(endpoints.updateGroup, ({ caller, params, body }) =>
    updateGroup(context, caller, params.id, body),
  );
  route(endpoints.deleteGroup, ({ caller, params }) => deleteGroup(context, caller, params.id));
  route(endpoints.joinGroup, ({ caller, params }) =>
    setGroupMembership(context, caller, params.id, true),
  );
  route(endpoints.leaveGroup, ({ caller, params }) =>
    setGroupMembership(context, caller, params.id, false),
  );

  route(endpoints.listGroupPosts, ({ caller, params, query }) =>
    listGroupPosts(db, caller, params.id, query),
  );
  route(endpoints.listUserPosts, ({ caller, params, query }) =>
    listUserPosts(db, caller, params.id, query),
  );
  route(
    endpoints.createPost,
    ({ caller, params, body }) => createPost(context, caller, params.id, body),
    (caller, id) => replayPost(db, caller, id),
  );
  route(endpoints.getPost, ({ caller, params }) => readPost(db, caller, params.id));
  route(endpoints.updatePost, ({ caller, params, body }) =>
    updatePost(context, caller, params.id, body),
  );
  route(endpoints.deletePost, ({ caller, params }) => deletePost(context, caller, params.id));
  route(endpoints.likePost, ({ caller, params }) => setLike(context, caller, params.id, true));
  route(endpoints.unlikePost, ({ caller, params }) => setLike(context, caller, params.id, false));

  route(endpoints.listComments, ({ caller, params, query }) =>
    listComments(db, caller, params.id, query),
  );
  route(
    endpoints.createComment,
    ({ caller, params, body }) => createComment(context, caller, params.id, body),
    (caller, id) => replayComment(db, caller, id),
  );
  route(endpoints.deleteComment, ({ caller, params }) => deleteComment(context, caller, params.id));
}
