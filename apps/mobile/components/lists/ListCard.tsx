import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { ListView } from '@/services/sync/listOverlay';
import { radii, spacing, TOUCH_TARGET } from '@/theme/layout';
import { describeOpenCount } from '@/utils/listItems';

import { ListSavingStrip } from './ListSavingStrip';
import { UnsentMark } from './UnsentMark';

const PREVIEW_ITEM_COUNT = 6;

export function ListCard({ list, onOpenMenu }: { list: ListView; onOpenMenu: () => void }) {
  const styles = useStyles();
  const { id, name, items, members } = list;
  const openItems = items.filter((item) => !item.ticked);
  const tickedCount = items.length - openItems.length;
  const counts = [
    describeOpenCount(items),
    tickedCount > 0 && t('lists.summary.ticked', { count: tickedCount }),
  ];
  const preview = openItems.slice(0, PREVIEW_ITEM_COUNT).map((item) => item.text);

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => router.navigate(`/lists/${id}`)} style={styles.content}>
        <View style={styles.heading}>
          <Text variant="subheading" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <View style={styles.line}>
            <Text variant="footnote" color="muted" style={styles.counts}>
              {counts.filter(Boolean).join(' · ')}
            </Text>
            {(list.isUnsent ?? items.some((item) => item.isUnsent)) && <UnsentMark />}
            {members.length > 1 && (
              <Tag
                tone="primary"
                icon="people"
                label={t('lists.summary.shared', { count: members.length })}
              />
            )}
          </View>
        </View>
        {tickedCount > 0 && (
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${(tickedCount / items.length) * 100}%` }]} />
          </View>
        )}
        {preview.length > 0 && (
          <Text variant="footnote" numberOfLines={2}>
            {preview.join(', ')}
          </Text>
        )}
        <ListSavingStrip items={openItems} />
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t('lists.options', { name })}
        onPress={onOpenMenu}
        style={styles.menu}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.md, padding: spacing.lg },
  heading: { gap: spacing.xs },
  name: { paddingRight: TOUCH_TARGET - spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  counts: { flexShrink: 1 },
  track: { height: 4, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.fill },
  progress: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
  menu: { position: 'absolute', top: 6, right: spacing.xs },
}));
