import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { deleteAccount, wasDeleted } from '../services/accountDeletion/deletion.ts';
import { changeEmail } from '../services/accounts/emailChanges.ts';
import { changePassword, resetPassword } from '../services/accounts/passwordChanges.ts';
import { readAccount, readPublicProfile } from '../services/accounts/presenter.ts';
import { updateProfile } from '../services/accounts/profile.ts';
import { signIn, signUp } from '../services/accounts/registration.ts';
import { markingRepeats } from '../services/accounts/repeatedRequests.ts';
import { refreshSignIn, signOut } from '../services/accounts/signIns.ts';
import type { Route } from './route.ts';

export function accountRoutes(route: Route, context: Context): void {
  route(endpoints.signUp, async ({ body, address }) => {
    await context.limits.consume('signUps', address());
    return { record: await markingRepeats(context, body, signUp(context, body)), isNew: true };
  });
  route(endpoints.signIn, ({ body, address }) => signIn(context, body, address()));
  route(endpoints.refresh, ({ body }) => refreshSignIn(context, body.refreshToken));
  route(endpoints.signOut, ({ caller }) => signOut(context, caller));
  route(endpoints.resetPassword, ({ body, address }) =>
    markingRepeats(context, body, resetPassword(context, body, address())),
  );
  route(endpoints.changePassword, ({ caller, body, address }) =>
    markingRepeats(
      context,
      { ...body, userId: caller.id },
      changePassword(context, caller, body, address()),
    ),
  );
  route(endpoints.changeEmail, ({ caller, body, address }) =>
    changeEmail(context, caller, body, address()),
  );
  route(endpoints.getAccount, ({ caller }) => readAccount(context.db, caller.id));
  route(endpoints.updateProfile, ({ caller, body }) => updateProfile(context, caller, body));
  route(endpoints.deleteAccount, ({ caller, body, address }) =>
    deleteAccount(context, caller, body.password, address()),
  );
  route(endpoints.getDeletion, async ({ params }) => ({
    deleted: await wasDeleted(context, params.id),
  }));
  route(endpoints.getUser, ({ caller, params }) =>
    readPublicProfile(context.db, caller, params.id),
  );
}
