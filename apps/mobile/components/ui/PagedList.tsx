import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { PagedResource } from '@/hooks/resource';
import { t } from '@/i18n';
import { GUTTER, spacing } from '@/theme/layout';

import { Button } from './Button';
import { ListCell } from './ListCell';
import { useRefreshControl } from './useRefreshControl';
import { useScreenScroll } from './useScreenScroll';

interface PagedListProps<Item> {
  resource: PagedResource<{ items: Item[] }>;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  /** Default: the resource's own refetch. */
  onRefresh?: () => Promise<unknown>;
}

/** Loads the next page as the shopper scrolls. Put it in a `Screen` with `isScrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  resource,
  renderItem,
  header,
  onRefresh = resource.refetch,
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const { bottomInset, onScroll } = useScreenScroll();
  const { isNextPageError, isFetchingNextPage, fetchNextPage } = resource;

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={resource.data?.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={isNextPageError ? undefined : fetchNextPage}
      // New entries arrive at the top, and should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onScroll={onScroll}
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.footer}>
          {isFetchingNextPage ? (
            <ActivityIndicator color={colors.muted} aria-label={t('common.loading')} />
          ) : (
            isNextPageError && (
              <Button label={t('common.loadMore')} variant="tinted" onPress={fetchNextPage} />
            )
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  footer: { paddingVertical: spacing.md },
});
