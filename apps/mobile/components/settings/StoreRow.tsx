import { useState } from 'react';

import { PreferredStoreSheet } from '@/components/stores/PreferredStoreSheet';
import { Row } from '@/components/ui/Row';
import { usePreferredStore } from '@/hooks/account/useStores';
import { t } from '@/i18n';
import { formatShortStoreName } from '@/utils/storeName';

export function StoreRow() {
  const store = usePreferredStore();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="storefront-outline"
        title={t('settings.store')}
        value={store ? formatShortStoreName(store) : t('offers.stores.all')}
        onPress={() => setIsOpen(true)}
      />
      <PreferredStoreSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
