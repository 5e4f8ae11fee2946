import { useEffect, useState } from 'react';
import { isKind, type Kind, type OutboxItem } from '../services/outbox/items.ts';
import { openKeptPhoto } from '../services/photos/keptPhotos';
import type { LocalPhoto } from '../services/photos/types.ts';
import { useOutbox } from '../store/outbox.ts';

/** Newest first, as lists show them. */
export function useOutboxItems<K extends Kind>(kind: K): OutboxItem<K>[] {
  return useOutbox(state => state.items)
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
