import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useTheme().fontScale < MIN_REGULAR_WIDTH;
}
