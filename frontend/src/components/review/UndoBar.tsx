import type { ReactElement } from 'react';
import { undoDecisions } from '../../services/heldDecisions.ts';
import { useDecisions, type Batch } from '../../store/decisions.ts';
import { countOf } from '../../wording/numbers.ts';
import { countLateEntries } from '../../wording/proofs.ts';
import { DecisionNotices } from '../challenge/DecisionNotices.tsx';
import { Notice } from '../common/Notice.tsx';

export const VERBS = { approved: 'Approving', rejected: 'Rejecting' } as const;

function describeBatch({ decisions, lateEntriesOf }: Batch): string {
  const [first] = decisions;
  const verb = VERBS[first?.status ?? 'approved'];
  if (decisions.length === 1) {
    return `${verb}: ${first?.label}`;
  }
  return lateEntriesOf === undefined
    ? `${verb} ${countOf(decisions.length, 'proof')}`
    : `${verb}: ${lateEntriesOf}, ${countLateEntries(decisions.length)}`;
}

/** Whether `UndoBar` has anything to say, so that a footer is not drawn empty. */
export function useHasDecisionNews(): boolean {
  return useDecisions(
    ({ held, due, delay, lost }) =>
      held.length + lost.length > 0 || (due.length > 0 && delay !== null),
  );
}

export function UndoBar(): ReactElement {
  const batch = useDecisions(state => state.held.at(-1));
  return (
    <>
      <DecisionNotices />
      {batch && (
        <Notice
          icon="timer-sand"
          text={describeBatch(batch)}
          action={{ label: 'Undo', onPress: undoDecisions }}
        />
      )}
    </>
  );
}
