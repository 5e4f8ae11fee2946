import {
  addDays,
  challengeOf,
  dayAt,
  hasClosed,
  hasEnded,
  HOUR,
  isFinal,
  manages,
  mayReview,
  overdueWithCreator,
  personOf,
  seatOf,
  slotOf,
  type Activity,
  type Entry,
  type Status,
  type World,
} from './world.ts';

const MOST_DECISIONS = 50;

export interface Log {
  kind: 'log';
  by: string;
  id: string;
  activity: Activity;
  tappedAt: number;
  forYesterday: boolean;
  resubmitOf: string | null;
  photoKey: string | null;
}
export interface Decide {
  kind: 'decide';
  by: string;
  decisions: { entryId: string; from: Status; status: Status; reason: string | null }[];
}
type OnEntry<Kind> = { kind: Kind; by: string; id: string };
type OnChallenge<Kind> = { kind: Kind; by: string; challengeId: string };
type OnMember<Kind> = OnChallenge<Kind> & { userId: string };

export type Action =
  | Log
  | Decide
  | OnEntry<'withdraw'>
  | OnEntry<'erasePhoto'>
  | OnChallenge<'join'>
  | OnChallenge<'leave'>
  | OnChallenge<'askModerator'>
  | OnMember<'remove'>
  | OnMember<'readmit'>;

/** The answers that the rules allow. Where several refusals apply, the server may give any. */
type Answers = string[];

const refusals = (reasons: Record<string, boolean>): Answers =>
  Object.keys(reasons).filter(answer => reasons[answer]);

const inSlot = (world: World, slot: string) => world.entries.filter(one => slotOf(one) === slot);

export const isHeld = (world: World, slot: string) =>
  inSlot(world, slot).some(({ status }) => status !== 'rejected');

const ownEntry = (world: World, { by, id }: OnEntry<string>) =>
  world.entries.find(entry => entry.id === id && entry.userId === by);

const isHidden = (world: World, by: string, challengeId: string) =>
  challengeOf(world, challengeId).visibility === 'private' && !seatOf(world, by, challengeId);

export function describeEntry(entry: Pick<Entry, 'day' | 'status' | 'sentLate' | 'forYesterday'>) {
  const { day, status, sentLate, forYesterday } = entry;
  return `${day} ${status}${sentLate ? ' late' : ''}${forYesterday ? ' yesterday' : ''}`;
}

function log(world: World, action: Log): Answers {
  const { by: userId, id, activity, forYesterday, resubmitOf, photoKey } = action;
  const stored = ownEntry(world, action);
  if (stored || world.withdrawn.some(one => one.id === id && one.userId === userId)) {
    return [stored ? `200 ${describeEntry(stored)}` : '200 deleted'];
  }
  const seat = seatOf(world, userId, activity.challengeId);
  const named = world.entries.find(entry => entry.id === resubmitOf);
  const isNotFound = isHidden(world, userId, activity.challengeId) || (!!resubmitOf && !named);
  if (isNotFound || seat?.state !== 'active') {
    return refusals({
      '404 not_found': isNotFound,
      '403 removed': seat?.state === 'removed',
      '403 not_participant': seat?.state === 'left' || (!seat && !isNotFound),
    });
  }
  const { now } = world;
  const challenge = challengeOf(world, activity.challengeId);
  const dayOf = (instant: number) => dayAt(personOf(world, userId), instant);
  const dayMeantAt = (instant: number) => addDays(dayOf(instant), forYesterday ? -1 : 0);
  const stampedAt = Math.max(seat.joinedAt, Math.min(action.tappedAt, now));
  const stampedDay = named?.day ?? dayMeantAt(stampedAt);
  const slot = slotOf({ userId, activity, day: stampedDay });
  const rejections = inSlot(world, slot).filter(({ status }) => status === 'rejected');
  // Nobody can have answered a rejection before it was made.
  const tappedAt = Math.max(
    stampedAt,
    ...rejections.map(({ decisions }) => decisions.at(-1)?.at ?? 0),
  );
  const tapDay = dayOf(tappedAt);
  const day = activity.frequency === 'once' && !named ? dayMeantAt(tappedAt) : stampedDay;
  const hadLastTry = inSlot(world, slot).some(entry => entry.day === day && entry.isLastTry);

  const refused = refusals({
    '422 challenge_not_started': tapDay < challenge.startDate,
    '422 challenge_ended': tapDay > challenge.endDate,
    '422 invalid': forYesterday && (day < challenge.startDate || day < dayOf(seat.joinedAt)),
    '422 too_late': hasClosed(world, challenge) || (tapDay > day && hadLastTry),
    '409 already_logged': isHeld(world, slot),
  });
  if (refused.length > 0) {
    return refused;
  }
  const isResubmission = rejections.length > 0;
  const isVeryLate = dayOf(now - 48 * HOUR - 1) > day;
  const entry: Entry = {
    id,
    userId,
    activity,
    day,
    status: activity.proofRequired || isResubmission || isVeryLate ? 'pending' : 'approved',
    photoKey,
    receivedAt: now,
    forYesterday,
    sentLate: !isResubmission && (isVeryLate || dayOf(now - HOUR - 1) > tapDay),
    isLastTry: tapDay > day && rejections.some(rejection => rejection.day === day),
    moderatorAsked: false,
    decisions: [],
  };
  world.entries.push(entry);
  world.beginners = [...new Set([...world.beginners, userId])].sort();
  return [`201 ${describeEntry(entry)}`];
}

function decide(world: World, { by, decisions }: Decide): Answers {
  const finalAtFirst = world.challenges.filter(challenge => isFinal(world, challenge));
  const outcomes = decisions.map(({ entryId, from, status, reason }) => {
    const entry = world.entries.find(({ id }) => id === entryId);
    if (!entry || !mayReview(world, personOf(world, by), entry)) {
      return entry?.userId === by ? 'own_entry' : 'not_found';
    }
    const [obstacle] = refusals({
      already_reviewed: entry.status !== from,
      results_final:
        from !== 'pending' && finalAtFirst.some(({ id }) => id === entry.activity.challengeId),
      slot_taken: from === 'rejected' && isHeld(world, slotOf(entry)),
      too_many_decisions: from === 'rejected' && entry.decisions.length + 2 > MOST_DECISIONS,
    });
    if (!obstacle) {
      entry.status = status;
      entry.decisions.push({ from, status, by, reason, at: world.now });
    }
    return obstacle ?? 'applied';
  });
  return [outcomes.join(' ')];
}

function dropPhoto(world: World, entry: Entry) {
  if (entry.photoKey) {
    world.erasedPhotos.push({ userId: entry.userId, key: entry.photoKey });
  }
  entry.photoKey = null;
}

function withdraw(world: World, action: OnEntry<'withdraw'>): Answers {
  const { by: userId, id } = action;
  const entry = ownEntry(world, action);
  if (!entry) {
    const earlier = world.withdrawn.find(one => one.id === id && one.userId === userId);
    if (!earlier) {
      world.withdrawn.push({ id, userId, hadArrived: false });
    }
    return [earlier?.hadArrived ? '204' : '404 not_found'];
  }
  const refused = refusals({
    '409 results_final': isFinal(world, challengeOf(world, entry.activity.challengeId)),
    '409 entry_rejected': entry.status === 'rejected',
  });
  if (refused.length > 0) {
    return refused;
  }
  dropPhoto(world, entry);
  world.entries = world.entries.filter(other => other !== entry);
  world.withdrawn.push({ id, userId, hadArrived: true });
  return ['204'];
}

function erasePhoto(world: World, action: OnEntry<'erasePhoto'>): Answers {
  const entry = ownEntry(world, action);
  if (!entry) {
    return ['404 not_found'];
  }
  const isSettled =
    entry.status === 'rejected' ||
    (entry.status === 'approved' && isFinal(world, challengeOf(world, entry.activity.challengeId)));
  if (entry.photoKey && !isSettled) {
    return ['409 photo_in_use'];
  }
  dropPhoto(world, entry);
  return ['204'];
}

function join(world: World, { by: userId, challengeId }: OnChallenge<'join'>): Answers {
  const challenge = challengeOf(world, challengeId);
  const seat = seatOf(world, userId, challengeId);
  const isOver = hasEnded(world, userId, challenge);
  const refused = refusals({
    '403 removed': seat?.state === 'removed',
    '404 code_not_found': isOver && challenge.visibility === 'private',
    '422 challenge_ended': isOver && seat?.state !== 'active',
  });
  if (refused.length > 0 || seat?.state === 'active') {
    return refused.length > 0 ? refused : ['200'];
  }
  if (seat) {
    seat.state = 'active';
  } else {
    world.seats.push({ userId, challengeId, state: 'active', joinedAt: world.now, hadLeft: false });
  }
  return ['201'];
}

function leave(world: World, { by, challengeId }: OnChallenge<'leave'>): Answers {
  const seat = seatOf(world, by, challengeId);
  if (seat?.state === 'active') {
    if (hasEnded(world, by, challengeOf(world, challengeId))) {
      return ['422 challenge_ended'];
    }
    seat.state = 'left';
  }
  return ['204'];
}

function askModerator(world: World, { by, challengeId }: OnChallenge<'askModerator'>): Answers {
  if (challengeOf(world, challengeId).visibility === 'public') {
    return ['403 forbidden'];
  }
  const overdue = overdueWithCreator(world, by, challengeId);
  overdue.forEach(entry => (entry.moderatorAsked = true));
  return [overdue.length > 0 ? '200' : '409 nothing_overdue'];
}

function manageSeat(world: World, action: OnMember<'remove' | 'readmit'>): Answers {
  const { kind, by, challengeId, userId } = action;
  const challenge = challengeOf(world, challengeId);
  const seat = seatOf(world, userId, challengeId);
  const isRemoving = kind === 'remove' && seat?.state !== 'removed';
  const refused = refusals({
    '403 forbidden': by === userId || !manages(personOf(world, by), challenge),
    '404 not_found': !seat,
    '422 challenge_ended': isRemoving && isFinal(world, challenge),
  });
  if (!seat || refused.length > 0) {
    return refused;
  }
  if (isRemoving) {
    Object.assign(seat, { state: 'removed', hadLeft: seat.state === 'left' });
  } else if (kind === 'readmit' && seat.state === 'removed') {
    const isPutBack = [by, userId].some(id => hasEnded(world, id, challenge)) && !seat.hadLeft;
    Object.assign(seat, { state: isPutBack ? 'active' : 'left', hadLeft: false });
  }
  return ['204'];
}

const RULES = {
  log,
  decide,
  withdraw,
  erasePhoto,
  join,
  leave,
  askModerator,
  remove: manageSeat,
  readmit: manageSeat,
};

/** Changes the world as the action should, and gives the answers that the server may give. */
export function apply(world: World, action: Action): Answers {
  if (action.kind !== 'join' && 'challengeId' in action) {
    if (isHidden(world, action.by, action.challengeId)) {
      return ['404 not_found'];
    }
  }
  return (RULES[action.kind] as (world: World, action: Action) => Answers)(world, action);
}
