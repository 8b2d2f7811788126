import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTheme } from '@/contexts/ThemeContext';
import { usePreferredStore } from '@/hooks/account/useStores';
import { t } from '@/i18n';
import { GUTTER, spacing } from '@/theme/layout';
import { formatShortStoreName } from '@/utils/storeName';

const SEGMENTS = ['offers', 'coupons'] as const;
type Segment = (typeof SEGMENTS)[number];

interface OffersHeaderProps {
  segment: Segment;
  onChangeSegment: (segment: Segment) => void;
  onChooseStore: () => void;
}

export function OffersHeader({ segment, onChangeSegment, onChooseStore }: OffersHeaderProps) {
  const { isLargeText } = useTheme();
  const store = usePreferredStore();
  const storeName = store ? formatShortStoreName(store) : t('offers.stores.all');
  const storeChip = (
    <Chip
      label={storeName}
      aria-label={t('offers.stores.change', { name: storeName })}
      icon="location-outline"
      trailingIcon="chevron-down"
      onPress={onChooseStore}
    />
  );

  return (
    <>
      {/* With large text the title is omitted; the segments name the screen. */}
      {isLargeText ? (
        <View style={styles.store}>{storeChip}</View>
      ) : (
        <ScreenHeader title={t('offers.title')} actions={storeChip} />
      )}
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`offers.segments.${value}`) }))}
          value={segment}
          onChange={onChangeSegment}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  store: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  segments: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
});
