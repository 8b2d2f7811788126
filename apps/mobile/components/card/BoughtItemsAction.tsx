import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import type { BoughtItems } from '@/hooks/card/useBoughtItems';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import type { ListItem } from '@/services/api/types';
import { radii, spacing } from '@/theme/layout';
import { playSuccessHaptic } from '@/utils/haptics';

const MAX_NAMED_ITEMS = 4;

function describeRemainingItems(remainingItems: ListItem[]): string {
  if (remainingItems.length === 0) return t('card.scan.nothingLeft');
  const items = remainingItems
    .slice(0, MAX_NAMED_ITEMS)
    .map((item) => item.text)
    .join(', ');
  const count = remainingItems.length - MAX_NAMED_ITEMS;
  return count > 0 ? t('card.scan.stillToBuyMore', { items, count }) : t('card.scan.stillToBuy', { items });
}

export function BoughtItemsAction({ boughtItems }: { boughtItems: BoughtItems }) {
  const styles = useStyles();
  const { count, listName: list, remainingItems, isTicked, tickItems, untickItems } = boughtItems;
  const tickedMessage = t('card.scan.ticked', { count, list });
  useAnnouncement(isTicked ? tickedMessage : undefined);

  if (isTicked) {
    return (
      <View style={styles.confirmation}>
        <View style={styles.messages}>
          <Text weight="semibold" color="savings" numberOfLines={2}>
            {tickedMessage}
          </Text>
          <Text variant="footnote" color="savings" numberOfLines={3}>
            {describeRemainingItems(remainingItems)}
          </Text>
        </View>
        <Button label={t('common.undo')} variant="onSavings" isCompact onPress={untickItems} />
      </View>
    );
  }
  return (
    <>
      <Text variant="footnote" color="muted" align="center" numberOfLines={2} style={styles.remaining}>
        {describeRemainingItems(remainingItems)}
      </Text>
      <Button
        label={t('card.scan.tickItems', { count, list })}
        onPress={() => {
          tickItems();
          playSuccessHaptic();
        }}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  confirmation: {
    marginBottom: spacing.sm,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.savingsTint,
  },
  messages: { flex: isLargeText ? undefined : 1 },
  remaining: { marginBottom: spacing.xs },
}));
