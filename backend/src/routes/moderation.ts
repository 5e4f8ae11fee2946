import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { deleteConfirmedAccount } from '../services/accountDeletion/deletion.ts';
import { blockUser, listBlocks, unblockUser } from '../services/accounts/blocks.ts';
import { confirmSuspendedUser } from '../services/accounts/registration.ts';
import { clearFromProfile } from '../services/moderation/profiles.ts';
import {
  liftSuspension,
  listSuspensions,
  suspendUser,
} from '../services/moderation/suspensions.ts';
import type { Route } from './route.ts';

export function moderationRoutes(route: Route, context: Context): void {
  const { db } = context;
  route(endpoints.suspendUser, ({ caller, params, body }) =>
    suspendUser(context, caller, params.id, body.reason),
  );
  route(endpoints.liftSuspension, ({ caller, params }) =>
    liftSuspension(context, caller, params.id),
  );
  route(endpoints.listSuspensions, ({ caller, query }) => listSuspensions(db, caller, query));
  route(endpoints.deleteSuspendedAccount, async ({ body, address }) =>
    deleteConfirmedAccount(context, await confirmSuspendedUser(context, body, address())),
  );
  route(endpoints.clearName, ({ caller, params }) =>
    clearFromProfile(context, caller, params.id, 'name'),
  );
  route(endpoints.clearAvatar, ({ caller, params }) =>
    clearFromProfile(context, caller, params.id, 'avatar'),
  );
  route(endpoints.blockUser, ({ caller, params }) => blockUser(context, caller, params.id));
  route(endpoints.unblockUser, ({ caller, params }) => unblockUser(context, caller, params.id));
  route(endpoints.listBlocks, ({ caller, query }) => listBlocks(db, caller, query));
}
