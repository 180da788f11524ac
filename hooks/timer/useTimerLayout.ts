import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { logError } from '@/lib/logError';
import type { Orientation } from '@/types/services/timer';
import { useServices } from '../runtime/useRuntime';

interface TimerLayout {
  isLandscape: boolean;
  setOrientation: (orientation: Orientation) => void;
}

/** Keeps the focused screen awake. The layout follows the window until the user selects an orientation. */
export function useTimerLayout(): TimerLayout {
  const { deviceScreen } = useServices();
  const { width, height } = useWindowDimensions();
  const [orientation, setOrientation] = useState<Orientation>('any');

  useFocusEffect(
    useCallback(() => {
      deviceScreen.setOrientation(orientation).catch(logError);
    }, [deviceScreen, orientation]),
  );
  useFocusEffect(
    useCallback(() => {
      deviceScreen.setKeepAwake(true).catch(logError);
      return () => {
        deviceScreen.setKeepAwake(false).catch(logError);
        deviceScreen.setOrientation('portrait').catch(logError);
      };
    }, [deviceScreen]),
  );

  return {
    isLandscape: orientation === 'any' ? width > height : orientation === 'landscape',
    setOrientation,
  };
}
