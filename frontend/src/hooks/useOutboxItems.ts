import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { isKind, type Kind, type OutboxItem } from '../storage/outboxItems.ts';
import { openKeptPhoto } from '../services/photos/keptPhotos';
import type { LocalPhoto } from '../services/photos/types.ts';
import { useOutbox } from '../store/outbox.ts';

function rest(): () => void {
  return () => undefined;
}

/** Every outbox item, in sending order. Like a query, the hook rests while its screen is covered. */
export function useWholeOutbox(): OutboxItem[] {
  return useSyncExternalStore(
    useIsFocused() ? useOutbox.subscribe : rest,
    () => useOutbox.getState().items,
  );
}

/** The outbox items of one kind, newest first, as lists show them. */
export function useOutboxItems<K extends Kind>(kind: K): OutboxItem<K>[] {
  return useWholeOutbox()
    .filter(item => isKind(item, kind))
    .reverse();
}

export function useKeptPhotos({ photos }: OutboxItem): LocalPhoto[] {
  const [opened, setOpened] = useState<LocalPhoto[]>([]);
  useEffect(() => {
    void Promise.all(photos.map(({ name }) => openKeptPhoto(name))).then(found =>
      setOpened(found.filter(photo => photo !== undefined)),
    );
  }, [photos]);
  return opened;
}
