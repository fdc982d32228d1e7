import { FlashList } from '@shopify/flash-list';
import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from './hooks/useRefreshControl';
import { Spinner } from './Spinner';

export interface PagedListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must not keep state of their own. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** `grouped` draws one card with dividers, `cards` adds a gap, and `plain` adds nothing. */
  layout?: 'grouped' | 'cards' | 'plain';
  /** Lets rows of different structure be recycled separately. */
  getItemType?: (item: Item) => string;
  /** Scrolls with the rows, inside the gutter. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown under `header` when `items` is empty: a Skeleton, EmptyState or ErrorState. */
  empty?: ReactNode;
  /** Pull to refresh. Return the promise of the refetch. */
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
  /** Leaves space for the QuickActionButton under the last row. */
  hasQuickAction?: boolean;
}

/** Has its own gutter: put it in a Screen or Sheet with `body="list"`. */
export function PagedList<Item>({
  items,
  getKey,
  renderItem,
  layout = 'grouped',
  getItemType,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  isLoadingMore = false,
  hasQuickAction = false,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);

  function getRowClass(index: number) {
    if (layout !== 'grouped') {
      return clsx(layout === 'cards' && index > 0 && 'pt-3');
    }
    return clsx(
      'overflow-hidden border-x border-b border-border bg-card',
      index === 0 && 'rounded-t-card border-t',
      index === items.length - 1 && 'rounded-b-card',
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => (
        <View className="px-5">
          <View className={getRowClass(index)}>{renderItem(item, index)}</View>
        </View>
      )}
      ListHeaderComponent={
        <View className={clsx('gap-3 px-5 pt-1', header ? 'pb-3' : null)}>
          {header}
        </View>
      }
      ListEmptyComponent={<View className="grow px-5">{empty}</View>}
      ListFooterComponent={
        <View
          className={clsx('gap-3 px-5 pt-3', hasQuickAction ? 'pb-20' : 'pb-3')}
        >
          {isLoadingMore && <Spinner />}
          {footer}
        </View>
      }
      contentContainerStyle={
        items.length === 0 ? styles.emptyContent : undefined
      }
      // Anchoring would hide a record that is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={isLoadingMore ? undefined : onEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
