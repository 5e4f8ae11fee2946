import type { Decision, ReviewItem } from '@wlc/domain';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Fact, SectionTitle } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Text } from '../../components/common/Text.tsx';
import { MemberLink } from '../../components/review/MemberLink.tsx';
import { NO_PHOTO_REASONS } from '../../components/review/rejecting.ts';
import { ReviewCard } from '../../components/review/ReviewCard.tsx';
import { UndoBar } from '../../components/review/UndoBar.tsx';
import { perform } from '../../hooks/useAction.ts';
import { useLateEntries } from '../../hooks/useReviews.ts';
import { decide } from '../../services/heldDecisions.ts';
import type { LateBatch } from '../../services/lateBatches.ts';
import { askForReason } from '../../store/overlays.ts';
import { formatMoment } from '../../wording/dates.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';
import { nameOf } from '../../wording/people.ts';
import { countLateEntries, describeDays } from '../../wording/proofs.ts';

/** `entries` are in the order of their arrival. */
function Summary({ entries }: { entries: ReviewItem[] }): ReactElement {
  const points = sumBy(entries, ({ activity }) => activity.points);
  const moments = entries.map(({ createdAt }) => formatMoment(createdAt));
  const arrival = [...new Set([moments[0], moments.at(-1)])].join(' – ');
  return (
    <Card>
      <Text role="heading" variant="section">
        {countLateEntries(entries.length)} · {countOf(points, 'point')}
      </Text>
      {Object.entries(groupBy(entries, ({ activityId }) => activityId)).map(([id, logged]) => (
        <Column key={id} gap="none">
          <Text variant="label">
            {logged[0]?.activity.name} · {countOf(logged.length, 'day')}
          </Text>
          <Text variant="caption">{describeDays(logged.map(({ dayDate }) => dayDate))}</Text>
        </Column>
      ))}
      <Fact icon="tray-arrow-down" text={`Received ${arrival}`} />
      <Fact
        icon="clock-alert-outline"
        text="These need no photo, but each arrived more than 48 hours after its day."
      />
    </Card>
  );
}

interface Props {
  batch: LateBatch;
  onClose: () => void;
}

/** All of one member's late entries in a challenge, whatever part of them the queue had loaded. */
export function LateBatchView({ batch: { member, challenge }, onClose }: Props): ReactElement {
  const late = useLateEntries(challenge.id, member.id);
  const entries = late.data ?? [];
  const name = nameOf(member);
  const lostForGood = entries.filter(({ answerable }) => !answerable).length;

  function settle(status: Decision['status'], reason?: string): void {
    decide(entries, { status, reason }, { lateEntriesOf: name });
    onClose();
  }
  const reject = (): void =>
    askForReason({
      title: `Reject ${name}'s ${countLateEntries(entries.length)}?`,
      warning:
        lostForGood > 0
          ? `They can no longer resubmit ${formatNumber(lostForGood)} of them.`
          : undefined,
      presets: NO_PHOTO_REASONS,
      confirm: 'Reject',
      submit: reason => settle('rejected', reason),
    });

  return (
    <Screen
      title="Late entries"
      onBack={onClose}
      footer={
        <>
          <UndoBar />
          <Row>
            <Button
              kind="danger"
              flex={1}
              label="Reject all"
              disabled={entries.length === 0}
              onPress={reject}
            />
            <Button
              flex={1}
              label="Approve all"
              disabled={entries.length === 0}
              onPress={() => perform(async () => settle('approved'))}
            />
          </Row>
        </>
      }
    >
      <PagedList
        pages={late}
        keyOf={({ id }) => id}
        header={
          <>
            <MemberLink member={member} challenge={challenge} />
            {entries.length > 0 && (
              <>
                <Summary entries={entries} />
                <SectionTitle title="One by one" />
              </>
            )}
          </>
        }
        render={item => <ReviewCard item={item} />}
        empty={
          <EmptyState
            icon="check-decagram-outline"
            title="None left"
            line="No late entry of theirs is waiting."
            action={{ label: 'Back to the queue', onPress: onClose }}
          />
        }
      />
    </Screen>
  );
}
