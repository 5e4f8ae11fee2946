import type { MemberEntries, ReviewItem } from '@wlc/domain';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { HeatMap } from '../../components/challenge/HeatMap.tsx';
import { Avatar } from '../../components/common/Avatar.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { PersonName } from '../../components/common/PersonName.tsx';
import { Figure } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Text } from '../../components/common/Text.tsx';
import { ReviewCard } from '../../components/review/ReviewCard.tsx';
import { UndoBar, useHasDecisionNews } from '../../components/review/UndoBar.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useMemberEntries, useUndoWhileOpen } from '../../hooks/useReviews.ts';
import type { ScreenProps } from '../../routes.ts';
import { formatSpan } from '../../wording/dates.ts';
import { formatNumber } from '../../wording/numbers.ts';

interface Props extends Pick<MemberEntries, 'member' | 'challenge'> {
  /** All of them, the latest to arrive first. */
  entries: ReviewItem[];
}

function Overview({ member, challenge, entries }: Props): ReactElement {
  const mayBePartial = useAccount().role === 'moderator' && challenge.visibility === 'private';
  const approved = entries.filter(({ status }) => status === 'approved');
  const days = new Set(approved.map(({ dayDate }) => dayDate));
  const pending = entries.filter(({ status }) => status === 'pending');
  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar person={member} size={48} />
          <Column gap="none" grow>
            <PersonName person={member} variant="section" />
            <Text variant="caption">
              {challenge.title} · {formatSpan(challenge)}
            </Text>
          </Column>
        </Row>
        <Row top>
          <Figure
            value={formatNumber(sumBy(approved, ({ activity }) => activity.points))}
            label="Points"
          />
          <Figure value={formatNumber(days.size)} label="Days" />
          <Figure value={formatNumber(pending.length)} label="Waiting" />
        </Row>
      </Card>
      {mayBePartial && (
        <Notice text="This is a private challenge: only entries that you may review are shown and counted." />
      )}
      {entries.some(({ resultsFinal }) => resultsFinal) && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          text="The results are final, so decisions stand."
        />
      )}
      <HeatMap title="Their days" span={challenge} entries={[...entries].reverse()} />
    </>
  );
}

/** Lives on its own reply: a moderator who was asked about a private challenge cannot fetch that. */
export function MemberMonthScreen({ route }: ScreenProps<'MemberMonth'>): ReactElement {
  const { firstPage, ...pages } = useMemberEntries(route.params.challengeId, route.params.userId);
  // Figures that were summed from some of the pages would be wrong.
  const entries = pages.hasMore ? undefined : pages.data;
  useUndoWhileOpen();
  return (
    <Screen title="Their month" footer={useHasDecisionNews() && <UndoBar />}>
      <PagedList
        pages={{
          ...pages,
          data: entries && [...entries].sort((a, b) => b.dayDate.localeCompare(a.dayDate)),
        }}
        keyOf={({ id }) => id}
        header={
          firstPage &&
          entries && (
            <Overview member={firstPage.member} challenge={firstPage.challenge} entries={entries} />
          )
        }
        render={item => <ReviewCard item={item} />}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            title="Nothing logged yet"
            line="Their entries appear here, with photos and notes."
          />
        }
      />
    </Screen>
  );
}
