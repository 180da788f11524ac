import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Runs `action` with the guard off, so that it can leave the screen. */
  runWithoutGuard: (action: () => Promise<unknown> | void) => Promise<void>;
}

/** Blocks navigation away from a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isUnguardedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isUnguardedRef.current) return navigation.dispatch(data.action);
    // A sheet does not avoid a keyboard that was open before it mounted.
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    confirmDiscard() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelDiscard: () => setPendingAction(null),
    async runWithoutGuard(action) {
      isUnguardedRef.current = true;
      try {
        await action();
      } finally {
        isUnguardedRef.current = false;
      }
    },
  };
}
