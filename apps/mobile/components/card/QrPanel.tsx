import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useProfile } from '@/hooks/account/useProfile';
import { t } from '@/i18n';
import { GUTTER, radii, spacing } from '@/theme/layout';

const MAX_SIZE = 320;
/** Four modules of margin. A card's code is at least 25 modules wide. */
const QUIET_ZONE_RATIO = 4 / 25;

/** On a short phone the whole code must fit above the tab bar without scrolling. */
export function useQrSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.floor(Math.min(width - 4 * GUTTER, height * 0.42, MAX_SIZE));
}

export function QrPanel({ qrPayload }: { qrPayload: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useQrSize();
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
      <Text variant="subheading" color="qrForeground" align="center">
        {firstName ?? t('card.defaultName')}
      </Text>
      <Text variant="footnote" color="qrMutedText" align="center">
        {t('card.scanHint')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.qrBackground,
  },
}));
