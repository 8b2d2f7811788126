import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps as NativeProps,
} from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing, TOUCH_TARGET } from '@/theme/layout';
import { getTextStyle } from '@/theme/typography';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the theme's type and colours. Its container draws the frame and the focus state. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, fontScale, isDark } = useTheme();
  // A line height moves the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = getTextStyle('body', fontScale);
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      // Android draws `selectionColor` opaque behind the text, and colours the cursor separately.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...props}
      allowFontScaling={false}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
