import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { showErrorToast } from '@/hooks/showErrorToast';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import type { Card, Profile } from '@/services/api/types';
import { updateCachedData } from '@/services/cache/queryClient';
import { queryKeys } from '@/services/cache/queryKeys';
import { showToast } from '@/stores/toastStore';

export function useSetPassword() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: api.setPassword,
    onSuccess() {
      updateCachedData<Profile>(
        queryClient,
        queryKeys.profile,
        (profile) => profile && { ...profile, hasPassword: true },
      );
    },
  });
}

export function useReplaceCardCode() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: api.rotateCard,
    onSuccess: (card) => updateCachedData<Card>(queryClient, queryKeys.card, () => card),
    // If only the response was lost, the cached code has already stopped working.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.card, refetchType: 'all' }),
  });
}

export function useExportData() {
  const { adapters, api } = useServices();
  const today = useToday();
  return useMutation({
    async mutationFn() {
      const contents = JSON.stringify(await api.fetchDataExport(), null, 2);
      await adapters.sharing.shareJsonFile(`damson-data-${today}.json`, contents);
    },
    onError: showErrorToast,
  });
}

export function useSignOut() {
  const { session } = useServices();
  return useMutation({
    mutationFn: () => session.signOut(),
    onError: showErrorToast,
  });
}

export function useDeleteAccount() {
  const { api, session } = useServices();
  return useMutation({
    async mutationFn() {
      await api.deleteAccount();
      await session.eraseLocalData();
    },
    onSuccess: () => showToast({ message: t('settings.deletion.deleted') }),
  });
}
