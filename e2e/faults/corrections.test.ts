import { decide, log } from '../../backend/src/testing/challenges.ts';
import { eventually } from '../../backend/src/testing/chat.ts';
import { rigPerTest } from './rig.ts';

const rig = rigPerTest();
const { server } = rig;
const DAY = 24 * 60 * 60_000;
const CUP = {
  kind: 'water',
  amountMl: 250,
  loggedAt: '2027-01-10T12:00:00Z',
  dayDate: '2027-01-10',
} as const;

const goOffline = () => (rig.proxy.decide = () => 'drop request');

function goOnline() {
  rig.proxy.decide = () => undefined;
  rig.phone.comeToFront();
}

const points = async () => (await rig.ana.ok('GET /account')).points;
const toast = () => rig.phone.app.useOverlays.getState().toast?.message;

function withdrawQueued() {
  const { id, content } = rig.phone.items[0]!;
  return rig.phone.app.withdrawEntry(rig.challenge, { ...content, id });
}

/** Logged from another device, and known to the phone. */
async function stored(name: string) {
  const entry = await log(rig.ana, rig.challenge, name);
  rig.challenge = await rig.fetchChallenge();
  return entry;
}

test.each(['drop request', 'drop reply', 500, 503] as const)(
  'a withdrawal meets %s: the once activity logged again next day waits behind it, across a restart',
  async fault => {
    const entry = await stored('Weigh-in');
    server.travelTo(server.now() + DAY);
    rig.proxy.decide = request => (request.startsWith('DELETE') ? fault : undefined);
    await rig.phone.app.withdrawEntry(rig.challenge, entry);
    await rig.log('Weigh-in');
    await rig.phone.app.sendNow();
    await rig.phone.launch();
    await rig.phone.app.sendNow();
    expect(rig.phone.items).toMatchObject([{ failure: null }, { failure: null }]);
    goOnline();
    await rig.untilSent();
    expect([await rig.storedEntries(), await points()]).toMatchObject([
      [{ dayDate: '2027-01-11' }],
      50,
    ]);
  },
);

test.each([
  ['withdrawn', withdrawQueued],
  ['discarded', () => rig.phone.app.discardItem(rig.phone.items[0]!)],
])(
  'an entry whose reply was lost is %s and logged again: only the second stays',
  async (_, takeBack) => {
    rig.proxy.decide = request => (request === 'POST /entries' ? 'drop reply' : 'drop request');
    await rig.log('Weigh-in');
    await eventually(async () => expect(await points()).toBe(50));
    goOffline();
    await takeBack();
    await rig.log('Weigh-in', rig.challenge, { note: 'Second' });
    await rig.phone.launch();
    goOnline();
    await rig.untilSent();
    expect([await rig.storedEntries(), await points()]).toMatchObject([[{ note: 'Second' }], 50]);
  },
);

test('a withdrawal overtakes its entry: the entry is turned away when it comes, and no photo is kept', async () => {
  goOffline();
  await rig.log('Meal');
  const { id } = rig.phone.items[0]!;
  await withdrawQueued();
  goOnline();
  await rig.untilSent();
  expect(await log(rig.ana, rig.challenge, 'Meal', { id })).toEqual({ id, deleted: true });
  expect([await rig.storedEntries(), rig.phone.keptPhotos]).toEqual([[], []]);
});

test('the connection drops right after a withdrawal: the stored copy has lost the entry and its points', async () => {
  const entry = await stored('Weigh-in');
  rig.proxy.decide = request => (request.startsWith('DELETE') ? undefined : 'drop request');
  await rig.phone.app.withdrawEntry(rig.challenge, entry);
  await rig.untilSent();
  await rig.phone.launch();
  const { queryClient, keyFor } = rig.phone.app;
  expect(
    queryClient.getQueryData(keyFor('getChallenge', { params: { id: rig.challenge.id } })),
  ).toMatchObject({
    me: { score: 0, marks: [] },
  });
});

test('a discarded entry was rejected meanwhile: its owner is told that it stays', async () => {
  rig.proxy.decide = request => (request === 'POST /entries' ? 'drop reply' : undefined);
  await rig.log('Meal');
  await eventually(async () => expect(await rig.storedEntries()).toHaveLength(1));
  await decide(rig.moderator, rig.phone.items[0]!, 'rejected');
  await rig.phone.app.discardItem(rig.phone.items[0]!);
  await eventually(() => expect(toast()).toMatch(/^Meal stays logged\. This entry was rejected/));
});

test('an entry for yesterday, queued before midnight and sent two days on, keeps its day', async () => {
  goOffline();
  server.travelTo('2027-01-10T23:59:00Z');
  await rig.log('Meal', rig.challenge, { forYesterday: true });
  await rig.log('Meal');
  server.travelTo('2027-01-12T12:00:00Z');
  await rig.phone.launch();
  goOnline();
  await rig.untilSent();
  expect(await rig.storedEntries()).toMatchObject([
    { dayDate: '2027-01-09', forYesterday: true },
    { dayDate: '2027-01-10', forYesterday: false },
  ]);
});

test.each([429, 503] as const)(
  'posts, cups and photos meet %i: withdrawals and no-proof entries pass them',
  async fault => {
    const entry = await stored('Weigh-in');
    const group = await rig.moderator.ok('POST /groups', { name: 'Running' });
    const { enqueue } = rig.phone.app;
    rig.proxy.decide = request =>
      /^POST \/(groups|hydration|media)/.test(request) ? fault : undefined;
    await enqueue({
      kind: 'post',
      groupId: group.id,
      groupName: '',
      title: 'First',
      description: 'Words',
    });
    await enqueue(CUP);
    await rig.log('Meal');
    await rig.phone.app.withdrawEntry(rig.challenge, entry);
    await rig.log('Weigh-in');
    await eventually(() =>
      expect(rig.phone.items.map(({ content }) => content.kind)).toEqual([
        'post',
        'water',
        'entry',
      ]),
    );
    expect(await rig.storedEntries()).toMatchObject([{ note: 'Note on Weigh-in' }]);
  },
);

test('a post with a photo is past its limit: a proof still goes', async () => {
  const group = await rig.moderator.ok('POST /groups', { name: 'Running' });
  rig.proxy.decide = request => (request.startsWith('POST /groups') ? 429 : undefined);
  await rig.phone.app.enqueue(
    { kind: 'post', groupId: group.id, groupName: '', title: 'First', description: 'Words' },
    [await rig.phone.takePhoto(2)],
  );
  await rig.log('Meal');
  await eventually(async () => expect(await rig.storedEntries()).toHaveLength(1));
});
