import { create } from 'zustand';

export interface SignInState {
  email: string;
  /** Saved to the account once the code is verified. */
  password?: string;
  /** When the next code may be requested for `email`, in epoch milliseconds. Null until one has been sent. */
  resendAt: number | null;
}

/** The sign-in in progress. It is held in memory, since route parameters end up in logs and crash reports. */
export const useSignInStore = create<SignInState>()(() => ({ email: '', resendAt: null }));

export function resetSignIn(email = ''): void {
  useSignInStore.setState({ email, resendAt: null }, true);
}
