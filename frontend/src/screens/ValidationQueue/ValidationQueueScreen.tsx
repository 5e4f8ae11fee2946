import { usePreventRemove } from '@react-navigation/native';
import type { ReviewItem } from '@wlc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { onForegroundChange } from '../../device/foreground.ts';
import { useReviewQueue, type QueueFilters } from '../../hooks/useReviews.ts';
import { useUnsavedWork } from '../../hooks/useUnsavedWork.ts';
import type { ScreenProps } from '../../routes.ts';
import { releaseDecisions } from '../../services/heldDecisions.ts';
import { useDecisions } from '../../store/decisions.ts';
import { FullView } from './FullView.tsx';
import { Grid } from './Grid.tsx';

// Decided proofs leave the screen without any scrolling, so the next page is fetched by count.
const REFILL_BELOW = 12;

export function ValidationQueueScreen({ route }: ScreenProps<'ValidationQueue'>): ReactElement {
  const [filters, setFilters] = useState<QueueFilters>({
    order: 'oldest',
    challengeId: route.params?.challengeId,
  });
  // The open proof is kept whole, so that it stays on screen if another reviewer decides it.
  const [opened, setOpened] = useState<ReviewItem>();
  const queue = useReviewQueue(filters);
  const decidedIds = useDecisions(state => state.decidedIds);
  const items = queue.data?.filter(({ id }) => !decidedIds.has(id));
  const position = items?.findIndex(({ id }) => id === opened?.id) ?? -1;

  useEffect(() => {
    if (items && items.length - position < REFILL_BELOW && !queue.error) {
      queue.loadMore();
    }
  });
  // Undo ends on leaving the screen or the app.
  useEffect(() => {
    const stopWatching = onForegroundChange(isInFront => isInFront || releaseDecisions());
    return () => {
      stopWatching();
      releaseDecisions();
    };
  }, []);
  // A reload would lose the reviewer's selection and place in the queue.
  useUnsavedWork(true);
  usePreventRemove(opened !== undefined, () => setOpened(undefined));

  if (opened && items) {
    return (
      <FullView
        items={position === -1 ? [opened, ...items] : items}
        item={items[position] ?? opened}
        onShow={setOpened}
      />
    );
  }
  const isRefilling = items?.length === 0 && queue.hasMore;
  return (
    <Grid
      queue={{ ...queue, data: isRefilling ? undefined : items }}
      filters={filters}
      onFilters={setFilters}
      onOpen={setOpened}
    />
  );
}
