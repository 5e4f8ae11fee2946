import { disk, keysUnder } from '../../storage/disk.ts';
import { cacheFolder, cacheSaved, persistCache, restoreCache } from './persistence.ts';
import { editCached, keyFor, queryClient } from './queryClient.ts';

const group = (id: string) => ({
  id,
  name: 'Running',
  description: '',
  coverKey: null,
  memberCount: 1,
  joined: false,
});
const groupKey = (id: string) => keyFor('getGroup', { params: { id } });

let stopPersisting: () => void;

async function restartAs(userId: string) {
  await cacheSaved();
  stopPersisting();
  queryClient.clear();
  await restoreCache(userId);
  stopPersisting = persistCache(userId);
}

beforeEach(async () => {
  await disk.clear();
  queryClient.clear();
  stopPersisting = persistCache('ana');
});
afterEach(() => stopPersisting());

test('a reply comes back after a restart with its age, for its owner alone', async () => {
  queryClient.setQueryData(groupKey('a'), group('a'), { updatedAt: 1234 });
  await restartAs('bo');
  expect(queryClient.getQueryData(groupKey('a'))).toBeUndefined();
  await restartAs('ana');
  expect(queryClient.getQueryState(groupKey('a'))).toMatchObject({
    data: group('a'),
    dataUpdatedAt: 1234,
  });
});

test('an edit is stored, and makes the reply no newer', async () => {
  queryClient.setQueryData(groupKey('a'), group('a'), { updatedAt: 1234 });
  editCached('getGroup', cached => ({ ...cached, joined: true }));
  await restartAs('ana');
  expect(queryClient.getQueryState(groupKey('a'))).toMatchObject({
    data: { joined: true },
    dataUpdatedAt: 1234,
  });
});

test('a list keeps its first two pages', async () => {
  const pages = ['a', 'b', 'c'].map(id => ({ items: [group(id)], nextCursor: id }));
  queryClient.setQueryData(keyFor('listGroups'), { pages, pageParams: ['', 'a', 'b'] });
  await restartAs('ana');
  expect(queryClient.getQueryData(keyFor('listGroups'))).toEqual({
    pages: pages.slice(0, 2),
    pageParams: ['', 'a'],
  });
});

test('the 12 newest replies of a route are kept', async () => {
  const ids = Array.from({ length: 20 }, (_, index) => String(index));
  ids.forEach(id =>
    queryClient.setQueryData(groupKey(id), group(id), { updatedAt: 1 + Number(id) }),
  );
  await restartAs('ana');
  expect(ids.filter(id => queryClient.getQueryData(groupKey(id)))).toEqual(ids.slice(8));
});

test('review queues, oversized replies and replies of another shape are not kept', async () => {
  queryClient.setQueryData(keyFor('listReviews'), { items: [], nextCursor: null, total: 0 });
  queryClient.setQueryData(groupKey('huge'), {
    ...group('huge'),
    description: 'x'.repeat(700_000),
  });
  queryClient.setQueryData(groupKey('odd'), { id: 'odd' });
  await restartAs('ana');
  expect([await keysUnder(cacheFolder('ana')), queryClient.getQueryCache().getAll()]).toEqual([
    [],
    [],
  ]);
});
