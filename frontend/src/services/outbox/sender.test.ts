import { disk, keysUnder, readAll, userKey } from '../../storage/disk.ts';
import { useAuth } from '../../store/auth.ts';
import { useConnection } from '../../store/connection.ts';
import { useOutbox } from '../../store/outbox.ts';
import { ACCOUNT, answerWith, SIGNED_IN } from '../../testing/fakeServer.ts';
import { loadOutbox, OUTBOX_FOLDER } from './outboxStorage.ts';
import { discardItem, enqueue, retryItem, sendNow, sendQueued } from './sender.ts';

const NEW_REFUSAL = { code: 'from_the_future', message: 'Not today.' };

const addCup = (amountMl: number) =>
  enqueue({ kind: 'water', amountMl, loggedAt: '2027-01-10T12:00:00Z', dayDate: '2027-01-10' });

/** Takes each cup unless `refuse` answers for it, and lists the amounts taken. */
function acceptCups(refuse: (amountMl: number) => [number, unknown] | false = () => false) {
  const taken: number[] = [];
  answerWith(
    ({ data }) =>
      refuse(data.amountMl) || (taken.push(data.amountMl), [201, { ...data, userId: ACCOUNT.id }]),
  );
  return taken;
}

async function storedItems() {
  await sendQueued();
  await loadOutbox(ACCOUNT.id);
  return useOutbox.getState().items;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await disk.clear();
  useAuth.setState({ signIn: SIGNED_IN });
  await loadOutbox(ACCOUNT.id);
  await sendNow();
});

test('items queued with no network are sent in order after the back-off, each once', async () => {
  answerWith(() => undefined);
  for (const amountMl of [100, 200, 300]) {
    await addCup(amountMl);
  }
  expect(await storedItems()).toHaveLength(3);
  const taken = acceptCups();
  await jest.advanceTimersByTimeAsync(1000);
  expect([await storedItems(), taken]).toEqual([[], [100, 200, 300]]);
});

test.each([400, 403, 404, 409, 422, 451])(
  'an unknown refusal with %i is Not sent with its message, and the rest go on',
  async status => {
    const taken = acceptCups(amountMl => amountMl === 100 && [status, NEW_REFUSAL]);
    await addCup(100);
    await addCup(200);
    expect([await storedItems(), taken]).toMatchObject([[{ failure: 'Not today.' }], [200]]);
  },
);

test.each([408, 426, 429, 500, 503, 507])(
  'an unknown refusal with %i stays queued',
  async status => {
    acceptCups(() => [status, NEW_REFUSAL]);
    await addCup(100);
    expect(await storedItems()).toMatchObject([{ failure: null }]);
  },
);

test('an app that is too old keeps its items however long it takes, and sends them once it is served', async () => {
  acceptCups(() => [426, { code: 'app_too_old', message: 'Update.' }]);
  await addCup(100);
  await jest.advanceTimersByTimeAsync(5 * 60 * 60_000);
  expect([await storedItems(), useConnection.getState().status]).toMatchObject([
    [{ failure: null }],
    'outdated',
  ]);
  const taken = acceptCups();
  await sendNow();
  expect([taken, useConnection.getState().status]).toEqual([[100], 'online']);
});

test('a 201 that cannot be read counts as delivered', async () => {
  answerWith(() => [201, { shape: 'new' }]);
  await addCup(100);
  expect([await storedItems(), useConnection.getState().status]).toEqual([[], 'online']);
});

test('an item stays queued when it is the refresh whose reply cannot be read', async () => {
  answerWith(({ url }) =>
    url === '/auth/refresh' ? [200, { tokens: 'in a new form' }] : [401, NEW_REFUSAL],
  );
  await addCup(100);
  expect(await storedItems()).toMatchObject([{ failure: null }]);
});

test('a discarded post leaves none of its text behind, and nothing at all once it is recalled', async () => {
  answerWith(() => undefined);
  await enqueue({
    kind: 'post',
    groupId: 'g',
    groupName: 'Running',
    title: 'Secret',
    description: 'Secret',
  });
  await discardItem((await storedItems())[0]!);
  expect(await storedItems()).toEqual([]);
  const onDisk = async () => readAll(await keysUnder(userKey(ACCOUNT.id, OUTBOX_FOLDER)));
  expect(await onDisk()).toEqual([[expect.any(String), expect.not.stringContaining('Secret')]]);
  answerWith(() => [403, NEW_REFUSAL]);
  await sendNow();
  expect(await onDisk()).toEqual([]);
});

test('a recall that must wait holds up no other item', async () => {
  answerWith(() => [503, NEW_REFUSAL]);
  await addCup(100);
  await discardItem((await storedItems())[0]!);
  await storedItems();
  const taken = acceptCups();
  await addCup(200);
  expect([await storedItems(), taken, useOutbox.getState().recalls.length]).toEqual([[], [200], 1]);
});

test('Retry sends a refused item under its first id, and Discard removes another', async () => {
  acceptCups(() => [422, NEW_REFUSAL]);
  const [retried, discarded] = [await addCup(100), await addCup(200)];
  await storedItems();
  const requests = answerWith(({ data }) => [201, { ...data, userId: ACCOUNT.id }]).mockClear();
  await discardItem({ id: discarded.id });
  await retryItem(retried.id);
  expect(await storedItems()).toEqual([]);
  expect(requests.mock.calls.map(([{ data }]) => data.id)).toEqual([retried.id]);
});

test('an entry stored by the first release opens, and is not for yesterday', async () => {
  const content = {
    kind: 'entry',
    challengeId: 'c',
    challengeTitle: 'January',
    activityId: 'a',
    activityName: 'Walk',
    note: null,
    loggedAt: '2027-01-10T12:00:00Z',
    dayDate: '2027-01-10',
    resubmitOf: null,
  };
  const value = { id: 'old', order: 1, content, photos: [], failure: null, erringMs: 0 };
  await disk.setItem(
    userKey(ACCOUNT.id, `${OUTBOX_FOLDER}old`),
    JSON.stringify({ version: 1, value }),
  );
  await loadOutbox(ACCOUNT.id);
  expect(useOutbox.getState().items).toEqual([
    { ...value, content: { ...content, forYesterday: false } },
  ]);
});

test('an item is never sent as someone else', async () => {
  answerWith(() => undefined);
  await addCup(100);
  await storedItems();
  useAuth.setState({ signIn: { ...SIGNED_IN, user: { ...ACCOUNT, id: 'bo' } } });
  const taken = acceptCups();
  await sendNow();
  expect([taken, (await storedItems()).length]).toEqual([[], 1]);
});
