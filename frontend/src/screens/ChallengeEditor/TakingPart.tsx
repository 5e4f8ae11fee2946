import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Column } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { SwitchRow } from '../../components/forms/SwitchRow.tsx';
import { useHasOtherModerator } from '../../hooks/useReviews.ts';
import type { EditorControl } from './ActivityFields.tsx';

/** Whether the creator of a new private challenge has a seat in it. */
export function TakingPart({ control }: { control: EditorControl }): ReactElement {
  const { field } = useController({ control, name: 'takePart' });
  const needsPhotos = useWatch({ control, name: 'activities' }).some(
    ({ proofRequired }) => proofRequired,
  );
  const hasReviewer = useHasOtherModerator();
  const onlyHosts = field.value === false;
  return (
    <Column>
      <SwitchRow
        label="Host without taking part"
        detail="You invite and review, and stay off the leaderboard and the chat."
        value={onlyHosts}
        onChange={isOn => field.onChange(!isOn)}
      />
      {needsPhotos && !hasReviewer && !onlyHosts && (
        <Notice
          tone="warning"
          icon="alert-outline"
          text="Nobody could review your own proofs: that takes a moderator other than you, and there is none. They would earn nothing and keep the results provisional."
        />
      )}
    </Column>
  );
}
