import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../components/common/Notice.tsx';
import { useHasOtherModerator } from '../../hooks/useReviews.ts';
import type { EditorControl } from './ActivityFields.tsx';

/** For a creator who takes part in their private challenge, when no moderator could review them. */
export function OwnProofsWarning({ control }: { control: EditorControl }): ReactElement | null {
  const needsPhotos = useWatch({ control, name: 'activities' }).some(
    ({ proofRequired }) => proofRequired,
  );
  const hasReviewer = useHasOtherModerator();
  return needsPhotos && !hasReviewer ? (
    <Notice
      tone="warning"
      icon="alert-outline"
      text="Nobody could review your own proofs: that takes a moderator other than you, and there is none. They would earn nothing and keep the results provisional."
    />
  ) : null;
}
