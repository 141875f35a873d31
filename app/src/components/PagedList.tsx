import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/errorMessages';
import { layout, useTheme } from '../theme';
import { Button } from './Button';
import { PullToRefresh } from './PullToRefresh';
import { QueryContent } from './QueryContent';
import { Text } from './Text';

type PagedListQuery = Pick<
  UseInfiniteQueryResult,
  'data' | 'error' | 'fetchStatus' | 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & {
  refetch: (options?: { throwOnError: boolean }) => Promise<unknown>;
  fetchNextPage: (options?: { cancelRefetch: boolean }) => unknown;
};

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedListQuery;
  /** The rows to show, derived from the query's pages. */
  items: readonly Item[];
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

/** A list with the screen gutter, pull-to-refresh, paging and every state of its infinite query. */
export function PagedList<Item>({
  query,
  items,
  emptyState,
  skeleton,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would insert a new first row above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={() => query.refetch({ throwOnError: true })} />}
      {...props}
      data={items}
      onEndReached={loadNextPage}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

export function NextPageStatus({ query }: { query: PagedListQuery }): ReactElement | null {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.textMuted} style={styles.footer} />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.footer}>
      <Text role="alert" variant="small" color="textSecondary" align="center">
        {getErrorMessage(query.error)}
      </Text>
      <Button
        label="Retry"
        variant="outline"
        size="small"
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: layout.gutter,
    paddingBottom: layout.floatingButtonClearance,
  },
  footer: { alignItems: 'center', gap: 12, paddingVertical: 20 },
});
