import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkCardProps {
  href: Href;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function LinkCard({ href, icon, tone, title, subtitle }: LinkCardProps) {
  const { isLargeText } = useTheme();
  return (
    <Touchable onPress={() => router.navigate(href)}>
      <Card style={styles.card}>
        {!isLargeText && <IconTile icon={icon} tone={tone} size={44} isRound />}
        <View style={styles.texts}>
          <Text weight="medium">{title}</Text>
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  texts: { flex: 1 },
});
