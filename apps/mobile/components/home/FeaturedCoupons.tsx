import { useRouter } from 'expo-router';

import { CouponCard } from '@/components/coupons/CouponCard';
import { LinkCard } from '@/components/ui/LinkCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CouponView } from '@/hooks/coupons/useCoupons';
import { t } from '@/i18n';
import { selectFeaturedCoupons } from '@/utils/couponOrder';

import { Carousel } from './Carousel';

export function FeaturedCoupons({ coupons }: { coupons: CouponView[] }) {
  const router = useRouter();
  const featuredCoupons = selectFeaturedCoupons(coupons);
  if (featuredCoupons.length === 0) {
    return (
      <LinkCard
        href="/offers?segment=offers"
        icon="pricetag-outline"
        tone="danger"
        title={t('home.offers.title')}
        subtitle={t('home.offers.subtitle')}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('home.coupons')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/offers?segment=coupons') }}
      />
      <Carousel cardWidth={304}>
        {featuredCoupons.map((coupon) => (
          <CouponCard key={coupon.id} coupon={coupon} />
        ))}
      </Carousel>
    </>
  );
}
