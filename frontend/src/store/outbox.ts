import { create } from 'zustand';
import type { OutboxItem, StoredItem, UnreadableItem } from '../storage/outboxItems.ts';

interface OutboxState {
  userId: string | null;
  /** In sending order. */
  items: OutboxItem[];
  recalls: StoredItem[];
  unreadable: UnreadableItem[];
  /** `progress` is its photos' upload, from 0 to 1. */
  sending: { id: string; progress: number } | null;
  /** By item id: what its last try met, for a queued item that will be tried again. */
  delays: Record<string, string>;
}

export const NO_OUTBOX: OutboxState = {
  userId: null,
  items: [],
  recalls: [],
  unreadable: [],
  sending: null,
  delays: {},
};

/** The signed-in user's outbox, as it is on disk. */
export const useOutbox = create<OutboxState>(() => NO_OUTBOX);
