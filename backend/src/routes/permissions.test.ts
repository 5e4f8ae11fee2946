import { randomUUID } from 'node:crypto';
import { endpoints, fillPath, type EndpointName } from '@wlc/domain';
import { decide, entryFor, JANUARY } from '../testing/challenges.ts';
import { openChat } from '../testing/chat.ts';
import type { Client } from '../testing/client.ts';
import { buildWorld, CUP, ROLES, type World } from '../testing/everyRole.ts';
import { makePhoto } from '../testing/photos.ts';
import { PASSWORD, stopAndCheck, TestServer } from '../testing/testServer.ts';

const server = new TestServer();
beforeAll(() => server.start());
afterAll(() => stopAndCheck(server));

interface Case {
  /** A status for each of ROLES, or for POST /reviews an outcome. */
  is: string;
  /** Whose id, or which key, fills the path. */
  at?: (world: World) => string[];
  body?: (world: World, actor: Client) => object | Promise<object>;
  query?: string;
  /** Done once, before anyone tries. */
  after?: (world: World) => Promise<unknown>;
  /** Whoever succeeds leaves nothing to try it on, so the rest get a new world. */
  usesUp?: true;
}

const ANYONE = '200 200 200 200 200 200 200';
const SIGNED_IN = (status: number) => `${`${status} `.repeat(6)}401`;
const MODERATOR = (status: number) => `403 403 403 ${status} 403 403 401`;
const CREATOR = (status: number) => `403 403 ${status} 404 403 404 401`;
const AUTHOR = (status: number) => `${status} 403 403 403 403 403 401`;
const IN_GROUP = (status: number) => `${status} ${status} ${status} 403 403 403 401`;
const OWNER = (status: number) => `${status} 404 404 404 404 404 401`;
const AUTHOR_OR_MODERATOR = '204 403 403 204 403 403 401';
const ACTIVE = '200 200 200 404 403 404 401';
const HAS_JOINED = (status: number) => `${status} ${status} ${status} 404 ${status} 404 401`;

const running = (world: World) => [world.running.id];
const upcoming = (world: World) => [world.upcoming.id];
const open = (world: World) => [world.open.id];
const group = (world: World) => [world.group.id];
const post = (world: World) => [world.post.id];
const owner = (world: World) => [world.owner.id];
const proof = (world: World) => [world.proof.id];
const rejectProof = (world: World) => decide(world.creator, world.proof, 'rejected');
const suspendOwner = (world: World) =>
  world.moderator.ok(`PUT /users/${world.owner.id}/suspension`, { reason: 'Spam' });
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
    { is: CREATOR(200), at: running, query: '?state=left&search=m' },
    { is: ACTIVE, at: running, query: '?search=m' },
    { is: SIGNED_IN(200), at: open, query: '?search=m' },
    { is: CREATOR(200), at: running, query: '?order=quietest' },
    { is: MODERATOR(422), at: open, query: '?order=quietest' },
  ],
  removeParticipant: [
    { is: CREATOR(204), at: world => [world.running.id, world.owner.id] },
    { is: MODERATOR(204), at: world => [world.open.id, world.owner.id] },
  ],
  askModerator: [
    { is: HAS_JOINED(409), at: running },
    { is: SIGNED_IN(403), at: open },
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
  withdrawEntry: [{ is: OWNER(204), at: proof }],
  eraseEntryPhoto: [
    { is: OWNER(409), at: proof },
    { is: OWNER(204), at: proof, after: rejectProof },
  ],
  listMemberEntries: [
    { is: '200 403 200 404 403 404 401', at: world => [world.running.id, world.owner.id] },
    { is: '200 403 403 200 403 403 401', at: world => [world.open.id, world.owner.id] },
  ],
  listReviews: [{ is: SIGNED_IN(200) }],
  listReviewed: [{ is: SIGNED_IN(200) }],
  countReviews: [{ is: SIGNED_IN(200) }],
  listEarlierProofs: [{ is: '404 404 200 404 404 404 401', at: proof }],
  decide: [
    {
      is: 'own_entry not_found applied not_found not_found not_found 401',
      body: world => ({ decisions: [{ entryId: world.proof.id, status: 'approved' }] }),
    },
    {
      is: 'own_entry not_found applied not_found not_found not_found 401',
      after: rejectProof,
      body: world => ({
        decisions: [{ entryId: world.proof.id, from: 'rejected', status: 'approved' }],
      }),
    },
  ],

  listMessages: [{ is: ACTIVE, at: running }],
  deleteMessage: [{ is: '204 403 403 404 404 404 401', at: world => [world.message.id] }],

  listGroups: [{ is: SIGNED_IN(200) }],
  createGroup: [{ is: MODERATOR(201), body: text }],
  getGroup: [{ is: SIGNED_IN(200), at: group }],
  updateGroup: [{ is: MODERATOR(200), at: group, body: text }],
  deleteGroup: [{ is: MODERATOR(204), at: group, usesUp: true }],
  joinGroup: [{ is: SIGNED_IN(204), at: group }],
  leaveGroup: [{ is: SIGNED_IN(204), at: group }],
  listGroupPosts: [{ is: SIGNED_IN(200), at: group }],
  listUserPosts: [{ is: SIGNED_IN(200), at: owner }],
  createPost: [{ is: IN_GROUP(201), at: group, body: text }],
  getPost: [{ is: SIGNED_IN(200), at: post }],
  updatePost: [{ is: AUTHOR(200), at: post, body: text }],
  deletePost: [{ is: AUTHOR_OR_MODERATOR, at: post, usesUp: true }],
  likePost: [{ is: IN_GROUP(204), at: post }],
  unlikePost: [{ is: SIGNED_IN(204), at: post }],
  listComments: [{ is: SIGNED_IN(200), at: post }],
  createComment: [{ is: IN_GROUP(201), at: post, body: text }],
  deleteComment: [{ is: AUTHOR_OR_MODERATOR, at: world => [world.comment.id], usesUp: true }],

  createReport: [
    {
      is: '403 201 201 404 404 404 401',
      body: world => ({ targetType: 'message', targetId: world.message.id }),
    },
    {
      is: '403 200 201 201 201 201 401',
      body: world => ({ targetType: 'comment', targetId: world.comment.id }),
    },
    {
      is: '403 201 201 201 201 201 401',
      body: world => ({ targetType: 'user', targetId: world.owner.id }),
    },
    {
      is: '201 201 403 404 201 404 401',
      body: world => ({ targetType: 'challenge', targetId: world.running.id }),
    },
  ],
  listReports: [{ is: MODERATOR(200) }],
  resolveReport: [
    { is: MODERATOR(204), at: world => [world.report.id], body: () => ({ action: 'keep' }) },
  ],

  suspendUser: [
    { is: '401 403 403 204 403 403 401', at: owner, body: () => ({ reason: 'Spam' }) },
    { is: SIGNED_IN(403), at: world => [world.moderator.id], body: () => ({ reason: 'Spam' }) },
  ],
  liftSuspension: [{ is: '401 403 403 204 403 403 401', at: owner, after: suspendOwner }],
  listSuspensions: [{ is: MODERATOR(200) }],
  deleteSuspendedAccount: [
    {
      is: '204 401 401 401 401 401 401',
      after: suspendOwner,
      body: (world, actor) => ({
        email: world.owner.email,
        password: actor === world.owner ? PASSWORD : 'a wrong guess',
      }),
    },
  ],
  clearName: [{ is: MODERATOR(204), at: owner }],
  clearAvatar: [{ is: MODERATOR(204), at: owner }],
  blockUser: [{ is: '403 204 204 204 204 204 401', at: owner }],
  unblockUser: [{ is: SIGNED_IN(204), at: owner }],
  listBlocks: [{ is: SIGNED_IN(200) }],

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
  deleteWaterLog: [{ is: OWNER(204), at: world => [world.cup.id] }],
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

  test.each(cases)('$is', async ({ is, at, body, query = '', after, usesUp }) => {
    let world = await buildWorld(server);
    await after?.(world);
    const answers: string[] = [];
    // Backwards, so that the owner deletes a thing only after the others have tried.
    for (const role of [...ROLES].reverse()) {
      const values = [...(at?.(world) ?? [])];
      const request = world[role].raw(`${method} ${fillPath(path, () => values.shift()!)}${query}`);
      const reply = await (name === 'uploadMedia'
        ? request.attach('file', await makePhoto(), 'photo.jpg')
        : request.send(await body?.(world, world[role])));
      answers.unshift(reply.body.results?.[0].outcome ?? String(reply.status));
      world = usesUp && reply.ok && role !== 'owner' ? await buildWorld(server) : world;
    }
    expect(answers.join(' ')).toBe(is);
  });
});

test('the socket lets in active participants alone', async () => {
  const world = await buildWorld(server);
  const tries = ROLES.map(role =>
    openChat(server.url, world[role], world.running.id).then(
      chat => (chat.socket.close(), '101'),
      (error: Error) => error.message.slice(-3),
    ),
  );
  expect((await Promise.all(tries)).join(' ')).toBe('101 101 101 404 403 404 401');
});
