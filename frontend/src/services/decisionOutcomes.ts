import type { Decision, DecisionResult } from '@wlc/domain';
import { countBy } from 'es-toolkit/array';
import type { Batch } from '../store/decisions.ts';
import { countLateEntries } from '../wording/proofs.ts';

const OBSTACLES: Record<Exclude<DecisionResult['outcome'], 'applied'>, string> = {
  already_reviewed: 'already decided.',
  own_entry: 'nobody reviews their own entry.',
  not_found: 'withdrawn, or no longer yours to review.',
  results_final: 'the results are final.',
  slot_taken: 'another entry has taken its place.',
  too_many_decisions: 'it has been decided too often to be approved again.',
};

/** Null when the decision holds, also because an earlier request of ours had arrived. */
export function whyLost(decision: Decision, result: DecisionResult, userId: string): string | null {
  if (result.outcome === 'already_reviewed' && result.status) {
    const isMine = result.reviewerId === userId;
    return isMine && result.status === decision.status
      ? null
      : `already ${result.status} by ${isMine ? 'you' : 'another reviewer'}.`;
  }
  return result.outcome === 'applied' ? null : OBSTACLES[result.outcome];
}

export interface Loss {
  label: string;
  why: string;
}

/** A line for each loss or, of one member's late entries, for each cause. */
export function describeLosses({ lateEntriesOf }: Batch, losses: Loss[]): string[] {
  return lateEntriesOf === undefined || losses.length === 1
    ? losses.map(({ label, why }) => `${label}: ${why}`)
    : Object.entries(countBy(losses, ({ why }) => why)).map(
        ([why, count]) => `${lateEntriesOf}, ${countLateEntries(count)}: ${why}`,
      );
}
