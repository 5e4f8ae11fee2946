import { useState, type ReactElement } from 'react';
import { Chips } from '../../components/common/Choices.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { ReviewCard } from '../../components/review/ReviewCard.tsx';
import { UndoBar, useHasDecisionNews } from '../../components/review/UndoBar.tsx';
import { useReviewed } from '../../hooks/useReviews.ts';

interface Props {
  /** The switch between this list and the queue. */
  lists: ReactElement;
  /** The challenge that the queue was opened from. */
  challengeId: string | undefined;
}

/** The latest decision first, each open to a second look. */
export function ReviewedList({ lists, challengeId }: Props): ReactElement {
  const [chosenId, setChosenId] = useState(challengeId);
  return (
    <Screen wide title="Validation queue" footer={useHasDecisionNews() && <UndoBar />}>
      <PagedList
        pages={useReviewed(chosenId)}
        keyOf={({ id }) => id}
        header={
          <>
            {lists}
            {challengeId !== undefined && (
              <Chips
                label="Challenge"
                options={[
                  { value: undefined, label: 'All' },
                  { value: challengeId, label: 'This challenge' },
                ]}
                value={chosenId}
                onChange={setChosenId}
              />
            )}
          </>
        }
        render={item => <ReviewCard item={item} showsMember />}
        empty={
          <EmptyState
            icon="history"
            title="Nothing reviewed yet"
            line="Decisions appear here, and can be changed until the results are final."
          />
        }
      />
    </Screen>
  );
}
