// The model's records, and all that can be counted from them. It follows docs/rules.md and takes
// nothing from the server's or the domain's code, so that the two can disagree.

export const HOUR = 60 * 60_000;
export const DAY = 24 * HOUR;

export type Status = 'pending' | 'approved' | 'rejected';

export interface Person {
  id: string;
  timeZone: string;
  isModerator: boolean;
}

export interface Activity {
  id: string;
  challengeId: string;
  points: number;
  proofRequired: boolean;
  frequency: 'daily' | 'once';
}

export interface Challenge {
  id: string;
  visibility: 'public' | 'private';
  creatorId: string | null;
  inviteCode: string | null;
  startDate: string;
  endDate: string;
  activities: Activity[];
}

export interface Seat {
  userId: string;
  challengeId: string;
  state: 'active' | 'left' | 'removed';
  joinedAt: number;
  hadLeft: boolean;
}

export interface Entry {
  id: string;
  userId: string;
  activity: Activity;
  day: string;
  status: Status;
  photoKey: string | null;
  receivedAt: number;
  forYesterday: boolean;
  sentLate: boolean;
  /** It used up its day's one resubmission on a later day. */
  isLastTry: boolean;
  moderatorAsked: boolean;
  decisions: { from: Status; status: Status; by: string; reason: string | null; at: number }[];
}

export interface World {
  now: number;
  people: Person[];
  challenges: Challenge[];
  seats: Seat[];
  entries: Entry[];
  /** `hadArrived` is false for an entry that was withdrawn on its way. */
  withdrawn: { id: string; userId: string; hadArrived: boolean }[];
  erasedPhotos: { userId: string; key: string }[];
  /** Whoever has had an entry accepted. */
  beginners: string[];
}

const calendars = new Map<string, Intl.DateTimeFormat>();

export function dayAt({ timeZone }: Person, instant: number) {
  if (!calendars.has(timeZone)) {
    calendars.set(timeZone, new Intl.DateTimeFormat('sv', { timeZone }));
  }
  return calendars.get(timeZone)!.format(instant);
}

export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

const dayNumber = ({ startDate }: Challenge, day: string) =>
  (Date.parse(day) - Date.parse(startDate)) / DAY + 1;

export const weekOf = (challenge: Challenge, day: string) =>
  Math.ceil(dayNumber(challenge, day) / 7);

export const personOf = (world: World, id: string) => world.people.find(one => one.id === id)!;

export const challengeOf = (world: World, id: string) =>
  world.challenges.find(one => one.id === id)!;

export const seatOf = (world: World, userId: string, challengeId: string) =>
  world.seats.find(seat => seat.userId === userId && seat.challengeId === challengeId);

export const entriesOf = (world: World, userId: string, challengeId: string) =>
  world.entries.filter(
    entry => entry.userId === userId && entry.activity.challengeId === challengeId,
  );

export const slotOf = ({ userId, activity, day }: Pick<Entry, 'userId' | 'activity' | 'day'>) =>
  `${userId} ${activity.id} ${activity.frequency === 'daily' ? day : 'once'}`;

export const hasEnded = (world: World, userId: string, { endDate }: Challenge) =>
  dayAt(personOf(world, userId), world.now) > endDate;

export const hasClosed = ({ now }: World, { endDate }: Challenge) =>
  now >= Date.parse(endDate) + 4 * DAY + 12 * HOUR;

/** The entries that keep results provisional. */
export const awaitedIn = (world: World, { id }: Challenge) =>
  world.entries.filter(
    ({ userId, activity, status }) =>
      status === 'pending' &&
      activity.challengeId === id &&
      seatOf(world, userId, id)?.state === 'active',
  );

export const isFinal = (world: World, challenge: Challenge) =>
  hasClosed(world, challenge) && awaitedIn(world, challenge).length === 0;

export const manages = (person: Person, { visibility, creatorId }: Challenge) =>
  visibility === 'public' ? person.isModerator : creatorId === person.id;

export function isWithCreator(world: World, { userId, activity }: Entry) {
  const { visibility, creatorId } = challengeOf(world, activity.challengeId);
  return visibility === 'private' && creatorId !== userId;
}

export const isWithModerators = (world: World, entry: Entry) =>
  !isWithCreator(world, entry) || entry.moderatorAsked;

export const mayReview = (world: World, person: Person, entry: Entry) =>
  person.id !== entry.userId &&
  ((person.isModerator && isWithModerators(world, entry)) ||
    (isWithCreator(world, entry) &&
      challengeOf(world, entry.activity.challengeId).creatorId === person.id));

export const overdueWithCreator = (world: World, userId: string, challengeId: string) =>
  entriesOf(world, userId, challengeId).filter(
    entry =>
      entry.status === 'pending' &&
      world.now - entry.receivedAt > 7 * DAY &&
      isWithCreator(world, entry),
  );

export const pointsOf = (entries: Entry[], status: Status = 'approved') =>
  entries.reduce((sum, entry) => sum + (entry.status === status ? entry.activity.points : 0), 0);

/** The active participants in order, in one week or, for week 0, in all. */
export function standingsOf(world: World, challenge: Challenge, week = 0) {
  const rows = world.seats
    .filter(({ challengeId, state }) => challengeId === challenge.id && state === 'active')
    .sort((a, b) => a.joinedAt - b.joinedAt || (a.userId < b.userId ? -1 : 1))
    .map(({ userId }) => ({
      userId,
      score: pointsOf(
        entriesOf(world, userId, challenge.id).filter(
          ({ day }) => week === 0 || weekOf(challenge, day) === week,
        ),
      ),
    }))
    .sort((a, b) => b.score - a.score);
  return rows.map(row => ({
    ...row,
    rank: 1 + rows.findIndex(({ score }) => score === row.score),
  }));
}

function possiblePoints(challenge: Challenge) {
  const days = dayNumber(challenge, challenge.endDate);
  return challenge.activities.reduce(
    (sum, { points, frequency }) => sum + points * (frequency === 'daily' ? days : 1),
    0,
  );
}

export function badgesOf(world: World, userId: string) {
  const days = new Set(
    world.entries
      .filter(entry => entry.userId === userId && entry.status === 'approved')
      .filter(({ activity }) => activity.frequency === 'daily')
      .map(({ day }) => Date.parse(day) / DAY),
  );
  return [
    world.challenges.some(
      challenge =>
        5 * pointsOf(entriesOf(world, userId, challenge.id)) >= 4 * possiblePoints(challenge),
    ) && 'challenge_completed',
    world.beginners.includes(userId) && 'first_entry',
    [...days].some(first => [1, 2, 3, 4, 5, 6].every(step => days.has(first + step))) && 'streak_7',
  ].filter(code => code !== false);
}
