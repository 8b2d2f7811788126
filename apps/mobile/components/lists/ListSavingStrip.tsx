import { View } from 'react-native';

import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useMatchIndex } from '@/hooks/matching/useMatchIndex';
import { useSavingsEstimate } from '@/hooks/matching/useSavingsEstimate';
import { t } from '@/i18n';
import type { ListItem } from '@/services/api/types';
import { radii, spacing } from '@/theme/layout';
import { findMatch, type MatchIndex } from '@/utils/matching';
import { formatMoney } from '@/utils/money';

const MAX_IMAGE_COUNT = 3;
const IMAGE_SIZE = 36;

function getImageUrls(index: MatchIndex, items: ListItem[]): string[] {
  const urls = items.flatMap((item) => {
    const { offer, coupon } = findMatch(index, item);
    return offer?.imageUrl ?? coupon?.imageUrl ?? [];
  });
  return [...new Set(urls)].slice(0, MAX_IMAGE_COUNT);
}

/** The estimated saving on `items`, beside pictures of the first products that contribute to it. */
export function ListSavingStrip({ items }: { items: ListItem[] }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const index = useMatchIndex();
  const { savingCents } = useSavingsEstimate(items);
  if (savingCents === 0) return null;

  return (
    <View style={styles.strip}>
      <Text variant="footnote" weight="semibold" color="savings" style={styles.label}>
        {t('lists.estimate.title', { amount: formatMoney(savingCents) })}
      </Text>
      {!isLargeText &&
        getImageUrls(index, items).map((url) => (
          <RemoteImage key={url} url={url} placeholderIcon="pricetag-outline" style={styles.image} />
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    minHeight: IMAGE_SIZE + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.md,
    backgroundColor: colors.savingsTint,
  },
  label: { flex: 1, paddingLeft: 6 },
  image: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    padding: spacing.xxs,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
}));
