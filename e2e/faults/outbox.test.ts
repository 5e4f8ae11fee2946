import fs from 'node:fs';
import { createChallenge, join } from '../../backend/src/testing/challenges.ts';
import { eventually } from '../../backend/src/testing/chat.ts';
import { PASSWORD } from '../../backend/src/testing/testServer.ts';
import { rigPerTest } from './rig.ts';

const rig = rigPerTest();
const { server } = rig;
const DAY = 24 * 60 * 60_000;

const goOffline = () => (rig.proxy.decide = () => 'drop request');

function goOnline() {
  rig.proxy.decide = () => undefined;
  rig.phone.comeToFront();
}

async function expectMealWithPhoto() {
  await rig.untilSent();
  const entries = await rig.storedEntries();
  expect(entries).toMatchObject([{ status: 'pending', note: 'Note on Meal' }]);
  expect(await rig.ana.outcome(`GET /media/${entries[0].photoKey}`)).toBe('200');
  await eventually(() => expect(rig.phone.keptPhotos).toEqual([]));
}

test('the reply is lost at upload and at create: one entry, points once, no error', async () => {
  const failures: unknown[] = [];
  rig.phone.app.useOutbox.subscribe(({ items }) =>
    failures.push(...items.flatMap(item => item.failure ?? [])),
  );
  rig.proxy.once({ 'POST /media': 'drop reply', 'POST /entries': 'drop reply' });
  await rig.log('Meal');
  await expectMealWithPhoto();
  rig.proxy.once({ 'POST /entries': 'drop reply' });
  await rig.log('Weigh-in');
  await rig.untilSent();
  expect([rig.proxy.faults, failures, (await rig.storedEntries()).length]).toEqual([3, [], 2]);
  expect((await rig.ana.ok('GET /account')).points).toBe(50);
});

test('the upload hangs and the app is killed: sent after the restart, with its photo', async () => {
  rig.proxy.once({ 'POST /media': 'hang' });
  await rig.log('Meal');
  await eventually(() => expect(rig.proxy.faults).toBe(1));
  await rig.phone.launch();
  await expectMealWithPhoto();
});

test('the first item is for a challenge I was removed from: Not sent with the reason, and the rest go in order', async () => {
  const other = await createChallenge(rig.moderator, { startDate: '2027-01-10' });
  await join(rig.ana, other);
  const known = await rig.fetchChallenge(other.id);
  goOffline();
  await rig.log('Meal', known);
  await rig.log('Weigh-in');
  await rig.log('Meal');
  await rig.moderator.ok(`DELETE /challenges/${other.id}/participants/${rig.ana.id}`);
  goOnline();
  await eventually(() => expect(rig.phone.items).toHaveLength(1));
  expect((await rig.storedEntries()).map(({ note }) => note)).toEqual([
    'Note on Weigh-in',
    'Note on Meal',
  ]);
  await rig.phone.launch();
  expect(rig.phone.items).toMatchObject([
    { failure: 'You were removed from this challenge.', content: { note: 'Note on Meal' } },
  ]);

  // Days later its upload has expired, so Retry uploads the photo again.
  server.travelTo(server.now() + 2 * DAY);
  await rig.moderator.ok(`POST /challenges/${other.id}/participants/${rig.ana.id}/readmit`);
  await join(rig.ana, other);
  await rig.phone.app.retryItem(rig.phone.items[0]!.id);
  await rig.untilSent();
  expect(rig.proxy.answered.slice(-3)).toEqual([
    'POST /entries 422',
    'POST /media 201',
    'POST /entries 201',
  ]);
  expect((await rig.ana.ok(`GET /challenges/${other.id}/entries`)).items).toMatchObject([
    { dayDate: '2027-01-10' },
  ]);
});

test.each(['login page', 408, 503] as const)(
  '%s: still queued, and the cache is not overwritten',
  async fault => {
    rig.proxy.decide = () => fault;
    await rig.log('Weigh-in');
    await expect(rig.fetchChallenge()).rejects.toThrow();
    await rig.phone.app.sendNow();
    await rig.phone.launch();
    const { queryClient, keyFor } = rig.phone.app;
    expect(
      queryClient.getQueryData(keyFor('getChallenge', { params: { id: rig.challenge.id } })),
    ).toEqual(rig.challenge);
    expect(rig.phone.items).toMatchObject([{ failure: null }]);
    await expect(rig.log('Weigh-in')).rejects.toThrow('Already logged');
    goOnline();
    await rig.untilSent();
  },
);

test('an item that meets only server errors is Not sent after an hour of waits, and the rest go on', async () => {
  rig.proxy.decide = request => (request === 'POST /entries' ? 500 : undefined);
  const waits = rig.phone.skipWaits();
  await rig.log('Weigh-in');
  await rig.phone.app.enqueue({
    kind: 'water',
    amountMl: 250,
    loggedAt: '2027-01-10T12:00:00Z',
    dayDate: '2027-01-10',
  });
  await eventually(() => expect(rig.phone.items).toMatchObject([{ failure: 'Failed with 500' }]));
  const minutesOf = (some: number[]) => some.reduce((sum, ms) => sum + ms) / 60_000;
  expect(minutesOf(waits.slice(0, -1))).toBeLessThan(60);
  expect(minutesOf(waits)).toBeGreaterThanOrEqual(60);
});

test('five requests meet an expired token: one refresh, and all succeed', async () => {
  server.travelTo(server.now() + 16 * 60_000);
  const accounts = await Promise.all(
    Array.from({ length: 5 }, () => rig.phone.app.call('getAccount')),
  );
  expect(accounts.map(({ id }) => id)).toEqual(Array(5).fill(rig.ana.id));
  expect(rig.proxy.answered.filter(line => line.includes('refresh'))).toEqual([
    'POST /auth/refresh 200',
  ]);
});

test.each(['hang', 503, 'drop reply', 'login page'] as const)(
  'the refresh meets %s: still signed in',
  async fault => {
    server.travelTo(server.now() + 16 * 60_000);
    rig.proxy.once({ 'POST /auth/refresh': fault });
    await expect(rig.phone.app.call('getAccount')).rejects.toThrow(/No connection|503/);
    await rig.phone.launch();
    expect((await rig.phone.app.call('getAccount')).id).toBe(rig.ana.id);
  },
);

test('a new token expires before its retry arrives: still signed in', async () => {
  rig.proxy.decide = request =>
    void (request === 'GET /account' && server.travelTo(server.now() + DAY));
  await expect(rig.phone.app.call('getAccount')).rejects.toThrow();
  goOnline();
  expect((await rig.phone.app.call('getAccount')).id).toBe(rig.ana.id);
});

test('the refresh is refused: signed out, and the items go when the same person returns, never as another', async () => {
  const bo = await server.member('Bo');
  await join(bo, rig.challenge);
  goOffline();
  await rig.log('Meal');
  await rig.log('Weigh-in');
  await rig.ana.ok('POST /account/password', { currentPassword: PASSWORD, password: PASSWORD });
  goOnline();
  await eventually(() => expect(rig.phone.app.useUserData.getState().loadedFor).toBeNull());
  expect([...rig.phone.storage.keys()].filter(key => /signIn|cache/.test(key))).toEqual([]);

  await rig.signIn(bo);
  await rig.phone.app.sendNow();
  expect([rig.phone.items, await rig.storedEntries(bo), await rig.storedEntries()]).toEqual([
    [],
    [],
    [],
  ]);
  await rig.phone.app.signOut();
  await rig.phone.launch();
  await rig.signIn(rig.ana);
  await eventually(async () => expect(await rig.storedEntries()).toHaveLength(2));
});

test('a sign-out cut short is finished at the next start, and the outbox stays', async () => {
  await rig.phone.app.enqueue({
    kind: 'water',
    amountMl: 250,
    loggedAt: '2027-01-10T12:00:00Z',
    dayDate: '2027-01-10',
  });
  await rig.untilSent();
  goOffline();
  await rig.log('Meal');
  const kinds = () =>
    [...new Set([...rig.phone.storage.keys()].flatMap(key => key.split('/')[2] ?? []))].sort();
  expect(kinds()).toEqual(['cache', 'outbox', 'waterLogs']);
  rig.phone.kill();
  rig.phone.storage.delete('signIn');
  await rig.phone.launch();
  expect([kinds(), rig.phone.keptPhotos.length]).toEqual([['outbox'], 1]);
});

test('the system empties the cache folder while a proof is queued: sent, with its photo', async () => {
  goOffline();
  await rig.log('Meal');
  fs.rmSync(`${rig.phone.folder}/cache`, { recursive: true });
  await rig.phone.launch();
  goOnline();
  await expectMealWithPhoto();
});

test.each([DAY, -DAY])(
  'the phone’s clock is %i ms out: the entry counts for the real day',
  async skewMs => {
    rig.skewMs = skewMs;
    await rig.phone.app.call('getHome');
    goOffline();
    await new Promise(setImmediate);
    server.travelTo('2027-01-11T12:00:00Z');
    await rig.phone.launch();
    await rig.log('Meal');
    server.travelTo('2027-01-14T12:00:00Z');
    goOnline();
    await rig.untilSent();
    expect(await rig.storedEntries()).toMatchObject([{ dayDate: '2027-01-11' }]);
  },
);

test('a clock set back while offline cannot stamp before the last server time seen', async () => {
  goOffline();
  rig.skewMs = -3 * DAY;
  await rig.log('Meal');
  expect(rig.phone.items).toMatchObject([{ content: { loggedAt: '2027-01-10T12:00:00.000Z' } }]);
});

test('logged offline on the last evening, online two days later: counted for the last day', async () => {
  goOffline();
  server.travelTo('2027-01-31T22:00:00Z');
  await rig.log('Meal');
  server.travelTo('2027-02-02T22:00:00Z');
  await rig.phone.launch();
  goOnline();
  await rig.untilSent();
  expect(await rig.storedEntries()).toMatchObject([{ dayDate: '2027-01-31', status: 'pending' }]);
});

test('an unreadable cache is dropped, and an unreadable item is kept and shown', async () => {
  goOffline();
  await rig.log('Meal');
  const { storage } = rig.phone;
  for (const [key, text] of storage) {
    storage.set(
      key,
      key.includes('/outbox/')
        ? text.replace(/"version":\d+/, '"version":999')
        : text.replace('"activities"', '"renamed"'),
    );
  }
  await rig.phone.launch();
  expect(rig.phone.app.useOutbox.getState()).toMatchObject({
    items: [],
    unreadable: [{ text: expect.stringContaining('Note on Meal') }],
  });
  expect([
    [...storage.keys()].filter(key => key.includes('/cache/')),
    rig.phone.keptPhotos.length,
  ]).toEqual([[], 1]);
});

test('a failed save says so and queues nothing', async () => {
  rig.phone.isStorageFull = true;
  await expect(rig.log('Meal')).rejects.toThrow('could not be saved on your device');
  expect(rig.phone.items).toEqual([]);
});

test('hydration settings changed offline are sent on reconnect', async () => {
  const settings = await rig.ana.ok('GET /hydration/settings');
  goOffline();
  await rig.phone.app.saveSettings({ ...settings, goalMl: 3000 });
  await rig.phone.launch();
  goOnline();
  await eventually(async () =>
    expect((await rig.ana.ok('GET /hydration/settings')).goalMl).toBe(3000),
  );
});

test.each([503, 'drop request'] as const)(
  'uploads meet %s: entries and cups pass them, and a later post in the same group waits',
  async fault => {
    const group = await rig.moderator.ok('POST /groups', { name: 'Running' });
    await rig.ana.ok(`POST /groups/${group.id}/join`);
    const { enqueue } = rig.phone.app;
    const post = (title: string) =>
      ({ kind: 'post', groupId: group.id, groupName: '', title, description: 'Words' }) as const;
    rig.proxy.decide = request => (request === 'POST /media' ? fault : undefined);
    await rig.log('Meal');
    await enqueue(post('First'), [await rig.phone.takePhoto()]);
    await enqueue(post('Second'));
    await rig.log('Weigh-in');
    await enqueue({
      kind: 'water',
      amountMl: 250,
      loggedAt: '2027-01-10T12:00:00Z',
      dayDate: '2027-01-10',
    });
    await eventually(() =>
      expect(rig.phone.items.map(({ content }) => content.kind)).toEqual(['entry', 'post', 'post']),
    );
    expect(await rig.storedEntries()).toMatchObject([{ note: 'Note on Weigh-in' }]);
    goOnline();
    await rig.untilSent();
    expect((await rig.ana.ok(`GET /groups/${group.id}/posts`)).items).toMatchObject([
      { title: 'Second' },
      { title: 'First' },
    ]);
  },
);

test('an item discarded while its upload hangs is never created, and the next one goes at once', async () => {
  rig.proxy.once({ 'POST /media': 'hang' });
  await rig.log('Meal');
  await rig.log('Weigh-in');
  await eventually(() => expect(rig.proxy.faults).toBe(1));
  await rig.phone.app.discardItem(rig.phone.items[0]!);
  await rig.untilSent();
  expect([await rig.storedEntries(), rig.phone.keptPhotos]).toMatchObject([
    [{ note: 'Note on Weigh-in' }],
    [],
  ]);
});
