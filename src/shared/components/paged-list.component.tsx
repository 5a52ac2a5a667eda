import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { SPACING } from '../theme/theme';
import { useTheme } from '../theme/theme.context';
import { Button } from './button.component';
import { GroupedRow, ROW_TRANSITION } from './card.component';
import { useRefreshControl } from './screen.component';
import { Skeleton } from './skeleton.component';
import { Column } from './stack.component';
import { ErrorState } from './state-view.component';

export type PagedQuery<Item> = UseInfiniteQueryResult<
  InfiniteData<{ items: Item[] }>
>;

interface ListProps<Item> {
  getKey(item: Item): string;
  /** Usually a `ListRow`. The list draws the card around the rows. */
  renderRow(item: Item): ReactNode;
  header?: ReactNode;
  empty: ReactElement;
}

interface ItemListProps<Item> extends ListProps<Item> {
  items: Item[];
  footer?: ReactElement | null;
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
}

/** A virtualized card of rows that fills the screen. */
export function ItemList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
}: ItemListProps<Item>): ReactElement {
  return (
    <Animated.FlatList
      itemLayoutAnimation={ROW_TRANSITION}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      ListHeaderComponent={
        header ? <Column style={styles.header}>{header}</Column> : undefined
      }
      ListFooterComponent={footer ?? undefined}
      ListEmptyComponent={empty}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

interface PagedListProps<Item> extends ListProps<Item> {
  query: PagedQuery<Item>;
  /** Defaults to refetching `query`. */
  onRefresh?(): Promise<unknown>;
}

/** An `ItemList` of an infinite query, with its loading, error and paging states. */
export function PagedList<Item>({
  query,
  empty,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, error, fetchNextPage, hasNextPage, refetch } = query;
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Skeleton />
  );
  const pagingFooter = query.isFetchNextPageError ? (
    <Button variant="link" label={t('actions.retry')} onPress={fetchNextPage} />
  ) : (
    <ActivityIndicator color={colors.primary} style={styles.spinner} />
  );
  return (
    <ItemList
      {...listProps}
      items={items}
      empty={data ? empty : placeholder}
      footer={hasNextPage ? pagingFooter : null}
      onRefresh={onRefresh}
      onEndReached={() =>
        hasNextPage && !query.isFetchingNextPage && fetchNextPage()
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.gutter },
  header: { marginBottom: SPACING.gap },
  spinner: { padding: SPACING.gutter },
});
