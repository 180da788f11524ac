import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { logError } from '@/lib/logError';
import type { SystemRestriction } from '@/types/services/timer';
import { useServices } from '../runtime/useRuntime';

/** Checks again on focus and on return from the system's settings. */
export function useSystemRestrictions(): SystemRestriction[] {
  const { lockScreen, appHost } = useServices();
  const [restrictions, setRestrictions] = useState<SystemRestriction[]>([]);
  useFocusEffect(
    useCallback(() => {
      const loadRestrictions = (): void => {
        lockScreen.listRestrictions().then(setRestrictions, logError);
      };
      loadRestrictions();
      return appHost.subscribeToVisibility(loadRestrictions);
    }, [lockScreen, appHost]),
  );
  return restrictions;
}
