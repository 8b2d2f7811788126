import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';

import avocado from '@/assets/illustrations/avocado.webp';
import bell from '@/assets/illustrations/bell.webp';
import broccoli from '@/assets/illustrations/broccoli.webp';
import cheese from '@/assets/illustrations/cheese.webp';
import cloud from '@/assets/illustrations/cloud.webp';
import compass from '@/assets/illustrations/compass.webp';
import cooking from '@/assets/illustrations/cooking.webp';
import croissant from '@/assets/illustrations/croissant.webp';
import envelope from '@/assets/illustrations/envelope.webp';
import family from '@/assets/illustrations/family.webp';
import gift from '@/assets/illustrations/gift.webp';
import heart from '@/assets/illustrations/heart.webp';
import key from '@/assets/illustrations/key.webp';
import magnifier from '@/assets/illustrations/magnifier.webp';
import memo from '@/assets/illustrations/memo.webp';
import receipt from '@/assets/illustrations/receipt.webp';
import shoppingBags from '@/assets/illustrations/shopping-bags.webp';
import shoppingCart from '@/assets/illustrations/shopping-cart.webp';
import star from '@/assets/illustrations/star.webp';
import store from '@/assets/illustrations/store.webp';
import strawberry from '@/assets/illustrations/strawberry.webp';
import ticket from '@/assets/illustrations/ticket.webp';
import warning from '@/assets/illustrations/warning.webp';

const sources = {
  avocado,
  bell,
  broccoli,
  cheese,
  cloud,
  compass,
  cooking,
  croissant,
  envelope,
  family,
  gift,
  heart,
  key,
  magnifier,
  memo,
  receipt,
  'shopping-bags': shoppingBags,
  'shopping-cart': shoppingCart,
  star,
  store,
  strawberry,
  ticket,
  warning,
};

export type IllustrationName = keyof typeof sources;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  style?: StyleProp<ImageStyle>;
}

export function Illustration({ name, size, style }: IllustrationProps) {
  return (
    <Image
      source={sources[name]}
      contentFit="contain"
      accessibilityLabel=""
      aria-hidden
      style={[{ width: size, height: size }, style]}
    />
  );
}
