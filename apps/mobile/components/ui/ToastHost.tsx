import { useContext, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/contexts/ThemeContext';
import { selectTopSheetId, useSheetStore } from '@/stores/sheetStore';
import { dismissToast, useToastStore, type Toast } from '@/stores/toastStore';
import { CONTROL_HEIGHT, durations, GUTTER, radii, spacing, TOUCH_TARGET } from '@/theme/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { EnclosingSheetContext } from './useSheetPresentation';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows the current toast. The root has one host and each sheet has its own; only the topmost draws. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, clearance } = useToastStore();
  const { id: sheetId } = useContext(EnclosingSheetContext);
  const isTopmost = useSheetStore(selectTopSheetId) === sheetId;

  // The root host outlives every sheet, so it alone announces and times the toast.
  useEffect(() => {
    if (!toast || sheetId !== null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dismissToast(toast.id),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, sheetId]);

  if (!toast || !isTopmost) return null;
  if (sheetId !== null) {
    return (
      <View style={[styles.host, { top: insets.top + spacing.sm }]}>
        <ToastView key={toast.id} toast={toast} />
      </View>
    );
  }
  return (
    <KeyboardStickyView
      offset={{ opened: clearance.footerOffset }}
      style={[styles.host, { bottom: clearance.footerOffset + clearance.footerHeight + spacing.lg }]}
    >
      <ToastView key={toast.id} toast={toast} />
    </KeyboardStickyView>
  );
}

function ToastView({ toast: { id, message, action } }: { toast: Toast }) {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(durations.short)} role="status" style={styles.toast}>
      <Text variant="footnote" weight="medium" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        >
          <Text variant="footnote" weight="semibold" color="onInversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  host: { position: 'absolute', left: GUTTER, right: GUTTER },
  toast: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.inverse,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
