import { usePreventRemove } from '@react-navigation/native';
import type { ReviewItem } from '@wlc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useDecisions } from '../../hooks/useDecisions.ts';
import { useReviewQueue, type QueueFilters } from '../../hooks/useReviews.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { FullView } from './FullView.tsx';
import { Grid } from './Grid.tsx';

// Decided proofs leave the screen without any scrolling, so the next page is fetched by count.
const REFILL_BELOW = 12;

export function ValidationQueueScreen({ route }: ScreenProps<'ValidationQueue'>): ReactElement {
  const [filters, setFilters] = useState<QueueFilters>({
    order: 'oldest',
    challengeId: route.params?.challengeId,
  });
  // Held whole, so that it stays on screen if another reviewer decides it meanwhile.
  const [opened, setOpened] = useState<ReviewItem>();
  const queue = useReviewQueue(filters);
  const decisions = useDecisions();
  const items = queue.data?.filter(({ id }) => !decisions.decidedIds.has(id));
  const position = items?.findIndex(({ id }) => id === opened?.id) ?? -1;

  useEffect(() => {
    if (items && items.length - position < REFILL_BELOW && !queue.error) {
      queue.loadMore();
    }
  });
  usePreventRemove(opened !== undefined, () => setOpened(undefined));

  if (opened && items) {
    return (
      <FullView
        items={position === -1 ? [opened, ...items] : items}
        item={items[position] ?? opened}
        decisions={decisions}
        onShow={setOpened}
      />
    );
  }
  const isRefilling = items?.length === 0 && queue.hasMore;
  return (
    <Grid
      queue={{ ...queue, data: isRefilling ? undefined : items }}
      filters={filters}
      decisions={decisions}
      onFilters={setFilters}
      onOpen={setOpened}
    />
  );
}
