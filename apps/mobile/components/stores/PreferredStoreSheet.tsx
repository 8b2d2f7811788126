import { Sheet } from '@/components/ui/Sheet';
import { useProfile, useUpdateProfile } from '@/hooks/account/useProfile';
import { t } from '@/i18n';

import { StorePicker } from './StorePicker';

/** Saves the chosen store to the profile and closes. */
export function PreferredStoreSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const profile = useProfile().data;
  const updateProfile = useUpdateProfile();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('offers.stores.title')}>
      <StorePicker
        selectedStoreId={profile?.preferredStoreId ?? null}
        onSelect={(preferredStoreId) => {
          updateProfile({ preferredStoreId });
          onClose();
        }}
      />
    </Sheet>
  );
}
