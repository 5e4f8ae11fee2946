import type { ReactElement } from 'react';
import type { Submission } from '../../hooks/useSubmission.ts';
import { messageOf, Unreachable } from '../../services/failures.ts';
import { Notice } from '../common/Notice.tsx';

/** A failure that belongs to no one field. */
export function FormFailure({
  submission: { failure, submit },
}: {
  submission: Submission;
}): ReactElement | null {
  return failure === null ? null : (
    <Notice
      tone="danger"
      text={messageOf(failure)}
      action={failure instanceof Unreachable ? { label: 'Retry', onPress: submit } : undefined}
    />
  );
}
