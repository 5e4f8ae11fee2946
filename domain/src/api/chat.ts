import { messageSchema } from '../schemas/chat.ts';
import { instantField, pageOf, pageQuery } from '../schemas/fields.ts';
import type { Endpoint } from './endpoint.ts';

export const chatEndpoints = {
  listMessages: {
    method: 'get',
    path: '/challenges/{id}/messages',
    summary:
      'Messages, newest first; with since, those created or deleted since, last change first',
    query: pageQuery.extend({ since: instantField.optional() }),
    reply: pageOf(messageSchema),
  },
  deleteMessage: { method: 'delete', path: '/messages/{id}', summary: 'Delete my message' },
} as const satisfies Record<string, Endpoint>;
