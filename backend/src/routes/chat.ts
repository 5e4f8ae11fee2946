import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { listMessages } from '../services/chat/history.ts';
import { deleteMessage } from '../services/chat/messages.ts';
import type { Route } from './route.ts';

export function chatRoutes(route: Route, context: Context): void {
  route(endpoints.listMessages, ({ caller, params, query }) =>
    listMessages(context.db, caller, params.id, query),
  );
  route(endpoints.deleteMessage, ({ caller, params }) => deleteMessage(context, caller, params.id));
}
