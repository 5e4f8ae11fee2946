import { NUMBER_LIMITS, type Decision } from '@wlc/domain';
import { createStore, type StoreApi } from 'zustand';
import { tapLightly } from '../device/haptics';
import { showToast } from '../store/overlays.ts';
import { countOf } from '../wording/numbers.ts';
import { call } from './api/call.ts';
import { KEEP_ALIVE } from './api/keepAlive';
import { refreshChallenges } from './cache/challengeCopies.ts';
import { refresh } from './cache/queryClient.ts';
import { requireConnection } from './connection.ts';
import { messageOf } from './failures.ts';

const UNDO_MS = 5000;

export interface Decisions {
  /** Each batch still open to Undo, oldest first. */
  held: Decision[][];
  /** Held, being sent or sent: all of these leave the queue. */
  decidedIds: ReadonlySet<string>;
  /** Throws when offline. */
  decide: (batch: Decision[]) => void;
  /** Takes back the latest batch. */
  undo: () => void;
  sendAll: () => void;
}

async function send(batch: Decision[], giveBack: (failed: Decision[]) => void): Promise<void> {
  const unsent = [...batch];
  let overtaken = 0;
  try {
    while (unsent.length > 0) {
      const decisions = unsent.slice(0, NUMBER_LIMITS.decisions.max);
      const { results } = await call('decide', { body: { decisions } }, KEEP_ALIVE);
      // A result whose outcome this app does not know is missing from the list.
      overtaken += decisions.length - results.filter(({ outcome }) => outcome === 'applied').length;
      unsent.splice(0, decisions.length);
    }
    if (overtaken > 0) {
      showToast(`${countOf(overtaken, 'proof')} could no longer be decided.`, 'info');
    }
  } catch (error) {
    giveBack(unsent);
    showToast(
      `${messageOf(error)} – ${countOf(unsent.length, 'proof')} went back to the queue.`,
      'danger',
    );
  }
  refresh('listReviews', 'countReviews');
  refreshChallenges();
}

/** A store that keeps each decision back for a moment, so that it can be undone. */
export function holdDecisions(): StoreApi<Decisions> {
  return createStore<Decisions>()((set, get) => {
    function release(batch: Decision[]): boolean {
      const wasHeld = get().held.includes(batch);
      set(({ held }) => ({ held: held.filter(other => other !== batch) }));
      return wasHeld;
    }
    function giveBack(batch: Decision[]): void {
      const decidedIds = new Set(get().decidedIds);
      batch.forEach(({ entryId }) => decidedIds.delete(entryId));
      set({ decidedIds });
    }
    function sendIfHeld(batch: Decision[]): void {
      if (release(batch)) {
        void send(batch, giveBack);
      }
    }
    return {
      held: [],
      decidedIds: new Set(),
      decide(batch) {
        requireConnection();
        tapLightly();
        set(({ held, decidedIds }) => ({
          held: [...held, batch],
          decidedIds: new Set([...decidedIds, ...batch.map(({ entryId }) => entryId)]),
        }));
        setTimeout(() => sendIfHeld(batch), UNDO_MS);
      },
      undo() {
        const batch = get().held.at(-1);
        if (batch && release(batch)) {
          giveBack(batch);
        }
      },
      sendAll: () => get().held.forEach(sendIfHeld),
    };
  });
}
