import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { spacing } from '../../constants/tokens.ts';
import {
  getVisibleData,
  type QueryState,
} from '../../services/api/getVisibleData.ts';
import type { PagedQuery } from '../../services/api/hooks.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { FLOATING_BUTTON_INSET } from '../screen/FloatingButton.tsx';
import { useScreenGutter } from '../screen/useScreenGutter.ts';
import { ErrorState } from '../states/ErrorState.tsx';
import { QueryContent } from '../states/QueryContent.tsx';
import { CardSkeletons } from '../states/Skeleton.tsx';
import { ListSkeleton } from './ListSkeleton.tsx';
import { MeasuredRow } from './MeasuredRow.tsx';
import { TableHeader, TableRow, type TableDefinition } from './Table.tsx';

/** A paged query, or rows derived from one. */
export type ListQuery<Item> = Omit<QueryState<Item[]>, 'refetch'> &
  Pick<
    PagedQuery<unknown>,
    | 'hasNextPage'
    | 'fetchNextPage'
    | 'isFetchingNextPage'
    | 'isFetchNextPageError'
  > & { refetch: () => Promise<unknown> };

interface PagedListProps<Item> {
  /** The accessible name. */
  label: string;
  query: ListQuery<Item>;
  renderRow: (item: Item) => ReactNode;
  /** Replaces `renderRow` on a desktop. */
  table?: TableDefinition<Item>;
  emptyState: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
}

function ListItem<Item>({
  item,
  table,
  renderRow,
}: Pick<PagedListProps<Item>, 'table' | 'renderRow'> & {
  item: Item;
}): ReactNode {
  return (
    <MeasuredRow role="article" style={table ? styles.tableItem : styles.item}>
      {table ? <TableRow table={table} item={item} /> : renderRow(item)}
    </MeasuredRow>
  );
}

// On the web, FlatList renders every mounted row again whenever its window moves.
const MemoizedListItem = memo(ListItem) as typeof ListItem;

/** A virtualized list with its loading, empty and error states. It brings its own gutters. */
export function PagedList<Item extends { id: string }>({
  label,
  query,
  renderRow,
  table,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const activeTable = useIsDesktop() ? table : undefined;
  const gutter = useScreenGutter();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = getVisibleData(query) ?? [];

  function renderFooter(): ReactElement | undefined {
    if (query.isFetchingNextPage) return <CardSkeletons count={1} />;
    return query.isFetchNextPageError ? (
      <ErrorState error={query.error} onRetry={query.fetchNextPage} />
    ) : undefined;
  }

  return (
    <FlatList
      role="group"
      aria-label={label}
      // Lets the keyboard scroll a list whose rows aren't controls.
      {...Platform.select({ web: { tabIndex: 0 } as const })}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <MemoizedListItem
          item={item}
          table={activeTable}
          renderRow={renderRow}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          {activeTable && items.length > 0 && (
            <TableHeader table={activeTable} />
          )}
        </>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<ListSkeleton table={table} />}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={renderFooter()}
      onEndReached={() => {
        if (
          query.hasNextPage &&
          !query.isFetchingNextPage &&
          !query.isFetchNextPageError
        ) {
          void query.fetchNextPage();
        }
      }}
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void query.refetch().finally(() => setIsRefreshing(false));
      }}
      initialNumToRender={20}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingBottom: FLOATING_BUTTON_INSET,
  },
  item: { marginBottom: spacing.sm },
  tableItem: { marginBottom: spacing.xs },
});
