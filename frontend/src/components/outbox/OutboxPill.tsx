import type { ReactElement } from 'react';
import type { OutboxItem } from '../../storage/outboxItems.ts';
import { useConnection } from '../../store/connection.ts';
import { useOutbox } from '../../store/outbox.ts';
import { Pill } from '../common/Pill.tsx';

export function OutboxPill({ item }: { item: OutboxItem }): ReactElement {
  const progress = useOutbox(({ sending }) => (sending?.id === item.id ? sending.progress : null));
  // A try made offline only looks for the connection, and is most unlikely to send anything.
  const isOnline = useConnection(({ status }) => status === 'online');
  if (item.failure !== null) {
    return <Pill tone="danger" icon="alert-circle-outline" label="Not sent" />;
  }
  if (progress === null || !isOnline) {
    return <Pill tone="info" icon="tray-full" label="Queued" />;
  }
  return (
    <Pill
      tone="info"
      icon="cloud-upload-outline"
      label={item.photos.length > 0 ? `Sending ${Math.floor(progress * 100)}%` : 'Sending'}
    />
  );
}
