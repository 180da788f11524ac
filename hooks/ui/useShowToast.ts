import type { Toast } from '@/lib/stores/toastStore';
import { useAppRuntime } from '../runtime/useRuntime';

export function useShowToast(): (toast: Toast) => void {
  return useAppRuntime().toastStore.getState().showToast;
}
