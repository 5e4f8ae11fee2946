import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
  type RefreshControlProps,
} from 'react-native';
import type { Paged } from '../../hooks/useQueries.ts';
import { SPACE, TOUCH_TARGET } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';
import { FormScrollView } from '../forms/FormScrollView.tsx';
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
}: {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}): ReactElement {
  return (
    <FormScrollView
      tabIndex={0}
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, { gap: SPACE.md }]}
    >
      {children}
    </FormScrollView>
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
  Pick<FlatListProps<Item>, 'numColumns' | 'columnWrapperStyle'> & {
    skeleton?: SkeletonShape;
    /** The key of a row just put at the head of the list, which then scrolls to it. */
    revealedFirstRow?: string;
  };

/** A virtualised list with its loading, failed and empty states. It loads more near the end. */
export function PagedList<Item>({
  pages,
  keyOf,
  render,
  empty,
  header,
  skeleton,
  revealedFirstRow,
  ...layout
}: ListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const list = useRef<FlatList<Item>>(null);
  const headerHeight = useRef(0);
  useEffect(() => {
    if (revealedFirstRow !== undefined) {
      list.current?.scrollToOffset({
        offset: headerHeight.current - TOUCH_TARGET,
        animated: false,
      });
    }
  }, [revealedFirstRow]);
  return (
    <FlatList
      ref={list}
      windowSize={7}
      {...layout}
      tabIndex={0}
      data={pages.data}
      keyExtractor={keyOf}
      renderItem={({ item }) => render(item)}
      ListHeaderComponent={
        header ? (
          <Column
            style={styles.header}
            onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
          >
            {header}
          </Column>
        ) : null
      }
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
