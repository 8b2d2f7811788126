import { router } from 'expo-router';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkCard } from '@/components/ui/LinkCard';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useListActions } from '@/hooks/lists/useListActions';
import { useLists } from '@/hooks/lists/useLists';
import { t } from '@/i18n';
import type { ListView } from '@/services/sync/listOverlay';

import { ListCard } from './ListCard';
import { ListMenu } from './ListMenu';
import { ListCardSkeleton } from './ListSkeletons';
import { NewListSheet } from './NewListSheet';

export function ListsScreen() {
  const resource = useLists();
  const { createList } = useListActions();
  const [isCreating, setIsCreating] = useState(false);
  // The menu keeps its list while it closes, so that a deleted list's sheet can animate out.
  const [menu, setMenu] = useState<{ list: ListView; isOpen: boolean }>();

  const newListChip = resource.data && (
    <Chip label={t('lists.newList')} icon="add" isTinted onPress={() => setIsCreating(true)} />
  );

  return (
    <Screen
      resource={resource}
      onRefresh={resource.refetch}
      header={<ScreenHeader title={t('lists.title')} actions={newListChip} />}
    >
      <ResourceView
        resource={resource}
        skeleton={
          <>
            <ListCardSkeleton />
            <ListCardSkeleton />
          </>
        }
      >
        {(lists) => (
          <>
            {lists.length === 0 && (
              <EmptyState
                illustration="memo"
                title={t('lists.empty.title')}
                message={t('lists.empty.message')}
                action={{
                  label: t('lists.empty.action'),
                  variant: 'filled',
                  onPress: () => setIsCreating(true),
                }}
              />
            )}
            {lists.map((list) => (
              <ListCard key={list.id} list={list} onOpenMenu={() => setMenu({ list, isOpen: true })} />
            ))}
            <LinkCard
              href="/lists/join"
              icon="key-outline"
              tone="primary"
              title={t('lists.joinList')}
              subtitle={t('lists.joinHint')}
            />
          </>
        )}
      </ResourceView>
      <NewListSheet
        isOpen={isCreating}
        onSubmit={(name) => router.push(`/lists/${createList(name)}`)}
        onClose={() => setIsCreating(false)}
      />
      {menu && <ListMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </Screen>
  );
}
