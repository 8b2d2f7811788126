import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { GUTTER, spacing } from '@/theme/layout';

export function StepHeader() {
  return (
    <View style={styles.header}>
      <BackButton fallback="/welcome" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
