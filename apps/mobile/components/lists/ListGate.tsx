import { router } from 'expo-router';
import type { ComponentType } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLists } from '@/hooks/lists/useLists';
import type { Resource } from '@/hooks/resource';
import { useIsRouteFocused } from '@/hooks/useIsRouteFocused';
import { t } from '@/i18n';
import type { ListView } from '@/services/sync/listOverlay';

import { ListItemsSkeleton } from './ListSkeletons';

export interface ListScreenProps {
  list: ListView;
  resource: Resource<ListView[]>;
}

interface ListGateProps {
  listId: string;
  component: ComponentType<ListScreenProps>;
}

/** Renders `component` for the list `listId`, or the reason why there is no such list to show. */
export function ListGate({ listId, component: Component }: ListGateProps) {
  const resource = useLists();
  const isFocused = useIsRouteFocused();
  const list = resource.data?.find(({ id }) => id === listId);
  if (list) return <Component key={listId} list={list} resource={resource} />;

  return (
    <Screen header={<ScreenHeader title={t('lists.detail.fallbackTitle')} backFallback="/lists" />}>
      <ResourceView resource={resource} skeleton={<ListItemsSkeleton />}>
        {/* A shopper who has just deleted or left the list needs no explanation while the screen closes. */}
        {() =>
          isFocused && (
            <EmptyState
              illustration="compass"
              title={t('lists.detail.missingTitle')}
              message={t('lists.detail.missingMessage')}
              action={{ label: t('lists.detail.missingAction'), onPress: () => router.dismissTo('/lists') }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
