import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Sets the status bar's style while its screen is focused. */
export function ScreenStatusBar({ isOnDark }: { isOnDark: boolean }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={isOnDark ? 'light' : 'dark'} /> : null;
}
