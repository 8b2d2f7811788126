import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useProfile, useUpdateProfile } from '@/hooks/account/useProfile';
import { showErrorToast } from '@/hooks/showErrorToast';
import {
  setNotificationPermission,
  useNotificationPermissionStore,
} from '@/stores/notificationPermissionStore';

interface NotificationConsent {
  isEnabled: boolean;
  /** The system permission is denied, and only the system settings can change that. */
  isBlocked: boolean;
  setEnabled: (isEnabled: boolean) => void;
  openSystemSettings: () => void;
}

export function useNotificationConsent(): NotificationConsent {
  const { notifications } = useServices().adapters;
  const hasConsent = useProfile().data?.notifyConsent ?? false;
  const permission = useNotificationPermissionStore((state) => state.permission);
  const updateProfile = useUpdateProfile();

  const permissionRequest = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess(answer) {
      // A denial hides the switch, so consent given along with it could not be withdrawn.
      if (answer === 'granted') updateProfile({ notifyConsent: true });
      setNotificationPermission(answer);
    },
    onError: showErrorToast,
  });

  return {
    isEnabled: permissionRequest.isPending || (hasConsent && permission === 'granted'),
    isBlocked: permission === 'denied',
    setEnabled: (isEnabled) =>
      isEnabled ? permissionRequest.mutate() : updateProfile({ notifyConsent: false }),
    openSystemSettings: () => void notifications.openSystemSettings().catch(showErrorToast),
  };
}
