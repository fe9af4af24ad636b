import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/lib/data/useOnline';
import { Button } from './Button';
import { QueryView, type QueryLike } from './QueryView';

type Props<T> = {
  query: QueryLike<readonly T[]> & {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  renderItem: (item: T, index: number) => ReactNode;
  keyOf: (item: T) => string;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  gap?: number;
  /** Draws the rows as one panel with hairlines between them. */
  grouped?: boolean;
  /** Rows are recycled only among those of their own type. */
  itemType?: (item: T) => string;
};

/** A long list that draws only what is in view and loads more near its end. */
export function PagedList<T>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
  footer,
  skeleton,
  gap = 8,
  grouped,
  itemType,
}: Props<T>) {
  const { t } = useTranslation();
  const online = useOnline();
  const items = query.data ?? [];
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  };
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  };
  const groupedRow = (index: number) =>
    clsx('overflow-hidden border-x border-b border-line bg-surface', {
      'rounded-t-panel border-t': index === 0,
      'rounded-b-panel': index === items.length - 1,
    });

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={itemType}
      renderItem={({ item, index }) =>
        grouped ? (
          <View className={groupedRow(index)}>{renderItem(item, index)}</View>
        ) : (
          <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
        )
      }
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => !query.hasNextPage && empty}
        </QueryView>
      }
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {query.hasNextPage && (
            <Button
              label={t('common.showMore')}
              variant="ghost"
              loading={query.isFetchingNextPage}
              onPress={loadMore}
            />
          )}
          {footer}
        </View>
      }
      // After a failure the button asks again, so that scrolling does not retry without end.
      onEndReached={query.error ? undefined : loadMore}
      onEndReachedThreshold={0.5}
      // Offline a refresh waits for the network, however long that takes.
      refreshing={refreshing && online}
      onRefresh={refresh}
      // New rows arrive at the top, where they should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 }}
    />
  );
}
