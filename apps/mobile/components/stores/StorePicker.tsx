import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceView } from '@/components/ui/ResourceView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/account/useStores';
import { t } from '@/i18n';
import type { Store } from '@/services/api/types';
import { spacing } from '@/theme/layout';
import { normalizeText } from '@/utils/text';
import { createQueryPredicate } from '@/utils/textSearch';

/** The rows are not virtualised, because the picker sits inside its parent's scroll view. */
const MAX_ROW_COUNT = 30;

interface StorePickerProps {
  /** Null stands for all stores. */
  selectedStoreId: string | null;
  onSelect: (storeId: string | null) => void;
}

/** A search field over the list of stores, for a `Screen` or a `Sheet`. */
export function StorePicker(props: StorePickerProps) {
  const stores = useStores();
  const [query, setQuery] = useState('');
  return (
    <View style={styles.picker}>
      <SearchField label={t('offers.stores.search')} value={query} onChangeText={setQuery} />
      <ResourceView resource={stores} skeleton={<SkeletonRows />}>
        {(items) => <StoreChoices {...props} stores={items} query={query} />}
      </ResourceView>
    </View>
  );
}

function StoreChoices({
  stores,
  query,
  selectedStoreId,
  onSelect,
}: StorePickerProps & { stores: Store[]; query: string }) {
  const matchesQuery = createQueryPredicate(query);
  const matches = stores.filter(({ name, city, postcode }) =>
    matchesQuery(normalizeText(`${name} ${city} ${postcode}`)),
  );

  if (matches.length === 0) {
    const reason = stores.length === 0 ? 'empty' : 'noResults';
    return (
      <EmptyState
        illustration="store"
        title={t(`offers.stores.${reason}.title`)}
        message={t(`offers.stores.${reason}.message`)}
      />
    );
  }
  return (
    <>
      <RowGroup role="radiogroup" aria-label={t('offers.stores.title')}>
        {matches.slice(0, MAX_ROW_COUNT).map((store) => (
          <ChoiceRow
            key={store.id}
            role="radio"
            title={store.name}
            subtitle={`${store.postcode} ${store.city}`}
            isChecked={store.id === selectedStoreId}
            onPress={() => onSelect(store.id)}
          />
        ))}
        {query === '' && (
          <ChoiceRow
            role="radio"
            title={t('offers.stores.all')}
            subtitle={t('offers.stores.allHint')}
            isChecked={selectedStoreId === null}
            onPress={() => onSelect(null)}
          />
        )}
      </RowGroup>
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="footnote" color="muted" align="center">
          {t('offers.stores.more', { count: matches.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
});
