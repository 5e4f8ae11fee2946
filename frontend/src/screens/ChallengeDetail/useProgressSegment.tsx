import { currentStreak, isDaily, type MyParticipation, type ProgressEntry } from '@wlc/domain';
import { useEffect, type ReactElement } from 'react';
import { HeatMap } from '../../components/challenge/HeatMap.tsx';
import { ScoreBar } from '../../components/challenge/ScoreBar.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { Fact, Figure, SectionTitle } from '../../components/common/Rows.tsx';
import type { ListContent } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { OutboxCard } from '../../components/outbox/OutboxCard.tsx';
import { useDismissedNotices } from '../../hooks/useDismissedNotices.ts';
import { useMyEntries, useResultsFinal, useUnsentIn } from '../../hooks/useEntries.ts';
import type { ChallengeProgress } from '../../services/challengeProgress.ts';
import { recentRejections } from '../../services/entryNews.ts';
import type { OutboxItem } from '../../storage/outboxItems.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';
import { AskModerator } from './AskModerator.tsx';
import { completionNote } from './completion.ts';
import { EntryCard } from './EntryCard.tsx';

function Figures({
  progress,
  me,
}: {
  progress: ChallengeProgress;
  me: MyParticipation;
}): ReactElement {
  const { challenge, today } = progress;
  const dailyIds = challenge.activities.filter(isDaily).map(({ id }) => id);
  const approvedDays = me.marks
    .filter(entry => entry.status === 'approved' && dailyIds.includes(entry.activityId))
    .map(entry => entry.dayDate);
  return (
    <Card>
      <Row top>
        <Figure value={formatNumber(me.score)} label="Score" />
        <Figure value={me.rank === null ? '–' : formatNumber(me.rank)} label="Rank" />
        <Figure value={String(currentStreak(new Set(approvedDays), today))} label="Day streak" />
      </Row>
      <ScoreBar challenge={challenge} />
      {me.pendingPoints > 0 && (
        <Fact icon="clock-outline" text={`${countOf(me.pendingPoints, 'point')} awaiting review`} />
      )}
      <Fact icon="medal-outline" text={completionNote(progress)} />
    </Card>
  );
}

export function useProgressSegment(
  progress: ChallengeProgress,
  isShown: boolean,
): ListContent<ProgressEntry | OutboxItem> {
  const { id, me } = progress.challenge;
  const entries = useMyEntries(id, isShown);
  const resultsFinal = useResultsFinal(progress.challenge, isShown);
  const isListed = (entryId: string): boolean =>
    entries.data?.some(entry => entry.id === entryId) ?? false;
  // A queued withdrawal shows on its entry's own card.
  const unsent = useUnsentIn(id).filter(({ id: itemId, content, failure }) =>
    content.kind === 'entry' ? !isListed(itemId) : failure !== null || !isListed(content.entryId),
  );
  // Recent rejections go above all else, so that Home's "Details" opens on them.
  const { isDismissed } = useDismissedNotices();
  const rejectedIds = recentRejections(progress, isDismissed).map(entry => entry.id);
  const rejected = entries.data?.filter(entry => rejectedIds.includes(entry.id)) ?? [];
  const others = entries.data?.filter(entry => !rejected.includes(entry));
  useEffect(() => {
    if (isShown && rejected.length < rejectedIds.length && !entries.error) {
      entries.loadMore();
    }
  });
  const cardOf = (entry: ProgressEntry): ReactElement => (
    <EntryCard key={entry.id} entry={entry} progress={progress} resultsFinal={resultsFinal} />
  );
  return {
    pages: {
      ...entries,
      data: unsent.length > 0 ? [...unsent, ...(others ?? [])] : others,
    },
    keyOf: row => row.id,
    render: row => ('content' in row ? <OutboxCard item={row} /> : cardOf(row)),
    header: me && (
      <>
        {rejected.map(cardOf)}
        <Figures progress={progress} me={me} />
        <AskModerator challenge={progress.challenge} />
        <HeatMap
          title="My days"
          span={progress.challenge}
          entries={progress.shownEntries}
          today={progress.today}
        />
        {(rejected.length === 0 || unsent.length + (others?.length ?? 0) > 0) && (
          <SectionTitle title="My entries" />
        )}
      </>
    ),
    empty:
      rejected.length > 0 ? undefined : (
        <EmptyState
          icon="checkbox-marked-circle-plus-outline"
          title="No entries yet"
          line="What you log appears here."
        />
      ),
  };
}
