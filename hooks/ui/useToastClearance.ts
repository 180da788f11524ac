import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppRuntime } from '../runtime/useRuntime';

/** Keeps toasts `height` above the bottom of the window while the screen is focused. */
export function useToastClearance(height: number): void {
  const { toastStore } = useAppRuntime();
  useFocusEffect(
    useCallback(() => {
      // A new tab gains focus before the previous one loses it, so each removes only its own entry.
      const clearance = { height };
      toastStore.setState(({ clearances }) => ({ clearances: [...clearances, clearance] }));
      return () =>
        toastStore.setState(({ clearances }) => ({
          clearances: clearances.filter((other) => other !== clearance),
        }));
    }, [toastStore, height]),
  );
}
