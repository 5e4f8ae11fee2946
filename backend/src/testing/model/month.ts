import { pickOne, seededRandom } from '../../demo/seededRandom.ts';
import { createChallenge } from '../challenges.ts';
import { makePhoto } from '../photos.ts';
import type { TestServer } from '../testServer.ts';
import { badgeEventsOf, eventsOf } from './events.ts';
import { choicesIn } from './players.ts';
import { Referee } from './referee.ts';
import type { Action } from './rules.ts';
import {
  account,
  everyView,
  leaderboard,
  ownEntries,
  participation,
  photo,
  queue,
} from './views.ts';
import { addDays, challengeOf, DAY, HOUR, personOf, seatOf, type World } from './world.ts';

const ZONES = [
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Europe/London',
  'America/St_Johns',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
];
// Clocks change in three of the zones during this month.
const FIRST_DAY = '2027-03-08';
const DAYS = 28;
const DAYS_AFTER = 7;
const STEPS_A_DAY = 18;
const DAYS_BETWEEN_AUDITS = 4;

/** A public month, a member's private challenge and a moderator's, and six people in six zones. */
async function setUp(server: TestServer, random: () => number) {
  server.travelTo(Date.parse(FIRST_DAY) - 3 * DAY);
  const firstZone = Math.floor(random() * ZONES.length);
  const clients = [];
  for (const index of [0, 1, 2, 3, 4, 5]) {
    const zone = ZONES[(firstZone + index) % ZONES.length];
    clients.push(await server[index < 2 ? 'moderator' : 'member'](`Person ${index}`, zone));
  }
  const world: World = {
    now: server.now(),
    people: clients.map(({ id, timeZone }, at) => ({
      id,
      timeZone: timeZone!,
      isModerator: at < 2,
    })),
    challenges: [],
    seats: [],
    entries: [],
    withdrawn: [],
    erasedPhotos: [],
    beginners: [],
  };
  for (const [creator, visibility, first, days] of [
    [clients[0]!, 'public', 0, DAYS],
    [clients[2]!, 'private', 1, 11],
    [clients[1]!, 'private', 13, 9],
  ] as const) {
    const takePart = visibility === 'public' ? undefined : random() < 0.7;
    // The once activities are worth enough that completing it is within reach.
    const activities = [true, false].flatMap(proofRequired => [
      { frequency: 'daily', proofRequired, points: pickOne(random, [1, 1, 2]) },
      { frequency: 'once', proofRequired, points: pickOne(random, [80, 100]) },
    ]);
    const challenge = await createChallenge(creator, {
      visibility,
      takePart,
      startDate: addDays(FIRST_DAY, first),
      endDate: addDays(FIRST_DAY, first + days - 1),
      activities: activities.map((activity, index) => ({ ...activity, name: `Habit ${index}` })),
    });
    world.challenges.push(challenge);
    if (visibility === 'private') {
      world.seats.push({
        userId: creator.id,
        challengeId: challenge.id,
        state: takePart ? 'active' : 'left',
        joinedAt: world.now,
        hadLeft: false,
      });
    }
  }
  return new Referee(world, clients);
}

/** The members and challenges that an action may have changed. */
function touchedBy(world: World, action: Action): [userId: string, challengeId: string][] {
  if (action.kind === 'log') {
    return [[action.by, action.activity.challengeId]];
  }
  if ('challengeId' in action) {
    return [['userId' in action ? action.userId : action.by, action.challengeId]];
  }
  const ids = action.kind === 'decide' ? action.decisions.map(one => one.entryId) : [action.id];
  return world.entries
    .filter(({ id }) => ids.includes(id))
    .map(({ userId, activity }) => [userId, activity.challengeId]);
}

async function checkStep(referee: Referee, before: World, actions: Action[]) {
  const { world } = referee;
  const touched = actions.flatMap(action => touchedBy(before, action));
  await referee.check([
    ...[...new Set(touched.map(([userId]) => userId))].map(account),
    ...[...new Set(touched.map(([, id]) => id))].map(id => leaderboard(challengeOf(world, id))),
    ...(actions.some(({ kind }) => kind === 'askModerator')
      ? world.people.filter(({ isModerator }) => isModerator).map(queue)
      : []),
    ...world.erasedPhotos
      .slice(before.erasedPhotos.length)
      .map(({ userId, key }) => photo(personOf(world, userId), key)),
  ]);
  for (const [userId, id] of touched) {
    if (referee.isUnsure && seatOf(world, userId, id)) {
      const challenge = challengeOf(world, id);
      await referee.check([participation(userId, challenge), ownEntries(userId, challenge)]);
    }
  }
}

/**
 * Plays a month through the API, and throws when the server and the model disagree. Without
 * races, a seed always plays the same month. Resolves to how often each kind of event happened.
 */
export async function playMonth(
  server: TestServer,
  { seed, shareOfRaces }: Record<'seed' | 'shareOfRaces', number>,
) {
  const random = seededRandom(seed);
  const referee = await setUp(server, random);
  const jpeg = await makePhoto(seed, 32, 24);
  const history: Action[] = [];
  const events: Record<string, number> = {};
  const lostBadges = new Set<string>();

  function travelTo(instant: number) {
    server.travelTo(instant);
    referee.setClock(instant);
  }

  async function step(actions: Action[]) {
    travelTo(server.now() + 1000);
    for (const action of new Set(actions)) {
      // A refused entry's photo may have expired by the time that it is tried again.
      if (action.kind === 'log' && action.activity.proofRequired) {
        action.photoKey = await referee.clientOf(action.by).upload(jpeg);
      }
    }
    const before = referee.world;
    const answers = await referee.play(actions);
    await checkStep(referee, before, actions);
    history.push(...actions);
    for (const event of actions.length > 1
      ? ['race']
      : [
          ...eventsOf(before, referee.world, actions[0]!, answers[0]!),
          ...badgeEventsOf(before, referee.world, actions[0]!, lostBadges),
        ]) {
      events[event] = (events[event] ?? 0) + 1;
    }
  }

  async function spendDay() {
    for (const { id: challengeId, startDate } of referee.world.challenges) {
      for (const { id: by } of referee.world.people) {
        const isDue = Math.abs(server.now() - Date.parse(startDate)) < 3 * DAY;
        if (isDue && !seatOf(referee.world, by, challengeId) && random() < 0.5) {
          await step([{ kind: 'join', by, challengeId }]);
        }
      }
    }
    for (const action of choicesIn(referee.world, random, history).habits()) {
      await step([action]);
    }
    for (let count = 0; count < STEPS_A_DAY; count += 1) {
      const choices = choicesIn(referee.world, random, history);
      const draw = random();
      if (draw < shareOfRaces) {
        await step(choices.contenders());
      } else {
        for (const action of draw < 0.99 ? [choices.one()] : choices.overtaken()) {
          await step([action]);
        }
      }
    }
  }

  for (let day = -2; day < DAYS + DAYS_AFTER; day += 1) {
    // Just before a full hour in UTC, so that the steps often cross a midnight or a deadline.
    const hour = pickOne(random, [0, 1, 7, 8, 10, 11, 12, 13, 18.25, 23]);
    travelTo(Date.parse(FIRST_DAY) + day * DAY + hour * HOUR - (STEPS_A_DAY / 2) * 1000);
    await spendDay();
    if ((DAYS + DAYS_AFTER - 1 - day) % DAYS_BETWEEN_AUDITS === 0) {
      const { world } = referee;
      const keys = world.entries.flatMap(({ photoKey }) => photoKey ?? []);
      await referee.check([
        ...everyView(world, Math.floor(random() * world.people.length)),
        ...(keys.length > 0 ? world.people.map(one => photo(one, pickOne(random, keys))) : []),
      ]);
      // A restart forgets the requests that count towards each account's limit for a minute.
      await server.halt();
      await server.resume();
    }
  }
  return events;
}
