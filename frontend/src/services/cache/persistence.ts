import type { Query } from '@tanstack/react-query';
import { endpoints, type Endpoint } from '@wlc/domain';
import { z } from 'zod';
import { disk, keysUnder, readAll, userKey } from '../../storage/disk.ts';
import { MIGRATIONS } from '../../storage/migrations.ts';
import { storedFormat } from '../../storage/storedFormat.ts';
import { hasEarlierPages, isPaged, queryClient } from './queryClient.ts';

const MOST_PER_ROUTE = 12;
const PAGES_KEPT = 2;
// AsyncStorage cannot read back a value of over 2 MB on Android.
const MOST_CHARACTERS = 600_000;
// Other people's proofs and reports are not for keeping, and are no use offline.
const NOT_KEPT = new Set([
  'listReviews',
  'countReviews',
  'listReviewed',
  'listEarlierProofs',
  'listMemberEntries',
  'listReports',
  'listSuspensions',
]);

const format = storedFormat(
  MIGRATIONS.cachedReply,
  z.object({
    queryKey: z.tuple([z.string(), z.unknown()]),
    updatedAt: z.number(),
    data: z.unknown(),
  }),
);

const unsaved = new Set<Promise<void>>();

export function cacheFolder(userId: string): string {
  return userKey(userId, 'cache/');
}

/** A stored reply as its route's schema reads it, which fills in the fields added since. */
function readStored(name: string, data: unknown): unknown {
  const reply = (endpoints as Record<string, Endpoint>)[name]?.reply;
  const schema = reply && isPaged(data) ? z.looseObject({ pages: z.array(reply) }) : reply;
  return schema?.safeParse(data).data;
}

/** What cannot be read is dropped: the server still has it. */
export async function restoreCache(userId: string): Promise<void> {
  const unreadable: string[] = [];
  for (const [key, text] of await readAll(await keysUnder(cacheFolder(userId)))) {
    const stored = format.decode(text);
    const data = stored && readStored(stored.queryKey[0], stored.data);
    if (stored && data !== undefined) {
      queryClient.setQueryData(stored.queryKey, data, { updatedAt: stored.updatedAt });
    } else {
      unreadable.push(key);
    }
  }
  await disk.removeMany(unreadable);
}

async function save(userId: string, { queryKey, queryHash, state }: Query): Promise<void> {
  const [name, args] = queryKey as [string, unknown];
  const { data, dataUpdatedAt: updatedAt } = state;
  const cache = queryClient.getQueryCache();
  const surplus = cache
    .findAll({
      queryKey: [name],
      type: 'inactive',
      predicate: other => other.queryHash !== queryHash,
    })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(MOST_PER_ROUTE - 1);
  surplus.forEach(query => cache.remove(query));
  if (!NOT_KEPT.has(name) && !hasEarlierPages(data)) {
    const kept = isPaged(data)
      ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
      : data;
    const text = format.encode({ queryKey: [name, args], updatedAt, data: kept });
    const key = cacheFolder(userId) + queryHash;
    await (text.length > MOST_CHARACTERS ? disk.removeItem(key) : disk.setItem(key, text));
  }
}

/** Saves each reply as it comes. Returns the way to stop. */
export function persistCache(userId: string): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    const query = event.query as Query;
    const isEvicted =
      event.type === 'updated' &&
      event.action.type === 'setState' &&
      query.state.data === undefined;
    const change =
      event.type === 'removed' || isEvicted
        ? disk.removeItem(cacheFolder(userId) + query.queryHash)
        : event.type === 'updated' && event.action.type === 'success' && save(userId, query);
    if (change) {
      // On a full disk the app goes on, with an older cache.
      const settled = change.catch(() => undefined).then(() => void unsaved.delete(settled));
      unsaved.add(settled);
    }
  });
}

export async function cacheSaved(): Promise<void> {
  await Promise.all(unsaved);
}
