import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Resource } from '@/hooks/resource';
import { GUTTER, spacing } from '@/theme/layout';

import { ListCell } from './ListCell';
import { ResourceView } from './ResourceView';
import { useRefreshControl } from './useRefreshControl';
import { useScreenScroll } from './useScreenScroll';

interface ResourceListProps<Item> extends Omit<FlashListProps<Item>, 'keyExtractor' | 'refreshControl'> {
  /** Decides between the list and its states; `data` holds the rows, which may be a filtered subset. */
  resource: Resource<unknown[]>;
  skeleton: ReactNode;
  empty: ReactNode;
}

/** A virtualised list with pull to refresh and every state, for a `Screen` that does not scroll. */
export function ResourceList<Item extends { id: string }>({
  resource,
  skeleton,
  empty,
  ...listProps
}: ResourceListProps<Item>) {
  const refreshControl = useRefreshControl(resource.refetch);
  const { bottomInset, onScroll } = useScreenScroll();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  if (!resource.data?.length) {
    return (
      <ScrollView refreshControl={refreshControl} tabIndex={0} contentContainerStyle={styles.state}>
        <ResourceView resource={resource} skeleton={skeleton}>
          {() => empty}
        </ResourceView>
      </ScrollView>
    );
  }
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={[styles.list, { paddingBottom: bottomInset + spacing.md }]}
      {...listProps}
      ref={listRef}
      keyExtractor={(item) => item.id}
      refreshControl={refreshControl}
      onScroll={onScroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // After a sort or filter the list must not follow the previously visible row.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  list: { paddingHorizontal: GUTTER },
});
