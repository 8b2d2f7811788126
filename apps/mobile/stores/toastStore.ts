import { create } from 'zustand';

interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Toast extends ToastContent {
  id: number;
}

/** The toast on screen. A new one replaces it, so feedback always belongs to the latest action. */
export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastToastId = 0;

export function showToast(content: ToastContent): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...content, id: lastToastId } });
}

/** Does nothing if the toast with `id` has been replaced. */
export function dismissToast(id: number): void {
  useToastStore.setState((state) => (state.toast?.id === id ? { toast: null } : state));
}
