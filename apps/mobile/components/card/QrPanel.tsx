import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonLines } from '@/components/ui/SkeletonLines';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useProfile } from '@/hooks/account/useProfile';
import { t } from '@/i18n';
import { useConnectionStore } from '@/stores/connectionStore';
import { GUTTER, radii, spacing } from '@/theme/layout';

const MAX_SIZE = 320;
/** Four modules of margin. A card's code is at least 25 modules wide. */
const QUIET_ZONE_RATIO = 4 / 25;
/** The share of the size that the code has without its margin. */
const SKELETON_RATIO = 1 / (1 + 2 * QUIET_ZONE_RATIO);

/** On a short phone the whole code must fit above the tab bar without scrolling. */
function useQrSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.floor(Math.min(width - 4 * GUTTER, height * 0.42, MAX_SIZE));
}

export function QrPanel({ qrPayload }: { qrPayload: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useQrSize();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const firstName = useProfile().data?.firstName;

  return (
    <View style={styles.panel}>
      <View accessible role="img" aria-label={t('card.qrLabel')}>
        <QRCode
          value={qrPayload}
          size={size}
          quietZone={size * QUIET_ZONE_RATIO}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <Text variant="subheading" color="qrForeground" align="center" numberOfLines={1}>
        {firstName ?? t('card.defaultName')}
      </Text>
      <Text variant="footnote" color="qrMutedText" align="center">
        {t(isOffline ? 'card.offlineScanHint' : 'card.scanHint')}
      </Text>
    </View>
  );
}

export function QrPanelSkeleton() {
  const styles = useStyles();
  const size = useQrSize() * SKELETON_RATIO;
  return (
    <View style={styles.skeleton}>
      <Skeleton width={size} height={size} />
      <SkeletonLines widths={[64, 160]} isCentered />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  skeleton: { alignItems: 'center', gap: spacing.xxl, paddingTop: spacing.xxl, paddingBottom: spacing.xs },
  panel: {
    alignItems: 'center',
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.qrBackground,
  },
}));
