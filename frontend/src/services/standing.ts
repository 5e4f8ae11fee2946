import {
  canResubmit,
  challengeDateAt,
  localDateOf,
  openRejections,
  slotHolder,
  statusOn,
  type Activity,
  type CalendarDate,
  type Challenge,
  type ChallengeStatus,
  type EntryMark,
} from '@wlc/domain';
import { isKind, type OutboxItem } from './outbox/items.ts';
import { serverNow } from './serverClock.ts';

/** A participant's challenge day; otherwise the phone's date. */
export function dateAt(instant: number, challenge?: Challenge): CalendarDate {
  return challenge?.me
    ? challengeDateAt(challenge, challenge.me.dayStarts, instant)
    : localDateOf(instant);
}

/** One still in the outbox holds its slot as a pending entry does. */
export type Mark = EntryMark & { queued?: OutboxItem<'entry'> };

// The same item gives the same mark, so that its row need not render again.
const queuedMarks = new WeakMap<OutboxItem, Mark>();

function markOf(queued: OutboxItem<'entry'>): Mark {
  const { activityId, dayDate } = queued.content;
  const mark = queuedMarks.get(queued) ?? {
    id: queued.id,
    activityId,
    dayDate,
    status: 'pending',
    resubmittedLater: false,
    reviewedAt: null,
    queued,
  };
  queuedMarks.set(queued, mark);
  return mark;
}

/** Where I stand in a challenge today, counting what is still queued. */
export interface Standing {
  challenge: Challenge;
  today: CalendarDate;
  status: ChallengeStatus;
  marks: Mark[];
  canLog: boolean;
  /** Activities that can still be logged today. */
  left: Activity[];
  /** Those that I can still answer. */
  rejections: Mark[];
}

export function standingIn(
  challenge: Challenge,
  outbox: OutboxItem[],
  today: CalendarDate = dateAt(serverNow(), challenge),
): Standing {
  const known = challenge.me?.marks ?? [];
  const queued = outbox
    .filter(item => isKind(item, 'entry'))
    .filter(
      ({ id, content, failure }) =>
        content.challengeId === challenge.id &&
        failure === null &&
        !known.some(mark => mark.id === id),
    )
    .map(markOf);
  const marks = [...known, ...queued];
  const status = statusOn(challenge, today);
  const canLog = status === 'active' && challenge.me?.state === 'active';
  return {
    challenge,
    today,
    status,
    marks,
    canLog,
    left: canLog
      ? challenge.activities.filter(activity => !slotHolder(marks, activity, today))
      : [],
    rejections: canLog ? openRejections(challenge, marks, today) : [],
  };
}

/** The rejected entry that a new one would stand in for; none when it must be logged afresh. */
export function resubmittable(
  { marks, today, rejections }: Standing,
  activity: Activity,
  entryId: string | undefined,
): Mark | undefined {
  return rejections.find(
    mark => mark.id === entryId && canResubmit(marks, activity, mark.dayDate, today),
  );
}
