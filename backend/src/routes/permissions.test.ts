import { randomUUID } from 'node:crypto';
import { endpoints, fillPath, type EndpointName } from '@wlc/domain';
import { createChallenge, entryFor, JANUARY, join, log } from '../testing/challenges.ts';
import { openChat } from '../testing/chat.ts';
import type { Client } from '../testing/client.ts';
import { makePhoto } from '../testing/photos.ts';
import { PASSWORD, stopAndCheck, TestServer } from '../testing/testServer.ts';

// The owner has written the proof, post, comment and message. Owner, fellow and creator are in the
// challenges and the group; the leaver has left them; the moderator and outsider never joined.
const ROLES = [
  'owner',
  'fellow',
  'creator',
  'moderator',
  'leaver',
  'outsider',
  'signedOut',
] as const;

const CUP = { amountMl: 250, loggedAt: '2027-01-10T10:00:00Z', dayDate: '2027-01-10' };

const server = new TestServer();
beforeAll(() => server.start());
afterAll(() => stopAndCheck(server));

async function buildWorld() {
  const [owner, fellow, creator, leaver, outsider] = await Promise.all(
    Array.from({ length: 5 }, () => server.member()),
  );
  const people = {
    owner: owner!,
    fellow: fellow!,
    creator: creator!,
    leaver: leaver!,
    outsider: outsider!,
    moderator: await server.moderator(),
    signedOut: server.visitor(),
  };
  const later = { startDate: '2027-01-20' };
  const running = await createChallenge(people.creator, {
    visibility: 'private',
    startDate: '2027-01-10',
  });
  const upcoming = await createChallenge(people.creator, { visibility: 'private', ...later });
  const open = await createChallenge(people.moderator, later);
  const group = await people.moderator.ok('POST /groups', { name: 'Running' });
  for (const member of [people.owner, people.fellow, people.creator, people.leaver]) {
    for (const challenge of [running, upcoming, open]) {
      await join(member, challenge);
      await (member === leaver && member.ok(`POST /challenges/${challenge.id}/leave`));
    }
    await (member !== leaver && member.ok(`POST /groups/${group.id}/join`));
  }
  const proof = await log(people.owner, running, 'Meal');
  const post = await people.owner.ok(`POST /groups/${group.id}/posts`, {
    title: 'Hello',
    description: 'All',
    imageKeys: [await people.owner.upload()],
  });
  const comment = await people.owner.ok(`POST /posts/${post.id}/comments`, { text: 'Me again' });
  const chat = await openChat(server.url, people.owner, running.id);
  const imageKey = await people.owner.upload();
  const message = await chat.say('Hello', { imageKey });
  chat.socket.close();
  const report = await people.fellow.ok('POST /reports', {
    targetType: 'comment',
    targetId: comment.id,
  });
  const cup = await people.owner.ok('POST /hydration/logs', CUP);
  return {
    ...people,
    cup,
    running,
    upcoming,
    open,
    group,
    proof,
    post,
    comment,
    message,
    imageKey,
    report,
  };
}

type World = Awaited<ReturnType<typeof buildWorld>>;
interface Case {
  /** A status for each of ROLES, or for POST /reviews an outcome. */
  is: string;
  /** Whose id, or which key, fills the path. */
  at?: (world: World) => string[];
  body?: (world: World, actor: Client) => object | Promise<object>;
  query?: string;
}

const ANYONE = '200 200 200 200 200 200 200';
const SIGNED_IN = (status: number) => `${`${status} `.repeat(6)}401`;
const MODERATOR = (status: number) => `403 403 403 ${status} 403 403 401`;
const CREATOR = (status: number) => `403 403 ${status} 404 403 404 401`;
const AUTHOR = (status: number) => `${status} 403 403 403 403 403 401`;
const IN_GROUP = (status: number) => `${status} ${status} ${status} 403 403 403 401`;
const ACTIVE = '200 200 200 404 403 404 401';
const HAS_JOINED = (status: number) => `${status} ${status} ${status} 404 ${status} 404 401`;

const running = (world: World) => [world.running.id];
const upcoming = (world: World) => [world.upcoming.id];
const open = (world: World) => [world.open.id];
const group = (world: World) => [world.group.id];
const post = (world: World) => [world.post.id];
const owner = (world: World) => [world.owner.id];
const text = () => ({ name: 'A name', title: 'A title', description: 'Words', text: 'Words' });

const TABLE: Record<EndpointName, Case[]> = {
  getHealth: [{ is: ANYONE }],
  getAbout: [{ is: ANYONE }],
  getOpenApi: [{ is: ANYONE }],
  signUp: [
    {
      is: ANYONE.replaceAll('200', '201'),
      body: () => ({ email: `${crypto.randomUUID()}@example.com`, password: PASSWORD }),
    },
  ],
  signIn: [{ is: ANYONE, body: world => ({ email: world.owner.email, password: PASSWORD }) }],
  refresh: [{ is: SIGNED_IN(200), body: (_, { refreshToken }) => ({ refreshToken }) }],
  resetPassword: [
    {
      is: SIGNED_IN(401),
      body: world => ({ email: world.owner.email, code: 'guess', password: PASSWORD }),
    },
  ],
  signOut: [{ is: SIGNED_IN(204) }],
  changePassword: [
    { is: SIGNED_IN(204), body: () => ({ currentPassword: PASSWORD, password: PASSWORD }) },
  ],
  changeEmail: [
    {
      is: SIGNED_IN(200),
      body: () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD }),
    },
  ],
  getAccount: [{ is: SIGNED_IN(200) }],
  updateProfile: [{ is: SIGNED_IN(200), body: () => ({ goal: 'Walk' }) }],
  deleteAccount: [{ is: SIGNED_IN(204), body: () => ({ password: PASSWORD }) }],
  getDeletion: [{ is: ANYONE, at: owner }],
  getUser: [{ is: SIGNED_IN(200), at: owner }],
  getHome: [{ is: SIGNED_IN(200) }],
  uploadMedia: [{ is: SIGNED_IN(201) }],
  getMedia: [
    { is: '200 404 200 404 404 404 401', at: world => [world.proof.photoKey] },
    { is: '200 200 200 404 404 404 401', at: world => [world.imageKey] },
    { is: SIGNED_IN(200), at: world => world.post.imageKeys },
  ],

  listChallenges: [{ is: SIGNED_IN(200) }],
  createChallenge: [
    {
      is: SIGNED_IN(201),
      body: () => ({ ...JANUARY, visibility: 'private', startDate: '2027-01-20' }),
    },
    { is: MODERATOR(201), body: () => ({ ...JANUARY, startDate: '2027-01-20' }) },
  ],
  getChallenge: [
    { is: HAS_JOINED(200), at: running },
    { is: SIGNED_IN(200), at: open },
  ],
  updateChallenge: [
    { is: CREATOR(200), at: upcoming, body: text },
    { is: MODERATOR(200), at: open, body: text },
  ],
  deleteChallenge: [
    { is: CREATOR(409), at: running },
    { is: MODERATOR(409), at: open },
  ],
  featureChallenge: [
    { is: CREATOR(403), at: running },
    { is: MODERATOR(200), at: open },
  ],
  replaceInviteCode: [
    { is: CREATOR(200), at: running },
    { is: MODERATOR(403), at: open },
  ],
  joinByCode: [
    { is: '200 200 200 201 201 201 401', body: world => ({ code: world.running.inviteCode }) },
  ],
  joinChallenge: [
    { is: ACTIVE, at: running },
    { is: '200 200 200 201 201 201 401', at: open },
  ],
  leaveChallenge: [{ is: HAS_JOINED(204), at: running }],
  listParticipants: [
    { is: ACTIVE, at: running },
    { is: SIGNED_IN(200), at: open },
    { is: CREATOR(200), at: running, query: '?state=removed' },
    { is: MODERATOR(200), at: open, query: '?state=removed' },
  ],
  removeParticipant: [
    { is: CREATOR(204), at: world => [world.running.id, world.owner.id] },
    { is: MODERATOR(204), at: world => [world.open.id, world.owner.id] },
  ],
  readmitParticipant: [
    { is: CREATOR(204), at: world => [world.running.id, world.owner.id] },
    { is: MODERATOR(204), at: world => [world.open.id, world.owner.id] },
  ],
  getLeaderboard: [
    { is: ACTIVE, at: running },
    { is: SIGNED_IN(200), at: open },
  ],
  getResultsCsv: [
    { is: CREATOR(200), at: running },
    { is: MODERATOR(200), at: open },
  ],

  createEntry: [
    {
      is: ACTIVE.replaceAll('200', '201'),
      body: (world, actor) => entryFor(actor, world.running, 'Weigh-in'),
    },
  ],
  listMyEntries: [{ is: HAS_JOINED(200), at: running }],
  listReviews: [{ is: SIGNED_IN(200) }],
  countReviews: [{ is: SIGNED_IN(200) }],
  listEarlierProofs: [{ is: '404 404 200 404 404 404 401', at: world => [world.proof.id] }],
  decide: [
    {
      is: 'own_entry not_found applied not_found not_found not_found 401',
      body: world => ({ decisions: [{ entryId: world.proof.id, status: 'approved' }] }),
    },
  ],

  listMessages: [{ is: ACTIVE, at: running }],
  deleteMessage: [{ is: '204 403 403 404 404 404 401', at: world => [world.message.id] }],

  listGroups: [{ is: SIGNED_IN(200) }],
  createGroup: [{ is: MODERATOR(201), body: text }],
  getGroup: [{ is: SIGNED_IN(200), at: group }],
  updateGroup: [{ is: MODERATOR(200), at: group, body: text }],
  joinGroup: [{ is: SIGNED_IN(204), at: group }],
  leaveGroup: [{ is: SIGNED_IN(204), at: group }],
  listGroupPosts: [{ is: SIGNED_IN(200), at: group }],
  listUserPosts: [{ is: SIGNED_IN(200), at: owner }],
  createPost: [{ is: IN_GROUP(201), at: group, body: text }],
  getPost: [{ is: SIGNED_IN(200), at: post }],
  updatePost: [{ is: AUTHOR(200), at: post, body: text }],
  deletePost: [{ is: AUTHOR(204), at: post }],
  likePost: [{ is: IN_GROUP(204), at: post }],
  unlikePost: [{ is: SIGNED_IN(204), at: post }],
  listComments: [{ is: SIGNED_IN(200), at: post }],
  createComment: [{ is: IN_GROUP(201), at: post, body: text }],
  deleteComment: [{ is: AUTHOR(204), at: world => [world.comment.id] }],

  createReport: [
    {
      is: '403 201 201 404 404 404 401',
      body: world => ({ targetType: 'message', targetId: world.message.id }),
    },
    {
      is: '403 200 201 201 201 201 401',
      body: world => ({ targetType: 'comment', targetId: world.comment.id }),
    },
  ],
  listReports: [{ is: MODERATOR(200) }],
  resolveReport: [
    { is: MODERATOR(204), at: world => [world.report.id], body: () => ({ action: 'keep' }) },
  ],

  getHydrationSettings: [{ is: SIGNED_IN(200) }],
  saveHydrationSettings: [
    {
      is: SIGNED_IN(200),
      body: () => ({
        goalMl: 2000,
        cupMl: 250,
        startTime: '08:00',
        endTime: '22:00',
        intervalMin: 60,
        enabled: true,
      }),
    },
  ],
  updateHydrationSettings: [{ is: SIGNED_IN(200), body: () => ({ goalMl: 2500 }) }],
  listWaterLogs: [{ is: SIGNED_IN(200) }],
  createWaterLog: [{ is: SIGNED_IN(201), body: () => CUP }],
  deleteWaterLog: [{ is: '204 404 404 404 404 404 401', at: world => [world.cup.id] }],
};

test('the table has every route that the server declares', async () => {
  const { paths } = await server.visitor().ok('GET /openapi.json');
  const declared = Object.values<Record<string, { operationId: string }>>(paths).flatMap(path =>
    Object.values(path).map(route => route.operationId),
  );
  expect(Object.keys(TABLE).sort()).toEqual(declared.sort());
});

describe.each(Object.entries(TABLE))('%s', (name, cases) => {
  const { method, path } = endpoints[name as EndpointName];
  // A restart forgets the count of sign-ups from this address.
  beforeAll(() => server.halt().then(() => server.resume()));

  test.each(cases)('$is', async ({ is, at, body, query = '' }) => {
    const world = await buildWorld();
    const answers: string[] = [];
    // Backwards, so that the owner deletes a thing only after the others have tried.
    for (const role of [...ROLES].reverse()) {
      const values = [...(at?.(world) ?? [])];
      const request = world[role].raw(`${method} ${fillPath(path, () => values.shift()!)}${query}`);
      const reply = await (name === 'uploadMedia'
        ? request.attach('file', await makePhoto(), 'photo.jpg')
        : request.send(await body?.(world, world[role])));
      answers.unshift(reply.body.results?.[0].outcome ?? String(reply.status));
    }
    expect(answers.join(' ')).toBe(is);
  });
});

test('the socket lets in active participants alone', async () => {
  const world = await buildWorld();
  const tries = ROLES.map(role =>
    openChat(server.url, world[role], world.running.id).then(
      chat => (chat.socket.close(), '101'),
      (error: Error) => error.message.slice(-3),
    ),
  );
  expect((await Promise.all(tries)).join(' ')).toBe('101 101 101 404 403 404 401');
});
