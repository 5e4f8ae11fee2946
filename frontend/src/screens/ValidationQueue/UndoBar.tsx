import type { ReactElement } from 'react';
import { DecisionNotices } from '../../components/challenge/DecisionNotices.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { undoDecisions } from '../../services/heldDecisions.ts';
import { useDecisions } from '../../store/decisions.ts';
import { countOf } from '../../wording/numbers.ts';

export function UndoBar(): ReactElement {
  const decisions = useDecisions(state => state.held.at(-1)?.decisions);
  const verb = decisions?.[0]?.status === 'approved' ? 'Approving' : 'Rejecting';
  return (
    <>
      <DecisionNotices />
      {decisions && (
        <Notice
          icon="timer-sand"
          text={
            decisions.length === 1
              ? `${verb}: ${decisions[0]?.label}`
              : `${verb} ${countOf(decisions.length, 'proof')}`
          }
          action={{ label: 'Undo', onPress: undoDecisions }}
        />
      )}
    </>
  );
}
