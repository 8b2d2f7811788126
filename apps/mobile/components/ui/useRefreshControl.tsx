import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** Returns a `refreshControl` element that spins for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
