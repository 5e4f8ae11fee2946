import { useState, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type RefreshControlProps,
} from 'react-native';
import type { Paged } from '../../hooks/useQueries.ts';
import { SPACE } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';
import { Column } from './Layout.tsx';
import type { SkeletonShape } from './Skeleton.tsx';
import { Waiting } from './States.tsx';

function usePullToRefresh(
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isPulled, setPulled] = useState(false);
  function pull(): void {
    setPulled(true);
    void refetch?.().finally(() => setPulled(false));
  }
  return refetch && <RefreshControl refreshing={isPulled} onRefresh={pull} />;
}

export function ScrollPage({
  children,
  onRefresh,
  gap = 'md',
}: {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  gap?: 'md' | 'xxl';
}): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, { gap: SPACE[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

/** For between a list's rows. A `gap` there belongs to no row, and makes the list mount them all. */
export function Spacer(): ReactElement {
  return <View style={styles.spacer} />;
}

export interface ListContent<Item> {
  pages: Paged<Item>;
  keyOf: (item: Item) => string;
  render: (item: Item) => ReactElement;
  empty?: ReactElement;
  header?: ReactNode;
}

type ListProps<Item> = ListContent<Item> &
  Pick<FlatListProps<Item>, 'numColumns' | 'columnWrapperStyle'> & { skeleton?: SkeletonShape };

/** A virtualised list with its loading, failed and empty states. It loads more near the end. */
export function PagedList<Item>({
  pages,
  keyOf,
  render,
  empty,
  header,
  skeleton,
  ...layout
}: ListProps<Item>): ReactElement {
  const { colors } = useTheme();
  return (
    <FlatList
      windowSize={7}
      {...layout}
      tabIndex={0}
      data={pages.data}
      keyExtractor={keyOf}
      renderItem={({ item }) => render(item)}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={pages.data ? empty : <Waiting on={pages} shape={skeleton} />}
      ItemSeparatorComponent={Spacer}
      ListFooterComponent={
        pages.isLoadingMore ? (
          <ActivityIndicator
            aria-label="Loading more"
            color={colors.accent}
            style={styles.footer}
          />
        ) : null
      }
      onEndReached={pages.loadMore}
      refreshControl={usePullToRefresh(pages.refetch)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of a floating button.
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: 88 },
  spacer: { width: SPACE.md, height: SPACE.md },
  header: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
});
