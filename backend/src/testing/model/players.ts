import { randomUUID } from 'node:crypto';
import { pickOne } from '../../demo/seededRandom.ts';
import type { Action, Decide, Log } from './rules.ts';
import {
  addDays,
  awaitedIn,
  badgesOf,
  challengeOf,
  DAY,
  dayAt,
  hasClosed,
  hasEnded,
  HOUR,
  manages,
  mayReview,
  overdueWithCreator,
  personOf,
  seatOf,
  slotOf,
  type Activity,
  type Entry,
  type Seat,
  type World,
} from './world.ts';

/** What people might do next. Most of it makes sense, and some of it the server must refuse. */
export function choicesIn(world: World, random: () => number, history: Action[]) {
  const pick = <Item>(items: readonly Item[]): Item | undefined => pickOne(random, items);
  const mostly = <Item>(items: Item[], isLikely: (item: Item) => boolean) =>
    pick(random() < 0.9 ? items.filter(isLikely) : items);
  const challengeOfSeat = ({ challengeId }: Seat) => challengeOf(world, challengeId);
  const isUnderWay = (seat: Seat, daysOfGrace = 0) => {
    const { startDate, endDate } = challengeOfSeat(seat);
    const person = personOf(world, seat.userId);
    return (
      dayAt(person, world.now) >= startDate &&
      dayAt(person, world.now - daysOfGrace * DAY) <= endDate
    );
  };
  const withStatus = (status: string) => world.entries.filter(entry => entry.status === status);
  const recent = (entries: Entry[]) => pick(random() < 0.7 ? entries.slice(-12) : entries);

  const log = (by: string, activity: Activity, more: Partial<Log> = {}): Log => ({
    kind: 'log',
    by,
    id: randomUUID(),
    activity,
    tappedAt: world.now,
    forYesterday: false,
    resubmitOf: null,
    photoKey: null,
    ...more,
  });
  const logAny = (more: Partial<Log>, daysOfGrace = 0) => {
    const seat = mostly(world.seats, one => one.state === 'active' && isUnderWay(one, daysOfGrace));
    const activities = seat ? challengeOfSeat(seat).activities : [];
    const daily = activities.filter(({ frequency }) => frequency === 'daily');
    return seat && log(seat.userId, pick([...activities, ...daily])!, more);
  };
  const resubmit = ({ userId, activity, id }: Entry) => log(userId, activity, { resubmitOf: id });
  const withdraw = ({ userId: by, id }: Entry): Action => ({ kind: 'withdraw', by, id });

  /** A first decision or a second look, whichever each entry's status calls for. */
  const decide = (entries: Entry[]): Decide => ({
    kind: 'decide',
    by: mostly(world.people, person => mayReview(world, person, entries[0]!))!.id,
    decisions: entries.map(({ id: entryId, status: from }) => {
      const isYes = from === 'rejected' || (from === 'pending' && random() < 0.75);
      const reason = isYes ? null : `Reason ${history.length}`;
      return { entryId, from, status: isYes ? 'approved' : 'rejected', reason };
    }),
  });
  const correct = (entry: Entry) => (random() < 0.5 ? withdraw(entry) : decide([entry]));

  const own = (kind: 'join' | 'leave' | 'askModerator', seat: Seat): Action => ({
    kind,
    by: seat.userId,
    challengeId: seat.challengeId,
  });
  const manage = (kind: 'remove' | 'readmit', seat: Seat): Action => ({
    kind,
    by: mostly(world.people, person => manages(person, challengeOfSeat(seat)))!.id,
    challengeId: seat.challengeId,
    userId: seat.userId,
  });
  const holdsUpBadge = (entry: Entry) =>
    badgesOf({ ...world, entries: world.entries.filter(one => one !== entry) }, entry.userId)
      .length < badgesOf(world, entry.userId).length;
  const maybe = <Item, Made>(item: Item | undefined, make: (item: Item) => Made) =>
    item === undefined ? undefined : make(item);

  const single: [weight: number, choose: () => Action | undefined][] = [
    [16, () => logAny({})],
    [6, () => logAny({ forYesterday: true }, 1)],
    [14, () => logAny({ tappedAt: world.now - pick([2, 20, 45, 60, 75, 100, 200])! * HOUR }, 5)],
    [2, () => logAny({ tappedAt: world.now - pick([-5, 20, 45])! * HOUR, forYesterday: true }, 3)],
    [6, () => maybe(recent(withStatus('rejected')), resubmit)],
    [
      9,
      () => {
        const waiting = withStatus('pending');
        const batch = Array.from({ length: pick([1, 1, 3])! }, () => recent(waiting)!);
        return waiting.length > 0 ? decide(batch) : undefined;
      },
    ],
    [4, () => maybe(recent(withStatus('approved')), entry => decide([entry]))],
    [5, () => maybe(recent(withStatus('rejected')), entry => decide([entry]))],
    [4, () => maybe(recent(world.entries), withdraw)],
    [
      3,
      () => {
        const { id } = pick(world.people)!;
        const theirs = withStatus('approved').filter(({ userId }) => userId === id);
        return maybe(pick(theirs.filter(holdsUpBadge)), correct);
      },
    ],
    [
      3,
      () =>
        maybe(pick(world.entries.filter(({ photoKey }) => photoKey)), ({ userId, id }) => ({
          kind: random() < 0.8 ? 'erasePhoto' : 'withdraw',
          by: mostly(world.people, person => person.id === userId)!.id,
          id,
        })),
    ],
    [
      3,
      () =>
        maybe(
          mostly(world.seats, ({ userId, challengeId }) =>
            overdueWithCreator(world, userId, challengeId).some(entry => !entry.moderatorAsked),
          ),
          seat => own('askModerator', seat),
        ),
    ],
    [1.5, () => maybe(pick(world.seats), seat => own('leave', seat))],
    [1.5, () => maybe(pick(world.seats), seat => manage('remove', seat))],
    [
      0.5,
      () =>
        maybe(pick(world.seats.filter(({ state }) => state === 'left')), seat =>
          manage('remove', seat),
        ),
    ],
    [
      4,
      () =>
        maybe(
          mostly(world.seats, ({ state }) => state === 'removed'),
          seat => manage('readmit', seat),
        ),
    ],
    [
      6,
      () =>
        maybe(
          // Wrong codes are limited, and a private challenge's code is wrong once it has ended.
          mostly(
            world.seats.filter(seat => {
              const challenge = challengeOfSeat(seat);
              return challenge.visibility === 'public' || !hasEnded(world, seat.userId, challenge);
            }),
            ({ state }) => state !== 'active',
          ),
          seat => own('join', seat),
        ),
    ],
    [
      2,
      () => {
        const closed = world.challenges.filter(challenge => hasClosed(world, challenge));
        const awaited = closed.flatMap(challenge => awaitedIn(world, challenge));
        return awaited.length > 0 ? decide(awaited.slice(0, 40)) : undefined;
      },
    ],
    [8, () => pick(history.slice(random() < 0.6 ? -3 : -200))],
  ];

  function one(): Action {
    let left = random() * single.reduce((sum, [weight]) => sum + weight, 0);
    return single.find(([weight]) => (left -= weight) < 0)?.[1]() ?? one();
  }

  /** Actions that contend for one entry, slot, seat or person's badges. */
  function contenders(): Action[] {
    const entry = recent(world.entries);
    const fresh = logAny({});
    if (!entry || !fresh) {
      return [one(), one()];
    }
    const { userId, activity } = entry;
    const seat = seatOf(world, userId, activity.challengeId)!;
    const sibling = recent(world.entries.filter(other => other.userId === userId))!;
    const again = () =>
      entry.status === 'rejected'
        ? resubmit(entry)
        : log(userId, activity, { tappedAt: entry.receivedAt, forYesterday: entry.forYesterday });
    const repeated = one();
    return pick<() => Action[]>([
      () => [decide([entry]), decide([entry])],
      () => [decide([entry]), withdraw(entry)],
      () => [decide([entry]), again(), again()],
      () => [withdraw(entry), withdraw(entry), again()],
      () => [correct(entry), correct(sibling)],
      () => [decide([entry, sibling]), decide([sibling, entry])],
      () => [correct(entry), own('leave', seat), own('askModerator', seat)],
      () => [correct(entry), manage('remove', seat), manage('readmit', seat)],
      () => [fresh, { ...fresh, id: randomUUID() }],
      () => [fresh, { kind: 'withdraw', by: fresh.by, id: fresh.id }, fresh],
      () => [repeated, repeated],
      () => [repeated, one(), one()],
    ])!();
  }

  /** An entry that is withdrawn while still on its way. */
  function overtaken(): Action[] {
    const late = logAny({});
    return late ? [{ kind: 'withdraw', by: late.by, id: late.id }, late] : [];
  }

  /** Half of the people keep up the public challenge's daily activity, and so build streaks. */
  function habits(): Action[] {
    const { id, activities } = world.challenges[0]!;
    const activity = activities.find(
      ({ frequency, proofRequired }) => frequency === 'daily' && !proofRequired,
    )!;
    return world.people
      .filter((_, index) => index % 2 === 1)
      .filter(person => seatOf(world, person.id, id)?.state === 'active')
      .filter(person => !hasEnded(world, person.id, challengeOf(world, id)))
      .flatMap(person =>
        [true, false]
          .filter(forYesterday => {
            const day = addDays(dayAt(person, world.now), forYesterday ? -1 : 0);
            const slot = slotOf({ userId: person.id, activity, day });
            return world.entries.every(entry => slotOf(entry) !== slot) && random() < 0.9;
          })
          .map(forYesterday => log(person.id, activity, { forYesterday })),
      );
  }

  return { one, contenders, overtaken, habits };
}
