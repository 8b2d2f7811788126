import { create } from 'zustand';

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastContent {
  id: number;
}

/** What the focused screen keeps at its bottom edge, which a toast must not cover. */
interface ToastClearance {
  footerHeight: number;
  /** The height of the tab bar or safe area below the footer. The keyboard covers this part. */
  footerOffset: number;
}

interface ToastState {
  /** A new toast replaces the current one, so feedback always belongs to the latest action. */
  toast: Toast | null;
  clearance: ToastClearance;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  clearance: { footerHeight: 0, footerOffset: 0 },
}));

export function setToastClearance(clearance: ToastClearance): void {
  useToastStore.setState({ clearance });
}

let lastToastId = 0;

export function showToast(content: ToastContent): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...content, id: lastToastId } });
}

/** Does nothing if the toast with `id` has been replaced. */
export function dismissToast(id: number): void {
  useToastStore.setState((state) => (state.toast?.id === id ? { toast: null } : state));
}
