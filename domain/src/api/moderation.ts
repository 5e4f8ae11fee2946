import { personSchema, signInInput } from '../schemas/account.ts';
import { pageOf, pageQuery } from '../schemas/fields.ts';
import { suspendedPersonSchema, suspensionInput } from '../schemas/moderation.ts';
import type { Endpoint } from './endpoint.ts';

export const moderationEndpoints = {
  suspendUser: {
    method: 'put',
    path: '/users/{id}/suspension',
    summary: 'Suspend a member',
    body: suspensionInput,
  },
  liftSuspension: {
    method: 'delete',
    path: '/users/{id}/suspension',
    summary: "Lift a member's suspension",
  },
  listSuspensions: {
    method: 'get',
    path: '/suspensions',
    summary: 'Suspended members, newest first',
    query: pageQuery,
    reply: pageOf(suspendedPersonSchema),
  },
  deleteSuspendedAccount: {
    method: 'post',
    path: '/auth/delete-account',
    summary: 'Delete my suspended account, which cannot sign in to do so',
    open: true,
    body: signInInput,
  },
  clearName: { method: 'delete', path: '/users/{id}/name', summary: "Clear a member's name" },
  clearAvatar: { method: 'delete', path: '/users/{id}/avatar', summary: "Clear a member's avatar" },
  blockUser: {
    method: 'put',
    path: '/users/{id}/block',
    summary: "Hide someone's posts, comments and messages from me",
  },
  unblockUser: { method: 'delete', path: '/users/{id}/block', summary: 'Stop blocking someone' },
  listBlocks: {
    method: 'get',
    path: '/blocks',
    summary: 'Whom I have blocked, newest first',
    query: pageQuery,
    reply: pageOf(personSchema),
  },
} as const satisfies Record<string, Endpoint>;
