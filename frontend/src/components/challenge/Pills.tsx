import {
  daysBetween,
  statusOn,
  type CalendarDate,
  type ChallengeStatus,
  type EntryStatus,
  type Span,
} from '@wlc/domain';
import type { ReactElement } from 'react';
import type { MyEntry } from '../../services/challengeProgress.ts';
import { countOf } from '../../wording/numbers.ts';
import { Pill, type PillProps } from '../common/Pill.tsx';
import { OutboxPill } from '../outbox/OutboxPill.tsx';

const ENDING_SOON_DAYS = 3;

export const STATUS_PILLS: Record<ChallengeStatus, PillProps> = {
  scheduled: { label: 'Scheduled', tone: 'info', icon: 'calendar-clock-outline' },
  active: { label: 'Active', tone: 'success', icon: 'play-circle-outline' },
  ended: { label: 'Ended', tone: 'neutral', icon: 'flag-checkered' },
};

export const ENTRY_PILLS: Record<EntryStatus, PillProps> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'clock-outline' },
  approved: { label: 'Approved', tone: 'success', icon: 'check' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close' },
};

export function EntryPill({ entry }: { entry: MyEntry }): ReactElement {
  if (entry.isWithdrawing) {
    return <Pill tone="info" icon="tray-full" label="Withdrawal queued" />;
  }
  return entry.queued ? (
    <OutboxPill item={entry.queued} />
  ) : (
    <Pill {...ENTRY_PILLS[entry.status]} />
  );
}

export function isEndingSoon(span: Span, today: CalendarDate): boolean {
  return statusOn(span, today) === 'active' && daysBetween(today, span.endDate) < ENDING_SOON_DAYS;
}

/** Today counts as a day left. */
export function timeLeft(span: Span, today: CalendarDate): PillProps {
  const status = statusOn(span, today);
  if (status === 'ended') {
    return STATUS_PILLS.ended;
  }
  if (status === 'scheduled') {
    const wait = daysBetween(today, span.startDate);
    return { label: wait === 1 ? 'Starts tomorrow' : `Starts in ${wait} days`, tone: 'info' };
  }
  const left = daysBetween(today, span.endDate) + 1;
  return left === 1
    ? { label: 'Last day', tone: 'danger' }
    : {
        label: `${countOf(left, 'day')} left`,
        tone: isEndingSoon(span, today) ? 'warning' : 'neutral',
      };
}
