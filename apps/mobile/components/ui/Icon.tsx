import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';

/** Icons grow a little with the text, and still fit their fixed-size controls. */
const MAX_ICON_SCALE = 1.25;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors, fontScale } = useTheme();
  return (
    <Ionicons
      name={name}
      size={Math.round(size * Math.min(fontScale, MAX_ICON_SCALE))}
      color={colors[color]}
      aria-hidden
    />
  );
}
