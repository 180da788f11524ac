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
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastStatus> {
  return createStore<ToastStatus>((set) => ({
    toast: null,
    hostIds: [],
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
