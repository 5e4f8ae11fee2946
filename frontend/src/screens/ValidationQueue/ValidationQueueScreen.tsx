import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import type { ReviewItem } from '@wlc/domain';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Segments } from '../../components/common/Choices.tsx';
import { useReviewQueue, useUndoWhileOpen, type QueueFilters } from '../../hooks/useReviews.ts';
import { useUnsavedWork } from '../../hooks/useUnsavedWork.ts';
import type { ScreenProps } from '../../routes.ts';
import { isBatch, withLateBatches, type QueueTile } from '../../services/lateBatches.ts';
import { useDecisions } from '../../store/decisions.ts';
import { FullView } from './FullView.tsx';
import { Grid } from './Grid.tsx';
import { LateBatchView } from './LateBatchView.tsx';
import { ReviewedList } from './ReviewedList.tsx';

// Decided proofs leave the screen without any scrolling, so the next page is fetched by count.
const REFILL_BELOW = 12;

const LISTS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'reviewed', label: 'Reviewed' },
] as const;

export function ValidationQueueScreen({ route }: ScreenProps<'ValidationQueue'>): ReactElement {
  const challengeId = route.params?.challengeId;
  const [list, setList] = useState<(typeof LISTS)[number]['value']>('waiting');
  const [filters, setFilters] = useState<QueueFilters>({ order: 'oldest', challengeId });
  // The open proof is kept whole, so that it stays on screen if another reviewer decides it.
  const [opened, setOpened] = useState<QueueTile>();
  const queue = useReviewQueue(filters);
  const whole = !queue.hasMore && filters.activityId === undefined;
  const tiles = queue.data && withLateBatches(queue.data, { whole });
  const reached = tiles?.findIndex(({ id }) => id === opened?.id) ?? -1;

  useEffect(() => {
    if (tiles && tiles.length - reached < REFILL_BELOW && !queue.error) {
      queue.loadMore();
    }
  });
  // The open proof may have been decided in its member's month.
  useFocusEffect(
    useCallback(() => {
      const { decidedIds } = useDecisions.getState();
      setOpened(tile => (tile && decidedIds.has(tile.id) ? undefined : tile));
    }, []),
  );
  useUndoWhileOpen();
  // A reload would lose the reviewer's selection and place in the queue.
  useUnsavedWork(true);
  usePreventRemove(opened !== undefined, () => setOpened(undefined));

  if (opened && isBatch(opened)) {
    return <LateBatchView batch={opened} onClose={() => setOpened(undefined)} />;
  }
  if (opened && tiles) {
    const items = tiles.filter((tile): tile is ReviewItem => !isBatch(tile));
    const item = items.find(({ id }) => id === opened.id);
    return (
      <FullView
        items={item ? items : [opened, ...items]}
        item={item ?? opened}
        onShow={setOpened}
      />
    );
  }
  const lists = <Segments label="Entries" options={LISTS} value={list} onChange={setList} />;
  if (list === 'reviewed') {
    return <ReviewedList lists={lists} challengeId={challengeId} />;
  }
  const isRefilling = tiles?.length === 0 && queue.hasMore;
  return (
    <Grid
      queue={{ ...queue, data: isRefilling ? undefined : tiles }}
      isWhole={whole}
      lists={lists}
      filters={filters}
      onFilters={setFilters}
      onOpen={setOpened}
    />
  );
}
