import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { t } from '@/i18n';
import { setPendingPath } from '@/stores/pendingPathStore';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

/** Leaves the link's route and schedules the join screen, which opens once a shopper is signed in. */
export function useInviteLink(code: string): void {
  const router = useRouter();
  useFocusEffect(
    useCallback(() => {
      const isSignedIn = useSessionStore.getState().status === 'signedIn';
      router.dismissTo(isSignedIn ? '/' : '/welcome');
      setPendingPath(`/lists/join?code=${encodeURIComponent(code)}`);
      if (!isSignedIn) showToast({ message: t('lists.join.signInFirst') });
    }, [code, router]),
  );
}
