import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { CouponCard } from '@/components/coupons/CouponCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTheme } from '@/contexts/ThemeContext';
import type { CouponView } from '@/hooks/coupons/useCoupons';
import { t } from '@/i18n';
import { GUTTER, spacing } from '@/theme/layout';
import { selectFeaturedCoupons } from '@/utils/couponOrder';

const CARD_WIDTH = 304;
const CARD_GAP = spacing.md;

export function FeaturedCoupons({ coupons }: { coupons: CouponView[] }) {
  const router = useRouter();
  const { fontScale, isLargeText } = useTheme();
  const cardWidth = Math.min(CARD_WIDTH * fontScale, useWindowDimensions().width - 2 * GUTTER);
  const featuredCoupons = selectFeaturedCoupons(coupons);
  if (featuredCoupons.length === 0) return null;

  const isCarousel = !isLargeText && featuredCoupons.length > 1;
  const cards = featuredCoupons.map((coupon) => (
    <CouponCard key={coupon.id} coupon={coupon} isCompact style={isCarousel && { width: cardWidth }} />
  ));

  return (
    <>
      <SectionHeader
        title={t('home.coupons')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/offers?segment=coupons') }}
      />
      {isCarousel ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + CARD_GAP}
          decelerationRate="fast"
          style={styles.carousel}
          contentContainerStyle={styles.cards}
        >
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -GUTTER },
  cards: { gap: CARD_GAP, paddingHorizontal: GUTTER },
});
