import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ReviewItem } from '@wlc/domain';
import { decide, log, tryLog } from '../../backend/src/testing/challenges.ts';
import { openChat } from '../../backend/src/testing/chat.ts';
import type { Client } from '../../backend/src/testing/client.ts';
import { createScratchDatabase, TestServer } from '../../backend/src/testing/testServer.ts';
import { Installation, scratchFolder } from '../operations/installation.ts';
import { loadDump } from './mariadb.ts';
import type { Community } from './record/community.ts';
import { readBytes, readFixture, RELEASES, unpack } from './releases.ts';
import { getReplies, withoutNewKinds, withReportsGrouped, type Replies } from './replies.ts';
import { serveRecorded, type People } from './serving.ts';

const CLEAN = { code: 0, output: expect.stringContaining('all in order') };

interface Source {
  name: string;
  engine: 'sqlite' | 'mariadb';
  /** A restore makes a new token secret. */
  keepsAccessTokens: boolean;
  install(site: Installation, fixtures: string): Promise<void>;
}

const SOURCES: Source[] = [
  {
    name: 'SQLite data folder',
    engine: 'sqlite',
    keepsAccessTokens: true,
    async install({ env }, fixtures) {
      unpack(`${fixtures}/data.tar.gz`, env.DATA_DIR!);
    },
  },
  {
    name: 'backup',
    engine: 'sqlite',
    keepsAccessTokens: false,
    async install(site, fixtures) {
      const backup = unpack(`${fixtures}/backup.tar.gz`, scratchFolder());
      expect(await site.wlc('restore', backup)).toEqual(CLEAN);
    },
  },
  {
    name: 'MariaDB dump',
    engine: 'mariadb',
    keepsAccessTokens: true,
    async install({ env }, fixtures) {
      unpack(`${fixtures}/data.tar.gz`, env.DATA_DIR!);
      loadDump(env.DATABASE_URL!, readBytes(fixtures, 'wlc.sql.gz'));
    },
  },
];
const AT_HAND = SOURCES.filter(({ engine }) => engine === 'sqlite' || process.env.DATABASE_URL);

/** In place of `wlc serve`, on whose real clock the sign-ins and challenges would run out. */
function serverOf(site: Installation) {
  return Object.assign(new TestServer(), { env: { ...site.env, LOG_LEVEL: 'error' } });
}

function filesIn(folder: string) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

describe.each(RELEASES)('release %s', release => {
  describe.each(AT_HAND)('its $name', ({ engine, keepsAccessTokens, install }) => {
    const fixtures = `${release}/${engine}`;
    const community: Community = readFixture(fixtures, 'community.json');
    const { challenges, groups, posts, password } = community;
    let database: Awaited<ReturnType<typeof createScratchDatabase>>;
    let site: Installation;
    let server: TestServer;
    let people: People;

    beforeEach(async () => {
      database = await createScratchDatabase();
      site = new Installation({ DATABASE_URL: engine === 'mariadb' ? database.url : '' });
      await install(site, fixtures);
      server = serverOf(site);
      people = await serveRecorded(server, community);
    });

    afterEach(async () => {
      await server.halt();
      expect(await site.wlc('check').finally(database.drop)).toEqual(CLEAN);
    });

    test('gives everyone the records, photos and refusals that the release gave them', async () => {
      const recorded = withReportsGrouped(readFixture(fixtures, 'replies.json.gz'));
      expect(Object.keys(recorded)).toEqual(Object.keys(people));
      const replies: Replies = {};
      for (const [name, theirs] of Object.entries(recorded)) {
        replies[name] = await getReplies(people[name], Object.keys(theirs));
      }
      for (const [name, theirs] of Object.entries(withoutNewKinds(replies, recorded))) {
        for (const [url, reply] of Object.entries(theirs)) {
          const request = `${name}: GET ${url}`;
          expect({ [request]: reply }).toMatchObject({ [request]: recorded[name]![url] });
        }
      }
    });

    test('honours its tokens, passwords and reset code, and finishes a deletion', async () => {
      const { status } = await people.ana.raw('GET /account');
      expect(status).toBe(keepsAccessTokens ? 200 : 401);
      const visitor = server.visitor();
      for (const { id, email, refreshToken } of Object.values(people)) {
        expect(await visitor.outcome('POST /auth/refresh', { refreshToken })).toBe('200');
        expect((await visitor.ok('POST /auth/login', { email, password })).user.id).toBe(id);
      }
      const reset = { ...community.reset, password: 'a new password' };
      await visitor.ok('POST /auth/reset', reset);
      expect(await visitor.outcome('POST /auth/login', reset)).toBe('200');

      for (const { email } of community.deletedPeople) {
        expect(await visitor.outcome('POST /auth/signup', { email, password })).toBe('201');
      }
      const { note, photoKey } = community.toErase;
      const traces = filesIn(site.env.DATA_DIR!).filter(
        file => file.includes(photoKey) || readFileSync(file).includes(note),
      );
      expect(traces).toEqual([]);
    });

    test('lists what it decided under Reviewed, and takes second looks and withdrawals', async () => {
      const { ana, bo, cy, mia, max } = people;
      const reviewedBy = async (reviewer: Client) =>
        (await reviewer.ok('GET /reviews/decided')).items.map(
          ({ member, dayDate, decisions }: ReviewItem) =>
            `${member.displayName} ${dayDate}: ${decisions.map(
              ({ status, reviewer, reason }) => `${status} by ${reviewer?.displayName}, ${reason}`,
            )}`,
        );
      // What a deleted creator decided stays closed to moderators.
      expect(await reviewedBy(mia)).toEqual([
        'Ana 2027-01-09: rejected by Mia, null',
        'Ana 2027-01-08: rejected by Max, Not from that day',
        'Ana 2027-01-02: approved by Max, null',
        'Ana 2027-01-02: rejected by Mia, The photo is unclear',
        'Ana 2027-01-01: approved by Mia, null',
      ]);
      expect(await reviewedBy(cy)).toEqual(['Bo 2027-01-02: approved by 李明 😀, null']);
      expect(await reviewedBy(bo)).toEqual([]);

      const { points, badges } = await ana.ok('GET /account');
      const decisions = [
        {
          entryId: community.approvedEntry.id,
          from: 'approved',
          status: 'rejected',
          reason: 'Old',
        },
        { entryId: community.rejectedEntryId, from: 'rejected', status: 'approved' },
      ];
      for (const [index, decision] of decisions.entries()) {
        const { results } = await max.ok('POST /reviews', { decisions: [decision] });
        expect(results[0].outcome).toBe('applied');
        expect((await ana.ok('GET /account')).points).toBe(points - 10 + 10 * index);
      }
      expect((await reviewedBy(mia)).slice(0, 2)).toEqual([
        'Ana 2027-01-08: rejected by Max, Not from that day,approved by Max, null',
        'Ana 2027-01-01: approved by Mia, null,rejected by Max, Old',
      ]);

      const { items } = await ana.ok(`GET /challenges/${challenges.january}/entries`);
      const walk = items.find(({ dayDate }: ReviewItem) => dayDate === '2027-01-05');
      await ana.ok(`DELETE /entries/${walk.id}`);
      expect(badges.map(({ code }: { code: string }) => code)).toContain('streak_7');
      expect(await ana.ok('GET /account')).toMatchObject({
        points: points - 5,
        badges: badges.filter(({ code }: { code: string }) => code !== 'streak_7'),
      });
    });

    test('finds its members by name', async () => {
      const found = async (query: string) =>
        (
          await people.mia.ok(`GET /challenges/${challenges.january}/participants?${query}`)
        ).items.map(({ displayName }: { displayName: string }) => displayName);
      expect(await found('search=an')).toEqual(['Ana']);
      expect(await found(`search=${encodeURIComponent('明')}`)).toEqual(['李明 😀']);
      expect(await found('search=d&state=left')).toEqual(['Di']);
      expect(await found('search=e&state=removed')).toEqual(['Ed']);
      expect(await found('search=fay&state=left')).toEqual([]);
    });

    test('takes decisions, entries and messages, and stores no replayed id again', async () => {
      const { ana, bo, di, ed, mia } = people;
      for (const proof of community.pendingProofs) {
        const score = async () =>
          (await people[proof.owner].ok(`GET /challenges/${proof.challengeId}`)).me.score;
        const before = await score();
        expect(await decide(people[proof.reviewer], proof)).toBe('applied');
        expect(await score()).toBe(before + 10);
      }

      const january = await ana.ok(`GET /challenges/${challenges.january}`);
      const yesterday = { loggedAt: '2027-01-09T12:00:00Z' };
      expect([
        await ana.outcome('POST /entries', community.approvedEntry),
        await tryLog(ana, january, 'Walk'),
        await tryLog(ana, january, 'Walk', yesterday),
        await tryLog(ana, january, 'Weigh-in'),
      ]).toEqual(['200', '201', '409 already_logged', '409 already_logged']);

      const oldPhoto = await ana.ok(`GET /media/${community.approvedEntry.photoKey}`);
      const { id } = await log(ana, january, 'Meal', { photoKey: await ana.upload(oldPhoto) });
      expect((await mia.ok('GET /reviews?order=newest')).items[0]).toMatchObject({
        id,
        flags: expect.arrayContaining(['reused_photo']),
      });

      expect((await di.ok(`POST /challenges/${january.id}/join`)).me.score).toBe(50);
      expect(await ed.outcome(`POST /challenges/${january.id}/join`)).toMatch(/^403 /);
      const invited = await ed.ok('POST /challenges/join', { code: community.inviteCode });
      expect(invited.id).toBe(challenges.office);

      const deletedPost = { id: posts.deleted, title: 'Second thoughts', description: 'Again' };
      expect(await ana.ok(`POST /groups/${groups.running}/posts`, deletedPost)).toMatchObject({
        id: posts.deleted,
        deleted: true,
      });

      await (await openChat(server.url, bo, january.id)).say('Still here');
      const { items } = await ana.ok(`GET /challenges/${january.id}/messages`);
      expect(items[0].text).toBe('Still here');
    });
  });

  test('`wlc backup` brings its backup folder up to date', async () => {
    const fixtures = `${release}/sqlite`;
    const community: Community = readFixture(fixtures, 'community.json');
    async function whileServing<Result>(
      site: Installation,
      work: (people: People) => Promise<Result>,
    ) {
      const server = serverOf(site);
      return work(await serveRecorded(server, community)).finally(() => server.halt());
    }
    const [live, restored] = [new Installation(), new Installation()];
    unpack(`${fixtures}/data.tar.gz`, live.env.DATA_DIR!);
    const backup = unpack(`${fixtures}/backup.tar.gz`, scratchFolder());

    const replies = await whileServing(live, async ({ ana }) => {
      const january = await ana.ok(`GET /challenges/${community.challenges.january}`);
      const { photoKey } = await log(ana, january, 'Meal');
      const recordedPaths = Object.keys(readFixture(fixtures, 'replies.json.gz').ana);
      return getReplies(ana, [...recordedPaths, `/media/${photoKey}`]);
    });
    expect(await live.wlc('backup', backup)).toEqual({
      code: 0,
      output: expect.stringContaining(', 1 of them new'),
    });

    expect(await restored.wlc('restore', backup)).toEqual(CLEAN);
    expect(
      await whileServing(restored, ({ ana }) => getReplies(ana, Object.keys(replies))),
    ).toEqual(replies);
  });
});
