import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { BORDER_WIDTH, CONTROL_HEIGHT, radii, spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="footnote" weight="medium" color="muted" aria-hidden>
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && !isLargeText && <Icon name={icon} size={18} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {note !== undefined && (
        <Text variant="footnote" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  trailing: { marginRight: -10 },
}));
