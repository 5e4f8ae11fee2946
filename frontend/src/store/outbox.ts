import { create } from 'zustand';
import type { OutboxItem, UnreadableItem } from '../services/outbox/items.ts';

interface OutboxState {
  userId: string | null;
  /** In sending order. */
  items: OutboxItem[];
  unreadable: UnreadableItem[];
  /** `progress` is its photos' upload, from 0 to 1. */
  sending: { id: string; progress: number } | null;
}

export const NO_OUTBOX: OutboxState = { userId: null, items: [], unreadable: [], sending: null };

/** The signed-in user's outbox, as it is on disk. */
export const useOutbox = create<OutboxState>(() => NO_OUTBOX);
