import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { OfferSheet } from '@/components/offers/OfferSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell } from '@/components/ui/ListCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useScreenScroll } from '@/components/ui/useScreenScroll';
import { createStyles } from '@/contexts/ThemeContext';
import { useDeleteItems } from '@/hooks/lists/useDeleteItems';
import { useItemDetails } from '@/hooks/lists/useItemDetails';
import { useItemHandlers } from '@/hooks/lists/useItemHandlers';
import { useListActions } from '@/hooks/lists/useListActions';
import { useTickGuard } from '@/hooks/lists/useTickGuard';
import { t } from '@/i18n';
import type { ListItem } from '@/services/api/types';
import type { ListItemView, ListView } from '@/services/sync/listOverlay';
import { showToast } from '@/stores/toastStore';
import { BORDER_WIDTH, GUTTER, radii, spacing } from '@/theme/layout';
import { buildListRows, type ListRow } from '@/utils/listRows';
import type { ParsedItem } from '@/utils/quantity';

import { EditItemSheet } from './EditItemSheet';
import { EstimateBanner } from './EstimateBanner';
import { ListItemRow } from './ListItemRow';

type Row = ListRow<ListItemView>;

interface ListItemsProps {
  list: ListView;
  /** Rises with each addition by the shopper, which is then scrolled into view. */
  addedCount: number;
  onRefresh: () => Promise<unknown>;
}

export function ListItems({ list, addedCount, onRefresh }: ListItemsProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [editedItem, setEditedItem] = useState<ListItem | null>(null);
  const [openOfferId, setOpenOfferId] = useState<string>();
  const { pinnedGroups, acceptTap } = useTickGuard();
  const handlers = useItemHandlers(list, acceptTap, setEditedItem);
  const getItemDetails = useItemDetails(list.members);
  const { changeItems } = useListActions();
  const deleteItems = useDeleteItems();
  const refreshControl = useRefreshControl(onRefresh);
  const { onScroll } = useScreenScroll();

  const isInTickedGroup = (item: ListItem) => pinnedGroups.get(item.id) ?? item.ticked;
  const openItems = list.items.filter((item) => !isInTickedGroup(item));
  const rows = buildListRows(openItems, list.items.filter(isInTickedGroup));

  // The header precedes the open items, so their count is the last one's index.
  const scrollToLastOpenItem = useEffectEvent(() =>
    listRef.current?.scrollToIndex({ index: openItems.length, viewPosition: 0.5, animated: true }),
  );
  useEffect(() => {
    if (addedCount > 0) void scrollToLastOpenItem();
  }, [addedCount]);

  function clearTickedItems() {
    const tickedItems = list.items.filter((item) => item.ticked);
    if (tickedItems.length === 0) return;
    deleteItems(list.id, tickedItems, t('lists.detail.cleared', { count: tickedItems.length }));
  }

  function saveItem(itemId: string, changes: Partial<ParsedItem>) {
    const item = list.items.find(({ id }) => id === itemId);
    if (item) changeItems(list.id, [item], changes);
    else showToast({ message: t('lists.item.deletedMeanwhile') });
  }

  function renderRow({ item: row }: { item: Row }) {
    switch (row.type) {
      case 'allTicked':
        return (
          <EmptyState
            illustration="shopping-bags"
            title={t('lists.detail.doneTitle')}
            message={t('lists.detail.doneMessage')}
            action={{
              label: t('lists.detail.doneAction'),
              icon: 'qr-code-outline',
              onPress: () => router.dismissTo('/card'),
            }}
          />
        );
      case 'openHeader':
        return (
          <View style={styles.openHeader}>
            <SectionHeader isSubtle title={t('lists.detail.open', { count: row.count })} />
          </View>
        );
      case 'tickedHeader':
        return (
          <View style={styles.tickedHeader}>
            <SectionHeader
              isSubtle
              title={t('lists.detail.ticked', { count: row.count })}
              action={{ label: t('lists.detail.clearTicked'), onPress: clearTickedItems }}
            />
          </View>
        );
      case 'item':
        // The frame depends on the row's neighbours, so it stays outside the memoised row.
        return (
          <View style={[styles.frame, row.isFirst && styles.firstFrame, row.isLast && styles.lastFrame]}>
            <ListItemRow
              id={row.item.id}
              text={row.item.text}
              quantity={row.item.quantity}
              isTicked={row.item.ticked}
              isUnsent={row.item.isUnsent ?? false}
              {...getItemDetails(row.item, row.isInOpenGroup)}
              {...handlers}
              onOpenOffer={setOpenOfferId}
            />
          </View>
        );
    }
  }

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={<EstimateBanner items={openItems} />}
        ListEmptyComponent={
          <EmptyState
            illustration="memo"
            title={t('lists.detail.emptyTitle')}
            message={t('lists.detail.emptyMessage')}
          />
        }
        // Otherwise the viewport would follow the top row into the ticked group.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={onScroll}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      <EditItemSheet
        item={editedItem}
        onSave={saveItem}
        onDelete={handlers.onDelete}
        onClose={() => setEditedItem(null)}
      />
      <OfferSheet offerId={openOfferId} canAddToList={false} onClose={() => setOpenOfferId(undefined)} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The bottom padding lets the last row scroll clear of a toast.
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 88 },
  openHeader: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  tickedHeader: { paddingVertical: spacing.md },
  frame: {
    overflow: 'hidden',
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    backgroundColor: colors.card,
  },
  firstFrame: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastFrame: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
