import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/layout';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A small muted label, as above a group of rows. */
  isSubtle?: boolean;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, isSubtle = false, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={isSubtle ? 'footnote' : 'subheading'}
        weight={isSubtle ? 'medium' : 'semibold'}
        color={isSubtle ? 'muted' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
  // The touch target extends into the surrounding gaps, so headers are equally high with or without it.
  action: { marginVertical: -spacing.md },
});
