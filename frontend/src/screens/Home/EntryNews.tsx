import { useNavigation } from '@react-navigation/native';
import type { DecisionNotice } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { IconTile } from '../../components/common/Rows.tsx';
import { Text } from '../../components/common/Text.tsx';
import { perform } from '../../hooks/useAction.ts';
import { useDismissedNotices } from '../../hooks/useDismissedNotices.ts';
import type { ChallengeProgress } from '../../services/challengeProgress.ts';
import { entryNews, type NewsGroup } from '../../services/entryNews.ts';
import { formatDay } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';

const CARDS_SHOWN = 2;
const REASONS_SHOWN = 2;

function headlineOf(group: NewsGroup): string {
  const [{ activityName, dayDate, status }] = group;
  const subject =
    group.length === 1
      ? `${activityName} for ${formatDay(dayDate)} was`
      : `${group.length} entries were`;
  return `${subject} ${status}${group.every(item => item.isSecondLook) ? ' on a second look' : ''}`;
}

function reasonsOf(group: NewsGroup): string[] {
  const reasons = [...new Set(group.flatMap(({ reason }) => reason ?? []))];
  const more = reasons.length - REASONS_SHOWN;
  return more > 0
    ? [...reasons.slice(0, REASONS_SHOWN), `And ${countOf(more, 'other reason')}.`]
    : reasons;
}

function NewsCard({
  group,
  onDismiss,
}: {
  group: NewsGroup;
  onDismiss: () => unknown;
}): ReactElement {
  const { navigate } = useNavigation();
  const [{ challengeId, challengeTitle, activityId, entryId, status, canResubmit }] = group;
  const headline = headlineOf(group);
  const isApproved = status === 'approved';
  return (
    <Card>
      <Row top gap="md">
        <IconTile
          icon={isApproved ? 'check' : 'message-alert-outline'}
          tone={isApproved ? 'success' : 'warning'}
        />
        <Column gap="none" grow>
          <Text variant="label">{headline}</Text>
          <Text variant="caption" numberOfLines={1}>
            {challengeTitle}
          </Text>
        </Column>
        {!canResubmit && (
          <IconButton
            icon="close"
            color="secondary"
            label={`Dismiss: ${headline}`}
            onPress={onDismiss}
          />
        )}
      </Row>
      {reasonsOf(group).map(reason => (
        <Text key={reason} numberOfLines={3}>
          {reason}
        </Text>
      ))}
      <Row>
        <Button
          kind="plain"
          flex={1}
          label="Details"
          onPress={() => navigate('ChallengeDetail', { id: challengeId, segment: 'progress' })}
        />
        {canResubmit && (
          <Button
            kind="plain"
            flex={1}
            label={group.length === 1 ? 'Resubmit' : 'Resubmit one'}
            onPress={() =>
              navigate('LogActivity', { challengeId, activityId, resubmitOf: entryId })
            }
          />
        )}
      </Row>
    </Card>
  );
}

/** Rejections and second looks. A batch is one card, so that it cannot bury Home. */
export function EntryNews({
  notices,
  myChallenges,
}: {
  notices: DecisionNotice[];
  myChallenges: ChallengeProgress[];
}): ReactElement {
  const { isDismissed, dismiss } = useDismissedNotices();
  const [isUnfolded, setUnfolded] = useState(false);
  const groups = entryNews(notices, myChallenges, isDismissed);
  const shown = isUnfolded ? groups : groups.slice(0, CARDS_SHOWN);
  return (
    <>
      {shown.map(group => (
        <NewsCard
          key={group[0].entryId}
          group={group}
          onDismiss={() => perform(() => dismiss(group))}
        />
      ))}
      {shown.length < groups.length && (
        <Button
          kind="quiet"
          label={`Show ${countOf(groups.length - shown.length, 'more notice')}`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </>
  );
}
