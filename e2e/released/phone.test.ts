import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { eventually } from '../../backend/src/testing/chat.ts';
import { serverPerTest } from '../../backend/src/testing/testServer.ts';
import { Phone } from '../faults/phone.ts';
import { FaultProxy } from '../faults/proxy.ts';
import { AWAY_MS, deliveredRecord, expectedRecord } from './delivery.ts';
import { openDraft } from './draft.ts';
import type { Community } from './record/community.ts';
import type { Queued } from './record/outbox.ts';
import { fixturePath, readFixture, RELEASES } from './releases.ts';
import { switchToRelease, type People } from './serving.ts';

// A killed app's timers must not keep the test process alive.
const { setTimeout } = globalThis;
Object.assign(globalThis, {
  setTimeout: (...args: Parameters<typeof setTimeout>) => setTimeout(...args).unref(),
});

const server = serverPerTest();

describe.each(RELEASES)('a phone updated from %s', release => {
  const device = `${release}/phone`;
  const community: Community = readFixture(release, 'sqlite/community.json');
  const expected = readFixture(device, 'expected.json');
  const outboxOf = (name: keyof People): Queued[] =>
    expected.outboxes.filter(({ owner }) => owner === name);
  let people: People;
  let proxy: FaultProxy;
  let phone: Phone;

  beforeEach(async () => {
    people = await switchToRelease(server, release);
    server.travelTo(server.now() + AWAY_MS);
    jest.spyOn(Date, 'now').mockImplementation(() => server.now() + expected.clockAheadMs);
    proxy = new FaultProxy(server);
    proxy.decide = () => 'drop request';
    phone = new Phone(await proxy.listen());
    phone.storage = new Map(Object.entries(readFixture(device, 'asyncStorage.json')));
    cpSync(fixturePath(device, 'documents'), path.join(phone.folder, 'documents'), {
      recursive: true,
    });
    await phone.launch();
  });

  afterEach(() => {
    phone.kill();
    proxy.close();
    rmSync(phone.folder, { recursive: true });
    jest.restoreAllMocks();
  });

  async function expectAllLoaded() {
    const { app } = phone;
    expect(app.currentSignIn()).toMatchObject(expected.signIn);
    expect(app.useOutbox.getState()).toMatchObject({
      items: outboxOf('ana').map(({ record, failure }) => ({ id: record.id, failure })),
      unreadable: [],
    });
    expect(phone.keptPhotos).toHaveLength(expected.outboxes.flatMap(item => item.photos).length);
    expect(app.useHydration.getState()).toMatchObject({
      ...expected.hydration,
      unsent: expect.anything(),
    });
    const cached = readFixture(device, 'cached.json.gz');
    expect(
      cached.map(({ name, args }) => app.queryClient.getQueryData(app.keyFor(name, args))),
    ).toMatchObject(cached.map(({ data }) => data));
    const { subject, values } = expected.draft;
    expect((await openDraft(people.ana.id, subject)).stored).toMatchObject(values);
  }

  async function expectDelivered(name: keyof People) {
    for (const item of outboxOf(name)) {
      const record = await expectedRecord(people[name], item, device);
      await eventually(async () =>
        expect(await deliveredRecord(people[name], item)).toMatchObject(record),
      );
    }
    await eventually(() => expect(phone.items).toEqual([]));
  }

  test('has everything offline, at its first start and the next', async () => {
    await expectAllLoaded();
    await phone.launch();
    await expectAllLoaded();
  });

  test('still corrects its clock offline, and queues a new entry last', async () => {
    const { app } = phone;
    const { challenges } = app.queryClient.getQueryData(app.keyFor('getHome'));
    const challenge = challenges.find(({ id }) => id === community.challenges.office);
    const activity = challenge.activities.find(({ name }) => name === 'Weigh-in');
    await app.createEntry({ challenge, activity });
    expect(phone.items.at(-1)!.content).toMatchObject({
      activityId: activity.id,
      loggedAt: new Date(server.now()).toISOString(),
    });
  });

  test('delivers every item as its owner, with its photos and its day', async () => {
    const { app } = phone;
    const { ana, bo } = people;
    proxy.decide = () => undefined;
    await app.sendNow();
    const { id } = outboxOf('ana').find(({ failure }) => failure !== null)!.record;
    await eventually(() => expect(phone.items).toMatchObject([{ id }]));
    await ana.ok(`POST /groups/${community.groups.recipes}/join`);
    await app.retryItem(id);
    await expectDelivered('ana');
    await eventually(async () =>
      expect(await ana.ok('GET /hydration/settings')).toMatchObject(expected.hydration.settings),
    );

    expect(await deliveredRecord(bo, outboxOf('bo')[0]!)).toBeUndefined();
    const body = { email: bo.email, password: community.password };
    await app.saveSignIn(null);
    await app.saveSignIn(await app.call('signIn', { body }));
    await expectDelivered('bo');
    await eventually(() => expect(phone.keptPhotos).toEqual([]));
  });
});
