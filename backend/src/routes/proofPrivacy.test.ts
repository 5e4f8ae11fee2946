import { endpoints, fillPath, type Endpoint } from '@wlc/domain';
import { setRole } from '../services/accounts/moderators.ts';
import { createChallenge, decide, join, log } from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest({ now: '2027-01-01T12:00:00Z' });

interface Secret {
  id: string;
  activityId: string;
  challengeId: string;
  userId: string;
  photoKey: string;
}

// Each entry has a name, which is also in its note and in the reason of any decision on it.
const ANAS = ['approved', 'overdue', 'recent', 'rejected', 'secondLook', 'unreviewed'];
const FELLOWS = ['fellowsOverdue'];
const BEFORE_ASKING = {
  ana: [...ANAS, 'public'],
  fellow: FELLOWS,
  creator: [...ANAS, ...FELLOWS, 'creatorsOwn'],
  moderator: ['creatorsOwn', 'public'],
  leaver: [],
  outsider: [],
};
const AFTER_ASKING = { ...BEFORE_ASKING, moderator: [...BEFORE_ASKING.moderator, 'overdue'] };

async function buildWorld() {
  const people = {
    ana: await server.member(),
    fellow: await server.member(),
    creator: await server.member(),
    moderator: await server.moderator(),
    leaver: await server.member(),
    outsider: await server.member(),
  };
  const { ana, fellow, creator, moderator, leaver } = people;
  const office = await createChallenge(creator, { visibility: 'private' });
  const open = await createChallenge(moderator);
  for (const challenge of [office, open]) {
    await Promise.all([ana, fellow, creator, leaver].map(member => join(member, challenge)));
    await leaver.ok(`POST /challenges/${challenge.id}/leave`);
  }
  const secrets: Record<string, Secret> = {};
  async function logOn(
    day: number,
    name: string,
    member: Client,
    activity = 'Meal',
    where = office,
  ) {
    server.travelTo(Date.UTC(2027, 0, day, 12));
    const more = { note: `<${name}>`, photoKey: await member.upload() };
    return (secrets[name] = await log(member, where, activity, more));
  }
  await decide(creator, await logOn(1, 'approved', ana), 'approved', '<approved>');
  const { id: entryId } = await logOn(1, 'secondLook', ana, 'Weigh-in');
  await decide(creator, await logOn(2, 'rejected', ana), 'rejected', '<rejected>');
  await logOn(3, 'overdue', ana);
  await logOn(3, 'fellowsOverdue', fellow);
  await decide(moderator, await logOn(3, 'creatorsOwn', creator), 'rejected', '<creatorsOwn>');
  await decide(moderator, await logOn(3, 'public', ana, 'Meal', open), 'rejected', '<public>');
  await logOn(10, 'recent', ana);
  await creator.ok('POST /reviews', {
    decisions: [{ entryId, from: 'approved', status: 'rejected', reason: '<secondLook>' }],
  });
  const noProof = await createChallenge(creator, {
    visibility: 'private',
    startDate: '2027-01-10',
  });
  await join(ana, noProof);
  await logOn(11, 'unreviewed', ana, 'Weigh-in', noProof);
  for (const [targetType, targetId] of [
    ['user', ana.id],
    ['challenge', office.id],
  ]) {
    await fellow.ok('POST /reports', { targetType, targetId });
  }
  return { people, secrets, ask: `POST /challenges/${office.id}/ask-moderator` };
}

type World = Awaited<ReturnType<typeof buildWorld>>;

/** Every route that can be read, at each challenge, member and entry that holds a secret. */
function everyPath(secrets: Secret[]) {
  const paths = secrets.flatMap(({ id, challengeId, activityId, userId }) => {
    const ids: Record<string, string> = { challenges: challengeId, users: userId };
    return [
      ...Object.values<Endpoint>(endpoints)
        .filter(({ method, open }) => method === 'get' && !open)
        .filter(({ path }) => !/^\/(media|groups|posts)\//.test(path))
        .map(({ path }) =>
          fillPath(path, name => (name === 'userId' ? userId : (ids[path.split('/')[1]!] ?? id))),
        ),
      '/challenges?mine=true&includeLeft=true',
      `/challenges/${challengeId}/participants?order=quietest`,
      `/reviews?userId=${userId}`,
      `/reviews?challengeId=${challengeId}&visibility=private`,
      `/reviews/decided?challengeId=${challengeId}`,
      `/reviews/decided?activityId=${activityId}&visibility=private`,
    ];
  });
  return [...new Set(paths)];
}

/** The entries whose words or photo key reach this person in any reply, and whose photo opens. */
async function seenBy(person: Client, secrets: Record<string, Secret>) {
  const entries = Object.values(secrets);
  await person.freshToken();
  const replies = [];
  for (const path of everyPath(entries)) {
    replies.push(await person.send(`GET ${path}`));
  }
  for (const { id, activityId } of entries) {
    replies.push(await person.send('POST /entries', { id, activityId }));
  }
  expect(replies.filter(({ status }) => status === 429 || status >= 500)).toEqual([]);
  const text = replies.map(reply => reply.text).join();
  const seen = { words: [], keys: [], full: [], thumb: [] } as Record<string, string[]>;
  for (const [name, { photoKey }] of Object.entries(secrets).sort()) {
    const shows = {
      words: text.includes(`<${name}>`),
      keys: text.includes(photoKey),
      full: (await person.send(`GET /media/${photoKey}`)).ok,
      thumb: (await person.send(`GET /media/${photoKey}?size=thumb`)).ok,
    };
    Object.entries(shows).forEach(([way, isShown]) => isShown && seen[way]!.push(name));
  }
  return seen;
}

async function expectSeen({ people, secrets }: World, expected: Record<string, string[]>) {
  for (const [role, names] of Object.entries(expected)) {
    const all = names.toSorted();
    expect({ role, ...(await seenBy(people[role as keyof typeof people], secrets)) }).toEqual({
      role,
      words: all,
      keys: all,
      full: all,
      thumb: all,
    });
  }
}

test('an entry reaches its owner and its reviewer alone, whoever else asks for a moderator', async () => {
  const world = await buildWorld();
  const { creator, moderator, leaver, outsider } = world.people;
  for (const other of [creator, moderator, leaver, outsider]) {
    expect((await other.send(world.ask)).ok).toBe(false);
  }
  await expectSeen(world, BEFORE_ASKING);
});

test('asking opens what is overdue at that moment to moderators, and nothing else to anyone', async () => {
  const world = await buildWorld();
  const { ana, moderator } = world.people;
  await ana.ok(world.ask);
  await expectSeen(world, AFTER_ASKING);

  await decide(moderator, world.secrets.overdue!, 'rejected', '<overdue>');
  server.travelTo('2027-01-20T12:00:00Z');
  await expectSeen(world, AFTER_ASKING);

  await setRole(server.context, moderator.id, 'member');
  await expectSeen(world, { moderator: [] });
});

test("a creator's deletion hands over what waits, and not what the creator alone has seen to", async () => {
  const world = await buildWorld();
  await world.people.creator.ok('DELETE /account', { password: PASSWORD });
  // Only a halt waits for work in the background.
  await server.halt();
  await server.resume();
  const { creator: _, ...others } = BEFORE_ASKING;
  await expectSeen(world, { ...others, moderator: ['public', 'overdue', 'recent', ...FELLOWS] });
});

test('a withdrawn entry reaches nobody', async () => {
  const world = await buildWorld();
  const { ana } = world.people;
  const withdrawn = ['approved', 'overdue', 'unreviewed'];
  await ana.ok(world.ask);
  for (const name of withdrawn) {
    await ana.ok(`DELETE /entries/${world.secrets[name]!.id}`);
  }
  const rest = (names: string[]) => names.filter(name => !withdrawn.includes(name));
  await expectSeen(world, {
    ana: rest(AFTER_ASKING.ana),
    creator: rest(AFTER_ASKING.creator),
    moderator: rest(AFTER_ASKING.moderator),
  });
});
