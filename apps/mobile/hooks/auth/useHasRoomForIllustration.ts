import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

const MIN_WINDOW_HEIGHT = 700;

/** On a small phone or with large text, an illustration would push the form out of view. */
export function useHasRoomForIllustration(): boolean {
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  return height >= MIN_WINDOW_HEIGHT && !isLargeText;
}
