import { memo } from 'react';
import { View } from 'react-native';

import { CheckMark } from '@/components/ui/CheckMark';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import type { ItemDetails } from '@/hooks/lists/useItemDetails';
import type { ItemHandlers } from '@/hooks/lists/useItemHandlers';
import { t } from '@/i18n';
import { spacing } from '@/theme/layout';
import { formatItemLabel } from '@/utils/quantity';

import { MatchTags } from './MatchTags';
import { SwipeToDelete } from './SwipeToDelete';
import { UnsentMark } from './UnsentMark';

const ROW_PADDING = 10;
const TAG_LINE_HEIGHT = 28;
const ROW_INSET = 14;
const TEXT_INSET = 50;

/** Only primitives and stable references, so that `memo` skips every row that an edit leaves unchanged. */
interface ListItemRowProps extends ItemDetails, ItemHandlers {
  id: string;
  text: string;
  quantity: string | null;
  isTicked: boolean;
  isUnsent: boolean;
  onOpenOffer: (offerId: string) => void;
}

export const ListItemRow = memo(function ListItemRow({
  id,
  text,
  quantity,
  isTicked,
  isUnsent,
  note,
  tickedByName,
  offer,
  coupon,
  onToggle,
  onEdit,
  onDelete,
  onOpenOffer,
}: ListItemRowProps) {
  const styles = useStyles();
  // Large text would wrap between an amount and its unit.
  const quantitySeparator = useTheme().isLargeText ? '\n' : ' ';
  const hasTags = offer !== null || coupon !== null;
  const labelParts = [
    formatItemLabel({ text, quantity }),
    note,
    tickedByName && t('lists.item.tickedBy', { name: tickedByName }),
    isUnsent && t('lists.unsent'),
  ];

  return (
    <SwipeToDelete itemId={id} onDelete={() => onDelete(id)}>
      {(isDisplaced) => (
        <View style={styles.row}>
          <View style={styles.main}>
            <Touchable
              role="checkbox"
              aria-checked={isTicked}
              aria-label={labelParts.filter(Boolean).join(', ')}
              accessibilityActions={[{ name: 'delete', label: t('lists.item.delete') }]}
              onAccessibilityAction={() => onDelete(id)}
              onPress={(event) => {
                // A press by keyboard has no `nativeEvent` in a browser.
                if (!isDisplaced()) onToggle(id, event.nativeEvent?.pageY ?? 0);
              }}
              style={styles.checkbox}
            >
              <CheckMark isChecked={isTicked} />
              <View style={[styles.body, hasTags && styles.bodyAboveTags]}>
                <View style={styles.texts}>
                  <Text color={isTicked ? 'muted' : 'text'} style={isTicked && styles.tickedText}>
                    {text}
                    {quantity ? <Text color="muted">{quantitySeparator + quantity}</Text> : null}
                  </Text>
                  {note !== undefined && (
                    <Text variant="caption" color="muted" numberOfLines={2}>
                      {note}
                    </Text>
                  )}
                </View>
                {tickedByName !== undefined && (
                  <Text variant="caption" color="muted" numberOfLines={1} style={styles.tickedBy}>
                    {tickedByName}
                  </Text>
                )}
              </View>
              <View style={styles.status}>{isUnsent && <UnsentMark />}</View>
            </Touchable>
            {hasTags && (
              <View style={styles.tags}>
                <MatchTags offer={offer} coupon={coupon} onOpenOffer={onOpenOffer} />
              </View>
            )}
          </View>
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={t('lists.item.editLabel', { name: text })}
            onPress={() => onEdit(id)}
          />
        </View>
      )}
    </SwipeToDelete>
  );
});

const useStyles = createStyles(({ isLargeText }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  main: { flex: 1 },
  checkbox: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: ROW_INSET,
    paddingVertical: ROW_PADDING,
  },
  body: {
    flex: 1,
    marginLeft: spacing.md,
    ...(!isLargeText && { flexDirection: 'row', alignItems: 'center', gap: spacing.sm }),
  },
  // A control cannot contain another, so the tags are a sibling drawn over space that the checkbox keeps free.
  bodyAboveTags: { marginBottom: isLargeText ? 0 : TAG_LINE_HEIGHT - spacing.xxs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: isLargeText ? -spacing.xs : -(TAG_LINE_HEIGHT + ROW_PADDING - spacing.xs),
    paddingLeft: isLargeText ? ROW_INSET : TEXT_INSET,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  texts: { gap: spacing.xxs, ...(!isLargeText && { flex: 1 }) },
  tickedText: { textDecorationLine: 'line-through' },
  tickedBy: isLargeText ? {} : { maxWidth: '35%' },
  // The width is reserved, so that the mark never changes how the text wraps.
  status: { width: 20, alignItems: 'flex-end' },
}));
