import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOwner } from '@/hooks/lists/useIsOwner';
import { useListStream } from '@/hooks/lists/useListStream';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { t } from '@/i18n';
import { setRecentList } from '@/stores/listUsageStore';

import { AddItemBar } from './AddItemBar';
import type { ListScreenProps } from './ListGate';
import { ListItems } from './ListItems';
import { ListMenu } from './ListMenu';
import { ShareSheet } from './ShareSheet';

export function ListScreen({ list, resource }: ListScreenProps) {
  const isNarrow = useIsNarrow();
  const isOwner = useIsOwner(list);
  const [openSheet, setOpenSheet] = useState<'share' | 'menu' | null>(null);
  const [addedCount, setAddedCount] = useState(0);
  useListStream(list);
  useEffect(() => setRecentList(list.id), [list.id]);

  const peopleAction = isOwner
    ? { label: t('lists.share.action'), onPress: () => setOpenSheet('share') }
    : { label: t('lists.menu.members'), onPress: () => router.navigate(`/lists/${list.id}/members`) };
  const actions = (
    <>
      {isOwner && !isNarrow ? (
        <Chip {...peopleAction} icon="people-outline" isTinted />
      ) : (
        <IconButton {...peopleAction} icon="people-outline" variant="tinted" />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('lists.options', { name: list.name })}
        onPress={() => setOpenSheet('menu')}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      resource={resource}
      header={<ScreenHeader title={list.name} backFallback="/lists" actions={actions} />}
      footer={<AddItemBar list={list} onAdded={() => setAddedCount((count) => count + 1)} />}
    >
      <ListItems list={list} addedCount={addedCount} onRefresh={resource.refetch} />
      <ShareSheet list={list} isOpen={openSheet === 'share'} onClose={() => setOpenSheet(null)} />
      <ListMenu
        list={list}
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        onRemoved={() => router.dismissTo('/lists')}
      />
    </Screen>
  );
}
