import { percentOf, pointsToComplete, type Challenge, type MyParticipation } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { Figure, IconTile } from '../../components/common/Rows.tsx';
import { Text } from '../../components/common/Text.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useResult } from '../../hooks/useLeaderboard.ts';
import { serverNow } from '../../services/serverClock.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';
import { describeResults } from '../../wording/results.ts';

/** Whether the results are final and, if not, what they wait for. */
export function ResultNotice({ challenge }: { challenge: Challenge }): ReactElement | null {
  const { id } = useAccount();
  const result = useResult(challenge.id);
  return result ? (
    <Notice
      tone={result.final ? 'success' : 'warning'}
      text={describeResults(challenge, result, { id, now: serverNow() })}
    />
  ) : null;
}

export function Recap({
  challenge,
  me,
}: {
  challenge: Challenge;
  me: MyParticipation;
}): ReactElement {
  const isCompleted = me.score >= pointsToComplete(challenge.possiblePoints);
  const days = new Set(
    me.marks.filter(entry => entry.status === 'approved').map(entry => entry.dayDate),
  ).size;
  return (
    <Card>
      <Column centred gap="sm">
        <IconTile
          large
          icon={isCompleted ? 'medal' : 'flag-checkered'}
          tone={isCompleted ? 'warning' : 'accent'}
        />
        <Text role="heading" variant="header" centred>
          {isCompleted ? 'You completed it!' : 'Thank you for taking part'}
        </Text>
        <Text color="secondary" centred>
          {days > 0
            ? `You showed up on ${countOf(days, 'day')}.`
            : 'There is a fresh start every month.'}
        </Text>
      </Column>
      <Row top>
        <Figure value={formatNumber(me.score)} label="Score" />
        <Figure
          value={formatNumber(me.rank ?? 0)}
          label={`Rank of ${formatNumber(challenge.participantCount)}`}
        />
        <Figure value={`${percentOf(me.score, challenge.possiblePoints)}%`} label="Of all points" />
      </Row>
      <ResultNotice challenge={challenge} />
    </Card>
  );
}
