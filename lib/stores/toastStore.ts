import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => Promise<unknown> | void };
}

export interface ToastStatus {
  toast: Toast | null;
  /** The mounted hosts. Only the last one shows the toast, because a sheet covers the others. */
  hostIds: string[];
  /** The heights of the controls at the bottom of the focused screen, which a toast must clear. */
  clearances: { height: number }[];
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastStatus> {
  return createStore<ToastStatus>((set) => ({
    toast: null,
    hostIds: [],
    clearances: [],
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
