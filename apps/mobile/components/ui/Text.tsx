import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { getTextStyle, type FontWeight, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', weight, color = 'text', align, style, ...props }: TextProps) {
  const { colors, fontScale } = useTheme();
  return (
    <NativeText
      {...props}
      // `fontScale` already includes the system's scale.
      allowFontScaling={false}
      style={[getTextStyle(variant, fontScale, weight), { color: colors[color], textAlign: align }, style]}
    />
  );
}
