import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { ScrollPage } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Text } from '../../components/common/Text.tsx';
import { DiscardButton, OutboxCard } from '../../components/outbox/OutboxCard.tsx';
import { useOutbox } from '../../store/outbox.ts';

export function UnsentScreen(): ReactElement {
  const items = useOutbox(state => state.items);
  const unreadable = useOutbox(state => state.unreadable);
  return (
    <Screen title="Unsent items">
      <ScrollPage>
        {unreadable.map(({ id, text }) => (
          <Card key={id}>
            <Notice
              tone="danger"
              text="Not sent: this item is damaged, or was saved by a newer version of the app. This is what it holds."
            />
            <Text selectable variant="caption">
              {text}
            </Text>
            <Row>
              <DiscardButton item={{ id, text }} />
            </Row>
          </Card>
        ))}
        {items.map(item => (
          <OutboxCard key={item.id} item={item} />
        ))}
        {items.length + unreadable.length === 0 && (
          <EmptyState
            icon="cloud-check-outline"
            title="Everything is sent"
            line="What you log offline waits here until you are back online."
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
