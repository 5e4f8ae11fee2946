import type { ReviewItem } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/common/Button.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { Text } from '../../components/common/Text.tsx';
import { UndoBar } from '../../components/review/UndoBar.tsx';
import { perform } from '../../hooks/useAction.ts';
import { decide, undoDecisions } from '../../services/heldDecisions.ts';
import { HAS_KEYS, useKeys } from '../../hooks/useKeys';
import { useWhenFetched, type Paged } from '../../hooks/useQueries.ts';
import { useReviewCounts, type QueueFilters } from '../../hooks/useReviews.ts';
import { isBatch, type QueueTile } from '../../services/lateBatches.ts';
import { useDecisions } from '../../store/decisions.ts';
import { COLUMN_WIDTH, SPACE } from '../../theme/scales.ts';
import { EmptyQueue } from './EmptyQueue.tsx';
import { Filters, withoutEmptyFilters } from './Filters.tsx';
import { LateBatchTile } from './LateBatchTile.tsx';
import { ProofTile } from './ProofTile.tsx';

const LEAST_TILE_WIDTH = 108;
const LEAST_DESK_TILE_WIDTH = 170;

interface Props {
  queue: Paged<QueueTile>;
  /** No waiting entry of the challenges shown is out of sight. */
  isWhole: boolean;
  /** The switch between the queue and the reviewed entries. */
  lists: ReactElement;
  filters: QueueFilters;
  onFilters: (filters: QueueFilters) => void;
  onOpen: (tile: QueueTile) => void;
}

export function Grid({ queue, isWhole, lists, filters, onFilters, onOpen }: Props): ReactElement {
  const { data: counts, updatedAt } = useReviewCounts();
  useWhenFetched(counts, updatedAt, fetched => onFilters(withoutEmptyFilters(filters, fetched)));
  const [loadedIds, setLoadedIds] = useState<ReadonlySet<string>>(new Set());
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const items = queue.data?.filter((tile): tile is ReviewItem => !isBatch(tile)) ?? [];
  const selected = items.filter(({ id }) => selectedIds.includes(id));
  // A reused photo needs a closer look, so "Select all" passes it over.
  const plain = items.filter(
    ({ id, flags }) => loadedIds.has(id) && !flags.includes('reused_photo'),
  );

  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH.wide) - 2 * SPACE.lg + SPACE.sm;
  const columns = Math.max(
    2,
    Math.floor(
      room / ((room > COLUMN_WIDTH.usual ? LEAST_DESK_TILE_WIDTH : LEAST_TILE_WIDTH) + SPACE.sm),
    ),
  );

  const width = Math.floor(room / columns) - SPACE.sm;

  const toggleAll = (): void =>
    setSelectedIds(selected.length > 0 ? [] : plain.map(({ id }) => id));
  async function approveSelected(): Promise<void> {
    if (selected.length > 0) {
      decide(selected, { status: 'approved' });
      setSelectedIds([]);
    }
  }
  useKeys({ s: toggleAll, a: () => perform(approveSelected), u: undoDecisions });

  const hasNews = useDecisions(({ held, due, lost }) => held.length + due.length + lost.length > 0);
  const isOldestFirst = filters.order === 'oldest';
  const footer = (items.length > 0 || hasNews) && (
    <>
      <UndoBar />
      <Row>
        <Button
          kind="plain"
          flex={1}
          label={selected.length > 0 ? 'Clear' : 'Select all'}
          disabled={selected.length + plain.length === 0}
          onPress={toggleAll}
        />
        <Button
          flex={1}
          label={selected.length > 0 ? `Approve ${selected.length}` : 'Approve'}
          disabled={selected.length === 0}
          onPress={() => perform(approveSelected)}
        />
      </Row>
      {HAS_KEYS && (
        <Text variant="caption" centred>
          Keys: S select all, A approve, U undo
        </Text>
      )}
    </>
  );
  return (
    <Screen
      wide
      title="Validation queue"
      footer={footer}
      actions={
        <Button
          kind="quiet"
          icon="swap-vertical"
          label={isOldestFirst ? 'Oldest' : 'Newest'}
          aria-label={`${isOldestFirst ? 'Oldest' : 'Newest'} first. Reverse the order`}
          onPress={() => onFilters({ ...filters, order: isOldestFirst ? 'newest' : 'oldest' })}
        />
      }
    >
      <PagedList
        key={columns}
        pages={queue}
        skeleton="tiles"
        numColumns={columns}
        columnWrapperStyle={styles.row}
        keyOf={({ id }) => id}
        header={
          <>
            {lists}
            {counts && <Filters counts={counts} filters={filters} onChange={onFilters} />}
          </>
        }
        render={item =>
          isBatch(item) ? (
            <LateBatchTile
              batch={item}
              isWhole={isWhole}
              width={width}
              onOpen={() => onOpen(item)}
            />
          ) : (
            <ProofTile
              item={item}
              width={width}
              isLoaded={loadedIds.has(item.id)}
              isSelected={selectedIds.includes(item.id)}
              onLoad={() => setLoadedIds(ids => new Set(ids).add(item.id))}
              onOpen={() => onOpen(item)}
              onToggle={() =>
                setSelectedIds(ids =>
                  ids.includes(item.id) ? ids.filter(id => id !== item.id) : [...ids, item.id],
                )
              }
            />
          )
        }
        empty={<EmptyQueue />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.sm } });
