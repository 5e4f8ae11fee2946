import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { createEntry, replayEntry } from '../services/entries/createEntry.ts';
import { listEarlierProofs, listMyEntries } from '../services/entries/history.ts';
import { readReviewCounts } from '../services/reviews/counts.ts';
import { decide } from '../services/reviews/deciding.ts';
import { listReviews } from '../services/reviews/listing.ts';
import type { Route } from './route.ts';

export function entryRoutes(route: Route, context: Context): void {
  route(
    endpoints.createEntry,
    ({ caller, body }) => createEntry(context, caller, body),
    (caller, id) => replayEntry(context.db, caller, id),
  );
  route(endpoints.listMyEntries, ({ caller, params, query }) =>
    listMyEntries(context, caller, params.id, query),
  );
  route(endpoints.listReviews, ({ caller, query }) => listReviews(context, caller, query));
  route(endpoints.countReviews, ({ caller }) => readReviewCounts(context.db, caller));
  route(endpoints.listEarlierProofs, ({ caller, params, query }) =>
    listEarlierProofs(context, caller, params.id, query),
  );
  route(endpoints.decide, async ({ caller, body }) => ({
    results: await decide(context, caller, body.decisions),
  }));
}
