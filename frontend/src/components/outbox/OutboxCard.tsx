import type { ReactElement } from 'react';
import { perform } from '../../hooks/useAction.ts';
import { useKeptPhotos } from '../../hooks/useOutboxItems.ts';
import type { Content, OutboxItem } from '../../services/outbox/items.ts';
import { discardItem, retryItem } from '../../services/outbox/sender.ts';
import { formatDay } from '../../wording/dates.ts';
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
        place: `${formatDay(content.dayDate)} · ${content.challengeTitle}`,
        text: content.note,
      };
    case 'post':
      return { title: content.title, place: content.groupName, text: content.description };
    case 'water':
      return { title: `${content.amountMl} ml of water`, place: formatDay(content.dayDate) };
  }
}

export function DiscardButton({ id }: { id: string }): ReactElement {
  const question = {
    title: 'Discard this?',
    message: 'It was never sent, and cannot be brought back.',
    icon: 'trash-can-outline',
    confirm: 'Discard',
    destructive: true,
  } as const;
  return (
    <Button
      kind="danger"
      flex={1}
      label="Discard"
      onPress={() => perform(() => discardItem(id), { question })}
    />
  );
}

export function OutboxCard({ item }: { item: OutboxItem }): ReactElement {
  const { title, place, text } = describe(item.content);
  const photos = useKeptPhotos(item);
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
      {item.failure !== null && (
        <>
          <Notice tone="danger" text={item.failure} />
          <Row>
            <DiscardButton id={item.id} />
            <Button flex={1} label="Retry" onPress={() => perform(() => retryItem(item.id))} />
          </Row>
        </>
      )}
    </Card>
  );
}
