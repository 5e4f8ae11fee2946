import { useNavigation } from '@react-navigation/native';
import { mayErasePhoto, withdrawalRefusal, type ProgressEntry } from '@wlc/domain';
import type { ReactElement } from 'react';
import { DecisionHistory } from '../../components/challenge/DecisionHistory.tsx';
import { WithEntryPill } from '../../components/challenge/WithEntryPill.tsx';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { Fact } from '../../components/common/Rows.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Thumbnail } from '../../components/photos/Thumbnail.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { askToWithdraw, eraseEntryPhoto } from '../../hooks/useEntries.ts';
import { activityOf, type ChallengeProgress } from '../../services/challengeProgress.ts';
import { formatDay } from '../../wording/dates.ts';
import { describeDay, whyItWaits } from '../../wording/entries.ts';

interface Props {
  entry: ProgressEntry;
  progress: ChallengeProgress;
  /** Undefined until that is known. */
  resultsFinal: boolean | undefined;
}

const ERASE_PHOTO = {
  title: 'Erase this photo?',
  message: 'Nobody can look at it again. The entry and its note stay.',
  icon: 'image-remove-outline',
  confirm: 'Erase',
  destructive: true,
} as const;

function Actions({
  entry,
  progress: { challenge, rejections },
  resultsFinal,
}: Props): ReactElement | null {
  const { navigate } = useNavigation();
  const erasing = useAction();
  const { id, activityId, photoKey, status } = entry;
  const subject = `${activityOf(challenge, entry)?.name}, ${formatDay(entry.dayDate)}`;
  const canResubmit = rejections.some(rejected => rejected.id === id);
  const canWithdraw = !withdrawalRefusal(status, resultsFinal ?? true);
  const canErase = photoKey !== null && mayErasePhoto(status, resultsFinal ?? false);
  return canResubmit || canWithdraw || canErase ? (
    <Row wrap>
      {canResubmit && (
        <Button
          kind="plain"
          icon="replay"
          label="Resubmit"
          onPress={() =>
            navigate('LogActivity', { challengeId: challenge.id, activityId, resubmitOf: id })
          }
        />
      )}
      {canWithdraw && (
        <Button
          kind="quiet"
          label="Withdraw"
          aria-label={`Withdraw ${subject}`}
          onPress={() => askToWithdraw(challenge, entry)}
        />
      )}
      {canErase && (
        <Button
          kind="quiet"
          label="Erase photo"
          aria-label={`Erase photo of ${subject}`}
          busy={erasing.isBusy}
          onPress={() =>
            erasing.perform(() => eraseEntryPhoto(id), {
              question: ERASE_PHOTO,
              done: 'The photo is erased.',
            })
          }
        />
      )}
    </Row>
  ) : null;
}

export function EntryCard(props: Props): ReactElement {
  const { entry, progress } = props;
  const { id, note, photoKey, status } = entry;
  const isWithdrawing = progress.shownEntries.some(shown => shown.id === id && shown.isWithdrawing);
  const waitReason = whyItWaits(entry, progress.challenge);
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
        <WithEntryPill top entry={{ ...entry, isWithdrawing }}>
          <Text variant="label">{activityOf(progress.challenge, entry)?.name}</Text>
          <Text variant="caption">{describeDay(entry)}</Text>
        </WithEntryPill>
      </Row>
      {note !== null && <Text>{note}</Text>}
      {waitReason !== null && <Fact icon="clock-outline" text={waitReason} />}
      {entry.moderatorAsked && (
        <Fact
          icon="shield-account-outline"
          text={
            status === 'pending'
              ? 'You asked a moderator to review this.'
              : 'Moderators see this too, as you asked.'
          }
        />
      )}
      {entry.needsAnotherModerator && (
        <Notice text="This needs another moderator to review it. Nobody reviews their own proof." />
      )}
      <DecisionHistory decisions={entry.decisions} />
      {/* A copy that an older app cached has the reason, and no decisions. */}
      {entry.decisions.length === 0 && entry.reason !== null && <Text>{entry.reason}</Text>}
      {!isWithdrawing && <Actions {...props} />}
    </Card>
  );
}
