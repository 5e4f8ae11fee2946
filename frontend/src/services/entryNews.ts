import { entriesInSlot, type DecisionNotice, type EntrySummary } from '@wlc/domain';
import { groupBy } from 'es-toolkit/array';
import { activityOf, type ChallengeProgress, type MyEntry } from './challengeProgress.ts';
import { serverNow } from './serverClock.ts';

// As long as Home's reply tells of a decision.
const NEWS_FOR_MS = 14 * 24 * 60 * 60_000;

/** Names one decision, so that a later one on the same entry is news again. */
export type DecisionId = Pick<DecisionNotice, 'entryId' | 'decidedAt'>;
type IsDismissed = (decision: DecisionId) => boolean;

export interface NewsItem extends Omit<DecisionNotice, 'reason'> {
  /** Undefined for a rejection too old for Home's reply to hold. */
  reason?: string | null;
  canResubmit: boolean;
}

/** What one challenge's rejections, or its approvals, come to. Newest first. */
export type NewsGroup = [NewsItem, ...NewsItem[]];

function decisionOn({ id, reviewedAt }: EntrySummary): DecisionId {
  return { entryId: id, decidedAt: reviewedAt ?? '' };
}

/** A later entry has taken the place of this one. One that was rejected before this one has not. */
function isAnswered({ challenge, entries }: ChallengeProgress, entryId: string): boolean {
  const entry = entries.find(({ id }) => id === entryId);
  const activity = entry && activityOf(challenge, entry);
  if (!entry || !activity) {
    return false;
  }
  const slot = entriesInSlot(entries, activity, entry.dayDate);
  return slot
    .slice(slot.indexOf(entry) + 1)
    .some(
      later => later.status !== 'rejected' || (later.reviewedAt ?? '') >= (entry.reviewedAt ?? ''),
    );
}

/** The rejections to draw attention to: those that can be answered, and final ones while they are news. */
export function recentRejections(progress: ChallengeProgress, isDismissed: IsDismissed): MyEntry[] {
  return progress.entries.filter(
    entry =>
      progress.rejections.includes(entry) ||
      (entry.status === 'rejected' &&
        serverNow() - Date.parse(entry.reviewedAt ?? '') < NEWS_FOR_MS &&
        !isDismissed(decisionOn(entry)) &&
        !isAnswered(progress, entry.id)),
  );
}

function openRejectionsIn(
  { challenge, rejections }: ChallengeProgress,
  notices: DecisionNotice[],
): NewsItem[] {
  return rejections.map(entry => ({
    ...decisionOn(entry),
    status: 'rejected',
    challengeId: challenge.id,
    challengeTitle: challenge.title,
    activityId: entry.activityId,
    activityName: activityOf(challenge, entry)?.name ?? '',
    dayDate: entry.dayDate,
    isSecondLook: false,
    ...notices.find(({ entryId, status }) => entryId === entry.id && status === 'rejected'),
    canResubmit: true,
  }));
}

/** What Home says of decisions on my entries: each entry once, and what can be answered first. */
export function entryNews(
  notices: DecisionNotice[],
  myChallenges: ChallengeProgress[],
  isDismissed: IsDismissed,
): NewsGroup[] {
  const open = myChallenges
    .flatMap(progress => openRejectionsIn(progress, notices))
    .sort((a, b) => Date.parse(b.decidedAt) - Date.parse(a.decidedAt));
  const settled = notices
    .filter(
      notice =>
        !isDismissed(notice) &&
        !open.some(({ entryId }) => entryId === notice.entryId) &&
        (notice.status === 'approved' ||
          !myChallenges.some(progress => isAnswered(progress, notice.entryId))),
    )
    .map(notice => ({ ...notice, canResubmit: false }));
  const groups = groupBy(
    [...open, ...settled],
    item => `${item.challengeId} ${item.status} ${item.canResubmit}`,
  );
  return Object.values(groups) as NewsGroup[];
}
