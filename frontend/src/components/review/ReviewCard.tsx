import type { ReviewItem } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount.ts';
import { perform } from '../../hooks/useAction.ts';
import { decide } from '../../services/heldDecisions.ts';
import { useDecisions } from '../../store/decisions.ts';
import { formatDay, formatMoment } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { describeMissingPhoto, describeProof } from '../../wording/proofs.ts';
import { DecisionHistory } from '../challenge/DecisionHistory.tsx';
import { EntryPill } from '../challenge/Pills.tsx';
import { Button } from '../common/Button.tsx';
import { Card } from '../common/Card.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Pill } from '../common/Pill.tsx';
import { Fact } from '../common/Rows.tsx';
import { Text } from '../common/Text.tsx';
import { Thumbnail } from '../photos/Thumbnail.tsx';
import { Flags } from './Flags.tsx';
import { MemberLink } from './MemberLink.tsx';
import { askToReject } from './rejecting.ts';
import { VERBS } from './UndoBar.tsx';

const PHOTO_SIZE = { width: 72, height: 72 };

function Verdicts({ item, hasBeenSeen }: { item: ReviewItem; hasBeenSeen: boolean }): ReactElement {
  const { status } = item;
  const instead = status === 'pending' ? '' : ' instead';
  return (
    <Row>
      {status !== 'rejected' && (
        <Button
          kind={status === 'pending' ? 'danger' : 'plain'}
          flex={1}
          label={`Reject${instead}`}
          aria-label={`Reject${instead}: ${describeProof(item)}`}
          onPress={() =>
            askToReject(item, reason => decide([item], { status: 'rejected', reason }))
          }
        />
      )}
      {status !== 'approved' && (
        <Button
          kind="plain"
          flex={1}
          label={`Approve${instead}`}
          aria-label={`Approve${instead}: ${describeProof(item)}`}
          disabled={!hasBeenSeen}
          onPress={() => perform(async () => decide([item], { status: 'approved' }))}
        />
      )}
    </Row>
  );
}

interface Props {
  item: ReviewItem;
  /** For a list of more than one member's entries. */
  showsMember?: boolean;
}

/** An entry as its reviewer sees it, with the decision or second look that is open to them. */
export function ReviewCard({ item, showsMember }: Props): ReactElement {
  const { id, activity, dayDate, photoKey, note, resultsFinal } = item;
  const isMine = useAccount().id === item.userId;
  const [isLoaded, setLoaded] = useState(false);
  const unanswered = useDecisions(({ due, held }) =>
    [...due, ...held].flatMap(batch => batch.decisions).find(({ entryId }) => entryId === id),
  );
  // Someone who has left can have an entry pending in a challenge whose results are final.
  const isOpen = !isMine && (item.status === 'pending' || !resultsFinal);
  return (
    <Card>
      {showsMember && <MemberLink member={item.member} challenge={item.challenge} />}
      <Row top gap="md">
        {photoKey !== null && (
          <Thumbnail
            photo={{ key: photoKey }}
            label={`Photo of ${formatDay(dayDate)}`}
            size={PHOTO_SIZE}
            onLoad={() => setLoaded(true)}
          />
        )}
        <Column gap="xs" grow>
          <Text variant="label">
            {activity.name} · {formatDay(dayDate)}
          </Text>
          <Text variant="caption">
            {countOf(activity.points, 'point')} · received {formatMoment(item.createdAt)}
          </Text>
          <Flags flags={item.flags}>
            {unanswered ? (
              <Pill tone="info" icon="timer-sand" label={VERBS[unanswered.status]} />
            ) : (
              <EntryPill entry={item} />
            )}
          </Flags>
        </Column>
      </Row>
      {photoKey === null && activity.proofRequired && (
        <Fact icon="image-off-outline" text={describeMissingPhoto(item)} />
      )}
      {note !== null && <Text>{note}</Text>}
      <DecisionHistory decisions={item.decisions} />
      {isOpen && !unanswered && (
        <Verdicts item={item} hasBeenSeen={photoKey === null || isLoaded} />
      )}
      {!isOpen && showsMember && <Fact icon="lock-outline" text="The results are final." />}
    </Card>
  );
}
