import { allPages } from '../challenges.ts';
import type { Client } from '../client.ts';
import { describeEntry, isHeld } from './rules.ts';
import {
  awaitedIn,
  badgesOf,
  DAY,
  entriesOf,
  isFinal,
  isWithCreator,
  isWithModerators,
  mayReview,
  overdueWithCreator,
  pointsOf,
  seatOf,
  slotOf,
  standingsOf,
  weekOf,
  type Challenge,
  type Entry,
  type Person,
  type World,
} from './world.ts';

/** Something that the API shows one person, and what a recount from the entries makes of it. */
export interface View {
  name: string;
  reader: string;
  read(client: Client): Promise<unknown>;
  recount(world: World): unknown;
}

type Shown = Record<'id' | 'dayDate' | 'createdAt' | 'reviewedAt', string>;

const idsOf = (entries: { id: string }[]) => entries.map(({ id }) => id).sort();
const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);
const isSorted = (values: string[]) => values.every((value, at) => value >= (values[at - 1] ?? ''));

const reviewableBy = (world: World, person: Person) =>
  world.entries.filter(entry => mayReview(world, person, entry));

export const account = (userId: string): View => ({
  name: 'account',
  reader: userId,
  async read(client) {
    const { points, level, badges } = await client.ok('GET /account');
    return { points, level, badges: badges.map(({ code }: { code: string }) => code).sort() };
  },
  recount(world) {
    const points = pointsOf(world.entries.filter(entry => entry.userId === userId));
    return { points, level: Math.floor(points / 500) + 1, badges: badgesOf(world, userId) };
  },
});

export const leaderboard = (challenge: Challenge, week = 0): View => ({
  name: `leaderboard of week ${week}`,
  reader: challenge.creatorId!,
  async read(client) {
    const { items, final, pendingCount, pendingWith } = await client.ok(
      `GET /challenges/${challenge.id}/leaderboard${week ? `?week=${week}` : ''}`,
    );
    const rows = items.map(({ userId, score, rank }: Record<string, unknown>) => ({
      userId,
      score,
      rank,
    }));
    return { rows, final, pendingCount, pendingWith };
  },
  recount(world) {
    const awaited = awaitedIn(world, challenge);
    return {
      rows: standingsOf(world, challenge, week),
      final: isFinal(world, challenge),
      pendingCount: awaited.length,
      pendingWith: {
        creator: awaited.filter(entry => isWithCreator(world, entry)).length,
        moderators: awaited.filter(entry => isWithModerators(world, entry)).length,
      },
    };
  },
});

export const participation = (userId: string, challenge: Challenge): View => ({
  name: 'participation',
  reader: userId,
  async read(client) {
    const { me, participantCount } = await client.ok(`GET /challenges/${challenge.id}`);
    const { state, score, pendingPoints, rank, overdueWithCreator: overdue } = me;
    return { participantCount, state, score, pendingPoints, rank, overdue };
  },
  recount(world) {
    const standings = standingsOf(world, challenge);
    const entries = entriesOf(world, userId, challenge.id);
    return {
      participantCount: standings.length,
      state: seatOf(world, userId, challenge.id)?.state,
      score: pointsOf(entries),
      pendingPoints: pointsOf(entries, 'pending'),
      rank: standings.find(row => row.userId === userId)?.rank ?? null,
      overdue: overdueWithCreator(world, userId, challenge.id).filter(one => !one.moderatorAsked)
        .length,
    };
  },
});

export const ownEntries = (userId: string, { id, activities }: Challenge): View => ({
  name: 'own entries',
  reader: userId,
  async read(client) {
    const items = await allPages(client, `/challenges/${id}/entries?limit=100`);
    const slots = items
      .filter(({ status }) => status !== 'rejected')
      .map(({ activityId, dayDate: day }) =>
        slotOf({ userId, day, activity: activities.find(one => one.id === activityId)! }),
      );
    const entries = items.sort(byId).map(item => ({
      is: `${item.id} ${describeEntry({ ...item, day: item.dayDate })}`,
      photoKey: item.photoKey,
      moderatorAsked: item.moderatorAsked,
      decisions: item.decisions.map(
        (one: { status: string; reviewer: Person; reason: string; decidedAt: string }) =>
          `${one.status} ${one.reviewer.id} ${one.reason} ${Date.parse(one.decidedAt)}`,
      ),
    }));
    return { entries, slotsHeldTwice: slots.length - new Set(slots).size };
  },
  recount: world => ({
    entries: entriesOf(world, userId, id)
      .sort(byId)
      .map(entry => ({
        is: `${entry.id} ${describeEntry(entry)}`,
        photoKey: entry.photoKey,
        moderatorAsked: entry.moderatorAsked,
        decisions: entry.decisions.map(one => `${one.status} ${one.by} ${one.reason} ${one.at}`),
      })),
    slotsHeldTwice: 0,
  }),
});

const memberEntries = (reader: Person, userId: string, { id }: Challenge): View => ({
  name: "a member's entries",
  reader: reader.id,
  async read(client) {
    const reply = await client.send(
      `GET /challenges/${id}/participants/${userId}/entries?limit=100`,
    );
    return idsOf(reply.body.items ?? []);
  },
  recount: world =>
    idsOf(
      entriesOf(world, userId, id).filter(
        entry => reader.id === userId || mayReview(world, reader, entry),
      ),
    ),
});

export const queue = (reviewer: Person): View => ({
  name: 'queue',
  reader: reviewer.id,
  async read(client) {
    const items: Shown[] = await allPages(client, '/reviews?limit=100');
    const counts = await client.ok('GET /reviews/counts');
    return {
      ids: idsOf(items),
      isOldestFirst: isSorted(items.map(item => item.createdAt)),
      totals: [(await client.ok('GET /reviews?limit=1')).total, counts.public + counts.private],
      byActivity: Object.fromEntries(
        counts.challenges
          .flatMap((challenge: Challenge) => challenge.activities)
          .map(({ id, pending }: { id: string; pending: number }) => [id, pending]),
      ),
    };
  },
  recount(world) {
    const waiting = reviewableBy(world, reviewer).filter(({ status }) => status === 'pending');
    const countOf = (id: string) => waiting.filter(({ activity }) => activity.id === id).length;
    return {
      ids: idsOf(waiting),
      isOldestFirst: true,
      totals: [waiting.length, waiting.length],
      byActivity: Object.fromEntries(waiting.map(({ activity: { id } }) => [id, countOf(id)])),
    };
  },
});

const reviewed = (reviewer: Person): View => ({
  name: 'Reviewed',
  reader: reviewer.id,
  async read(client) {
    const items: Shown[] = await allPages(client, '/reviews/decided?limit=100');
    return {
      ids: idsOf(items),
      isNewestFirst: isSorted(items.map(item => item.reviewedAt).reverse()),
    };
  },
  recount: world => ({
    ids: idsOf(reviewableBy(world, reviewer).filter(({ decisions }) => decisions.length > 0)),
    isNewestFirst: true,
  }),
});

function noticeOf(world: World, entry: Entry) {
  const last = entry.decisions.at(-1);
  const isNews =
    entry.status === 'rejected' ? !isHeld(world, slotOf(entry)) : last?.from === 'rejected';
  return last && isNews && world.now - last.at < 14 * DAY
    ? [`${entry.id} ${last.status} ${last.reason} ${last.from !== 'pending'}`]
    : [];
}

const home = (person: Person): View => ({
  name: 'Home',
  reader: person.id,
  async read(client) {
    const { toReview, notices } = await client.ok('GET /home');
    const lines = notices.map(
      (one: Record<string, string>) =>
        `${one.entryId} ${one.status} ${one.reason} ${one.isSecondLook}`,
    );
    return { toReview, notices: lines.sort() };
  },
  recount: world => ({
    toReview: reviewableBy(world, person).filter(({ status }) => status === 'pending').length,
    notices: world.entries
      .filter(({ userId }) => userId === person.id)
      .flatMap(entry => noticeOf(world, entry))
      .sort(),
  }),
});

export const photo = (reader: Person, key: string): View => ({
  name: 'photo',
  reader: reader.id,
  read: async client => (await client.send(`GET /media/${key}`)).ok,
  recount: world =>
    world.entries.some(
      entry =>
        entry.photoKey === key && (entry.userId === reader.id || mayReview(world, reader, entry)),
    ),
});

/** `turn` picks who looks at whose entries, so that audits between them try every pair. */
export function everyView(world: World, turn: number): View[] {
  const { people, challenges, seats } = world;
  const readerFor = (index: number) => people[(index + turn) % people.length]!;
  return [
    ...people.flatMap(person => [account(person.id), home(person)]),
    ...people
      .filter(({ id, isModerator }) => isModerator || challenges.some(one => one.creatorId === id))
      .flatMap(person => [queue(person), reviewed(person)]),
    ...challenges.flatMap(challenge => [
      ...Array.from({ length: weekOf(challenge, challenge.endDate) + 1 }, (_, week) =>
        leaderboard(challenge, week),
      ),
      ...seats
        .filter(({ challengeId }) => challengeId === challenge.id)
        .flatMap(({ userId }, index) => [
          participation(userId, challenge),
          ownEntries(userId, challenge),
          memberEntries(readerFor(index), userId, challenge),
        ]),
    ]),
  ];
}
