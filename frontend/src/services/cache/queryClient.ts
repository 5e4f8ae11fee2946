import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { EndpointName, Page } from '@wlc/domain';
import type { Arguments, Reply } from '../api/call.ts';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Always try, and fail at once: `connection.ts` refetches when the server answers again.
    // `persistence.ts` bounds the cache, so nothing expires by age. Nor is anything fresh by age:
    // a phone's clock can go back.
    queries: { networkMode: 'always', retry: false, gcTime: Infinity, refetchOnMount: 'always' },
  },
});

/** A cached reply is named by its route, so that the route's schema can check it. */
export function keyFor<Name extends EndpointName>(
  name: Name,
  args: Arguments<Name> = {},
): QueryKey {
  return [name, args];
}

export function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Edits every cached reply of a route that matches `args`, each page of a paged one. */
export function editCached<Name extends EndpointName>(
  name: Name,
  edit: (reply: Reply<Name>, pageIndex: number) => Reply<Name>,
  args?: Arguments<Name>,
): void {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: keyFor(name, args) })) {
    const { data, dataUpdatedAt } = state;
    if (data !== undefined) {
      const edited = isPaged(data)
        ? { ...data, pages: (data.pages as Reply<Name>[]).map(edit) }
        : edit(data as Reply<Name>, 0);
      // An edit does not make the rest of an old reply any newer.
      queryClient.setQueryData<unknown>(queryKey, edited, { updatedAt: dataUpdatedAt });
    }
  }
}

export type ListName = {
  [Name in EndpointName]: Reply<Name> extends Page<unknown> ? Name : never;
}[EndpointName];
export type ItemOf<Name extends ListName> = Reply<Name> extends Page<infer Item> ? Item : never;

/** An edit that puts `item` first in a list, and takes any older copy of it out. */
export function headedBy<Item extends { id: string }>(item: Item) {
  return <Listed extends { items: Item[] }>(page: Listed, pageIndex: number): Listed => {
    const others = page.items.filter(other => other.id !== item.id);
    return { ...page, items: pageIndex === 0 ? [item, ...others] : others };
  };
}

export function removeFromList<Name extends ListName>(
  name: Name,
  isGone: (item: ItemOf<Name>) => boolean,
): void {
  editCached(name, page => {
    const { items } = page as Page<ItemOf<Name>>;
    return Object.assign({}, page, { items: items.filter(item => !isGone(item)) });
  });
}

/** A list's loaded pages start above the one that it opens with, as after "Show higher ranks". */
export function hasEarlierPages(data: unknown): boolean {
  return isPaged(data) && data.pageParams[0] !== '';
}

/** Refetches what is on screen now. Other screens refetch when they come into focus. */
export function refresh(...names: EndpointName[]): void {
  names.forEach(name => void queryClient.invalidateQueries({ queryKey: [name] }));
}

/** Drops requests under way, whose replies may predate a change that is about to be cached. */
export async function cancelFetches(...names: EndpointName[]): Promise<void> {
  await Promise.all(names.map(name => queryClient.cancelQueries({ queryKey: [name] })));
}

/** Starts again the requests under way, whose replies may predate a change just made. */
export async function restartFetches(...names: EndpointName[]): Promise<void> {
  const underWay = names.filter(name => queryClient.isFetching({ queryKey: [name] }) > 0);
  await cancelFetches(...underWay);
  refresh(...underWay);
}
