import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import { BORDER_WIDTH, radii, spacing } from '@/theme/layout';
import { CODE_LENGTH } from '@/utils/accountSchemas';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One real input covers the cells, so that autofill, pasting and screen readers see a single field. */
export function CodeInput({ value, isInvalid, onChangeText }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === activeIndex && styles.active, isInvalid && styles.invalid]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      {/* No `maxLength`: it would truncate pasted text before the code is extracted from it. */}
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2 * BORDER_WIDTH, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
