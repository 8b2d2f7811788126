import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';

/** Shown if the write queue cannot be read. Starting with an empty one would overwrite the unsent edits. */
export function StartupFailure() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        illustration="warning"
        title={t('errors.startFailed.title')}
        message={t('errors.startFailed.message')}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
