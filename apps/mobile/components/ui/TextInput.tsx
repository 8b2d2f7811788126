import { useContext, useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps as NativeProps,
} from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { durations, spacing, TOUCH_TARGET } from '@/theme/layout';
import { getTextStyle } from '@/theme/typography';

import { EnclosingSheetContext } from './useSheetPresentation';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the theme's type and colours. Its container draws the frame and the focus state. */
export function TextInput({ ref, autoFocus = false, style, ...props }: TextInputProps) {
  const { colors, fontScale, isDark } = useTheme();
  // A line height moves the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = getTextStyle('body', fontScale);
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as NativeTextInput, []);

  // Android opens no keyboard for an input that takes the focus before its modal's window has it.
  const isInSheet = useContext(EnclosingSheetContext).id !== null;
  const isFocusDelayed = autoFocus && isInSheet && Platform.OS === 'android';
  useEffect(() => {
    if (!isFocusDelayed) return;
    const timer = setTimeout(() => inputRef.current?.focus(), durations.medium);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      // Android draws `selectionColor` opaque behind the text, and colours the cursor separately.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...props}
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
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
