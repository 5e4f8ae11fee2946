import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { JANUARY } from '../../../backend/src/testing/challenges.ts';
import { eventually } from '../../../backend/src/testing/chat.ts';
import type { Client } from '../../../backend/src/testing/client.ts';
import { PASSWORD, type TestServer } from '../../../backend/src/testing/testServer.ts';
import { Phone } from '../../faults/phone.ts';
import { FaultProxy } from '../../faults/proxy.ts';
import { openDraft } from '../draft.ts';
import { fixturePath } from '../releases.ts';
import type { People } from '../serving.ts';
import type { Community } from './community.ts';
import { writeFixture } from './files.ts';
import { describeOutboxes } from './outbox.ts';

const CLOCK_AHEAD_MS = 3 * 60 * 60_000;
const DRAFT = {
  subject: 'private/',
  values: { ...JANUARY, title: 'Spring steps', visibility: 'private' },
};

async function signIn({ app }: Phone, { id, email }: Client) {
  await app.saveSignIn(await app.call('signIn', { body: { email, password: PASSWORD } }));
  await eventually(() => expect(app.useOutbox.getState().userId).toBe(id));
}

/** Fetches through the cache what the main screens show. */
async function browse({ app }: Phone, { challenges, groups }: Community) {
  const params = { id: challenges.january };
  async function fetch(method: 'fetchQuery' | 'fetchInfiniteQuery', name: string, args = {}) {
    const queryFn = () => app.call(name, args);
    const query = { queryKey: app.keyFor(name, args), queryFn, initialPageParam: '' };
    return { name, args, data: await app.queryClient[method](query) };
  }
  return Promise.all([
    fetch('fetchQuery', 'getHome'),
    fetch('fetchQuery', 'getChallenge', { params }),
    fetch('fetchQuery', 'listMessages', { params }),
    fetch('fetchInfiniteQuery', 'listMyEntries', { params }),
    fetch('fetchInfiniteQuery', 'getLeaderboard', { params, query: { limit: 100 } }),
    fetch('fetchInfiniteQuery', 'listChallenges', { query: { month: '2027-01' } }),
    fetch('fetchInfiniteQuery', 'listGroups'),
    fetch('fetchInfiniteQuery', 'listGroupPosts', { params: { id: groups.running } }),
  ]);
}

/** Bo queues a proof and signs out. Ana then signs in, loses the network, and carries on. */
export async function recordPhone(
  server: TestServer,
  people: People,
  community: Community,
  folder: string,
) {
  const { ana, bo } = people;
  const { challenges, groups } = community;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => server.now() + CLOCK_AHEAD_MS);
  const proxy = new FaultProxy(server);
  const phone = new Phone(await proxy.listen());
  await phone.launch();
  const { app } = phone;

  let photosTaken = 100;
  const takePhoto = () => phone.takePhoto((photosTaken += 1));
  async function log(member: Client, challengeId: string, name: string, more: object = {}) {
    const challenge = await member.ok(`GET /challenges/${challengeId}`);
    const activity = challenge.activities.find(candidate => candidate.name === name);
    const photo = activity.proofRequired ? await takePhoto() : undefined;
    await app.createEntry({ challenge, activity, photo, ...more });
  }
  async function post(groupId: string, groupName: string, title: string) {
    const content = { kind: 'post', groupId, groupName, title, description: 'Offline ✈️' } as const;
    await app.enqueue(content, [await takePhoto(), await takePhoto()]);
  }

  await signIn(phone, bo);
  proxy.decide = () => 'drop request';
  await log(bo, challenges.january, 'Meal', { note: 'Bean stew' });
  await app.signOut();

  proxy.decide = request => (request === 'POST /entries' ? 'drop request' : undefined);
  await signIn(phone, ana);
  // Refused, since Ana is not in this group.
  await post(groups.recipes, 'Recipes', 'Lentil soup');
  await eventually(() => expect(phone.items[0]!.failure).not.toBeNull());
  const cached = await browse(phone, community);
  await app.rememberWaterLogs((await app.call('listWaterLogs')).items);
  await log(ana, challenges.january, 'Meal', { note: 'Porridge' });
  await eventually(() => expect(phone.items[1]!.photos[0]!.key).not.toBeNull());

  proxy.decide = () => 'drop request';
  await log(ana, challenges.office, 'Meal', { note: 'Salad 🥗' });
  await log(ana, challenges.january, 'Meal', { resubmitOf: community.rejectedEntryId });
  await log(ana, challenges.january, 'Walk');
  await post(groups.running, 'Running', 'From the air');
  const loggedAt = community.recordedAt;
  await app.enqueue({ kind: 'water', amountMl: 300, loggedAt, dayDate: loggedAt.slice(0, 10) });
  await app.saveSettings({ ...(await ana.ok('GET /hydration/settings')), goalMl: 2400 });
  (await openDraft(ana.id, DRAFT.subject)).keep(DRAFT.values);
  expect((await openDraft(ana.id, DRAFT.subject)).stored).toEqual(DRAFT.values);
  await app.cacheSaved();
  phone.kill();
  proxy.close();
  clock.mockRestore();

  const { settings, logs } = app.useHydration.getState();
  writeFixture(`${folder}/asyncStorage.json`, Object.fromEntries(phone.storage));
  writeFixture(`${folder}/expected.json`, {
    signIn: app.currentSignIn(),
    clockAheadMs: CLOCK_AHEAD_MS,
    outboxes: describeOutboxes([...phone.storage], people, 'documents/outbox'),
    hydration: { settings, logs },
    draft: DRAFT,
  });
  writeFixture(`${folder}/cached.json.gz`, cached);
  cpSync(path.join(phone.folder, 'documents'), fixturePath(folder, 'documents'), {
    recursive: true,
  });
  rmSync(phone.folder, { recursive: true });
}
