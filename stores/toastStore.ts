import { create } from 'zustand';

export interface Toast {
  /** Differs between two toasts with the same message. */
  id: number;
  message: string;
  onRetry?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let toastCount = 0;

/** Replaces the current toast. */
export function showToast(toast: Omit<Toast, 'id'>): void {
  toastCount += 1;
  useToastStore.setState({ toast: { ...toast, id: toastCount } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
