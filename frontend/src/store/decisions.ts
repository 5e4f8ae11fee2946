import { decisionInput } from '@wlc/domain';
import { z } from 'zod';
import { create } from 'zustand';

/** Decisions made with one tap. Each `label` names its proof, in case the decision loses. */
export const batchSchema = z.object({
  id: z.string(),
  /** Undo is possible until this instant. */
  sendAt: z.number(),
  /** For one member's late entries, which are told of as one decision: that member's name. */
  lateEntriesOf: z.string().optional(),
  decisions: z.array(z.object({ ...decisionInput.shape, entryId: z.string(), label: z.string() })),
});
export type Batch = z.infer<typeof batchSchema>;

interface DecisionsState {
  /** The batches still open to Undo, oldest first. */
  held: Batch[];
  /** The batches past Undo that the server has not answered yet. */
  due: Batch[];
  /** The pending entries of held, due and answered batches, all of which leave the queue. */
  decidedIds: ReadonlySet<string>;
  /** What the last try to send `due` met. */
  delay: string | null;
  /** A line for each decision that the server did not apply. */
  lost: string[];
}

export const NO_DECISIONS: DecisionsState = {
  held: [],
  due: [],
  decidedIds: new Set(),
  delay: null,
  lost: [],
};

export const useDecisions = create<DecisionsState>(() => NO_DECISIONS);
