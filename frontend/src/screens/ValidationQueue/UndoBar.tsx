import type { ReactElement } from 'react';
import { Notice } from '../../components/common/Notice.tsx';
import type { Decisions } from '../../services/heldDecisions.ts';
import { countOf } from '../../wording/numbers.ts';

export function UndoBar({
  decisions: { held, undo },
}: {
  decisions: Decisions;
}): ReactElement | null {
  const batch = held.at(-1);
  const isApproval = batch?.[0]?.status === 'approved';
  return batch ? (
    <Notice
      tone={isApproval ? 'success' : 'warning'}
      text={`${countOf(batch.length, 'proof')} ${isApproval ? 'approved' : 'rejected'}`}
      action={{ label: 'Undo', onPress: undo }}
    />
  ) : null;
}
