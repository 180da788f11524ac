import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Runs `action` with the guard off, so that it can leave the screen. */
  runUnguarded: (action: () => Promise<unknown> | void) => Promise<void>;
}

/** Holds back navigation away from a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isUnguardedRef = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isUnguardedRef.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isConfirming: heldAction !== null,
    confirmDiscard() {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    cancelDiscard: () => setHeldAction(null),
    async runUnguarded(action) {
      isUnguardedRef.current = true;
      try {
        await action();
      } finally {
        isUnguardedRef.current = false;
      }
    },
  };
}
