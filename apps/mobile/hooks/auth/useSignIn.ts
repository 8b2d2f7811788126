import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { TokenPair } from '@/services/api/types';
import { resetSignIn, useSignInStore, type SignInState } from '@/stores/signInStore';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

const RESEND_DELAY_MS = 30_000;

export function useRequestCode() {
  const { authApi } = useServices();
  return useMutation({
    async mutationFn({ email, password }: Omit<SignInState, 'resendAt'>) {
      const previous = useSignInStore.getState();
      // An address gets five codes an hour, so going back and forth reuses the one just sent.
      const hasRecentCode = previous.email === email && Date.now() < (previous.resendAt ?? 0);
      if (!hasRecentCode) await authApi.requestCode(email);
      const resendAt = hasRecentCode ? previous.resendAt : Date.now() + RESEND_DELAY_MS;
      useSignInStore.setState({ email, password, resendAt });
    },
  });
}

function useSignInMutation<Credentials>(fetchTokens: (credentials: Credentials) => Promise<TokenPair>) {
  const { session } = useServices();
  return useMutation({
    mutationFn: async (credentials: Credentials) => session.signIn(await fetchTokens(credentials)),
    onSuccess() {
      resetSignIn();
      playSuccessHaptic();
    },
    onError: playErrorHaptic,
  });
}

export function useCodeSignIn() {
  const { authApi } = useServices();
  return useSignInMutation((code: string) => {
    const { email, password } = useSignInStore.getState();
    return authApi.verifyCode({ email, code, password });
  });
}

export function usePasswordSignIn() {
  const { authApi } = useServices();
  return useSignInMutation(authApi.verifyPassword);
}
