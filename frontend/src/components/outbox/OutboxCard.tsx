import type { ReactElement } from 'react';
import { perform } from '../../hooks/useAction.ts';
import { useKeptPhotos } from '../../hooks/useOutboxItems.ts';
import type { Content, OutboxItem, UnreadableItem } from '../../storage/outboxItems.ts';
import { discardItem, retryItem } from '../../services/outbox/sender.ts';
import { isStillStored, lostDayWarning } from '../../services/withdrawEntry.ts';
import { useConnection } from '../../store/connection.ts';
import { useOutbox } from '../../store/outbox.ts';
import { SENDING_RESUMES } from '../../wording/connection.ts';
import { formatDay } from '../../wording/dates.ts';
import { describeDay } from '../../wording/entries.ts';
import { Button } from '../common/Button.tsx';
import { Card } from '../common/Card.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Notice } from '../common/Notice.tsx';
import { Text } from '../common/Text.tsx';
import { Thumbnail } from '../photos/Thumbnail.tsx';
import { OutboxPill } from './OutboxPill.tsx';

function describe(content: Content): { title: string; place: string; text?: string | null } {
  switch (content.kind) {
    case 'entry':
      return {
        title: content.activityName,
        place: `${describeDay(content)} · ${content.challengeTitle}`,
        text: content.note,
      };
    case 'withdrawal':
      return {
        title: `Withdrawing ${content.activityName}`,
        place: `${formatDay(content.dayDate)} · ${content.challengeTitle}`,
      };
    case 'post':
      return { title: content.title, place: content.groupName, text: content.description };
    case 'water':
      return { title: `${content.amountMl} ml of water`, place: formatDay(content.dayDate) };
    case 'waterRemoval':
      return { title: `Taking back ${content.amountMl} ml`, place: formatDay(content.dayDate) };
  }
}

/** What a queued item waits for; null while it is being sent. */
function useDelay({ id }: OutboxItem): string | null {
  const connection = useConnection(state => state.status);
  const isSending = useOutbox(({ sending }) => sending?.id === id);
  const lastError = useOutbox(({ delays }) => delays[id]);
  if (connection !== 'online') {
    return `Waiting until ${SENDING_RESUMES[connection]}.`;
  }
  if (lastError !== undefined) {
    return `${isSending ? 'Trying' : 'Waiting to be tried'} again. The last try met: ${lastError}`;
  }
  return isSending ? null : 'Waiting for an earlier item.';
}

const IS_FINAL = 'It cannot be brought back.';

function discardWarning(item: OutboxItem | UnreadableItem): string {
  if (!('content' in item)) {
    return IS_FINAL;
  }
  const { id, content, failure } = item;
  switch (content.kind) {
    case 'entry':
      return [IS_FINAL, lostDayWarning(content.challengeId, id)].filter(Boolean).join(' ');
    case 'withdrawal':
      return failure === null
        ? 'If it has already reached the server, the entry stays withdrawn.'
        : 'The entry stays as it is.';
    case 'waterRemoval':
      return failure === null
        ? 'If it has already reached the server, the cup stays taken back.'
        : IS_FINAL;
    default:
      return IS_FINAL;
  }
}

export function DiscardButton({ item }: { item: OutboxItem | UnreadableItem }): ReactElement {
  const isQueued = 'failure' in item && item.failure === null;
  const discard = (): Promise<boolean> =>
    perform(() => discardItem(item), {
      question: {
        title: 'Discard this?',
        message: discardWarning(item),
        icon: 'trash-can-outline',
        confirm: 'Discard',
        destructive: true,
      },
    });
  return <Button kind={isQueued ? 'plain' : 'danger'} flex={1} label="Discard" onPress={discard} />;
}

export function OutboxCard({ item }: { item: OutboxItem }): ReactElement {
  const { content } = item;
  const { title, place, text } = describe(content);
  const canCallOff =
    content.kind !== 'withdrawal' || isStillStored(content.challengeId, content.entryId);
  const photos = useKeptPhotos(item);
  const delay = useDelay(item);
  return (
    <Card>
      <Row top>
        <Column gap="none" grow>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption">{place}</Text>
        </Column>
        <OutboxPill item={item} />
      </Row>
      {Boolean(text) && <Text selectable>{text}</Text>}
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <Thumbnail key={photo.uri} photo={photo} label={`Photo ${index + 1}`} />
          ))}
        </Row>
      )}
      {item.failure === null && (
        <>
          {delay !== null && <Text variant="caption">{delay}</Text>}
          {canCallOff && (
            <Row>
              <DiscardButton item={item} />
            </Row>
          )}
        </>
      )}
      {item.failure !== null && (
        <>
          <Notice tone="danger" text={item.failure} />
          <Row>
            <DiscardButton item={item} />
            <Button flex={1} label="Retry" onPress={() => perform(() => retryItem(item.id))} />
          </Row>
        </>
      )}
    </Card>
  );
}
