import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { createEntry, replayEntry } from '../services/entries/createEntry.ts';
import { listEarlierProofs, listMyEntries } from '../services/entries/history.ts';
import { eraseEntryPhoto, withdrawEntry } from '../services/entries/withdrawing.ts';
import { readReviewCounts } from '../services/reviews/counts.ts';
import { decide } from '../services/reviews/deciding.ts';
import { listReviewed, listReviews } from '../services/reviews/listing.ts';
import { listMemberEntries } from '../services/reviews/memberEntries.ts';
import type { Route } from './route.ts';

export function entryRoutes(route: Route, context: Context): void {
  route(
    endpoints.createEntry,
    ({ caller, body }) => createEntry(context, caller, body),
    (caller, id) => replayEntry(context.db, caller, id),
  );
  route(endpoints.withdrawEntry, ({ caller, params }) => withdrawEntry(context, caller, params.id));
  route(endpoints.eraseEntryPhoto, ({ caller, params }) =>
    eraseEntryPhoto(context, caller, params.id),
  );
  route(endpoints.listMemberEntries, ({ caller, params, query }) =>
    listMemberEntries(context, caller, params, query),
  );
  route(endpoints.listMyEntries, ({ caller, params, query }) =>
    listMyEntries(context, caller, params.id, query),
  );
  route(endpoints.listReviews, ({ caller, query }) => listReviews(context, caller, query));
  route(endpoints.listReviewed, ({ caller, query }) => listReviewed(context, caller, query));
  route(endpoints.countReviews, ({ caller }) => readReviewCounts(context.db, caller));
  route(endpoints.listEarlierProofs, ({ caller, params, query }) =>
    listEarlierProofs(context, caller, params.id, query),
  );
  route(endpoints.decide, async ({ caller, body }) => ({
    results: await decide(context, caller, body.decisions),
  }));
}
