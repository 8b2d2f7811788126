import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

const MIN_WINDOW_HEIGHT = 700;

/** False on a short phone or with large text, where decoration would push the main content out of view. */
export function useHasSpareHeight(): boolean {
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  return height >= MIN_WINDOW_HEIGHT && !isLargeText;
}
