import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { BORDER_WIDTH } from '@/theme/layout';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: BORDER_WIDTH, backgroundColor: colors.border }} />;
}
