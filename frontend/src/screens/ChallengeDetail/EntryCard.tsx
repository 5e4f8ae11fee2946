import { useNavigation } from '@react-navigation/native';
import type { ProgressEntry } from '@wlc/domain';
import type { ReactElement } from 'react';
import { EntryPill } from '../../components/challenge/Pills.tsx';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Thumbnail } from '../../components/photos/Thumbnail.tsx';
import type { ChallengeProgress } from '../../services/challengeProgress.ts';
import { formatDay } from '../../wording/dates.ts';

export function EntryCard({
  entry,
  progress: { challenge, rejections },
}: {
  entry: ProgressEntry;
  progress: ChallengeProgress;
}): ReactElement {
  const { navigate } = useNavigation();
  const { id, activityId, note, photoKey, reason, status } = entry;
  const name = challenge.activities.find(activity => activity.id === activityId)?.name;
  return (
    <Card>
      <Row top gap="md">
        {photoKey !== null && (
          <Thumbnail
            photo={{ key: photoKey }}
            label={`Photo of ${formatDay(entry.dayDate)}`}
            size={{ width: 56, height: 56 }}
          />
        )}
        <Column gap="none" grow>
          <Text variant="label">{name}</Text>
          <Text variant="caption">{formatDay(entry.dayDate)}</Text>
        </Column>
        <EntryPill entry={entry} />
      </Row>
      {note !== null && <Text>{note}</Text>}
      {entry.needsAnotherModerator && (
        <Notice text="This needs another moderator to review it. Nobody reviews their own proof." />
      )}
      {(status === 'rejected' || reason !== null) && (
        <Notice
          tone="neutral"
          icon="message-text-outline"
          text={reason ?? 'No reason was given.'}
        />
      )}
      {rejections.some(entry => entry.id === id) && (
        <Button
          kind="plain"
          icon="camera-retake-outline"
          label="Resubmit"
          onPress={() =>
            navigate('LogActivity', { challengeId: challenge.id, activityId, resubmitOf: id })
          }
        />
      )}
    </Card>
  );
}
