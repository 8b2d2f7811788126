import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { t } from '@/i18n';
import { durations } from '@/theme/layout';

/** On a good connection an edit is sent before the delay ends, so the mark does not flicker. */
const DELAYED_FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 600,
  animationDuration: durations.short,
  animationFillMode: 'backwards',
} as const;

export function UnsentMark() {
  return (
    <Animated.View role="img" aria-label={t('lists.unsent')} style={DELAYED_FADE_IN}>
      <Icon name="cloud-upload-outline" size={16} color="muted" />
    </Animated.View>
  );
}
