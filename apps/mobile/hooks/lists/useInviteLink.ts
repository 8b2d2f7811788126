import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { setPendingPath, usePendingPathStore } from '@/stores/pendingPathStore';
import { useSessionStore } from '@/stores/sessionStore';

const JOIN_PATH = '/lists/join';

/** Leaves the link's route and schedules the join screen, which opens once a shopper is signed in. */
export function useInviteLink(code: string): void {
  const router = useRouter();
  useFocusEffect(
    useCallback(() => {
      router.dismissTo(useSessionStore.getState().status === 'signedIn' ? '/' : '/welcome');
      setPendingPath(`${JOIN_PATH}?code=${encodeURIComponent(code)}`);
    }, [code, router]),
  );
}

export function useHasPendingInvite(): boolean {
  return usePendingPathStore((state) => state.path?.startsWith(JOIN_PATH) ?? false);
}
