import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '@/hooks/ui/useTheme';
import { Stack } from '../layout/Stack';
import { ContentFrame } from './ContentFrame';

/** Centres a loading or error state on an otherwise empty screen. It needs no navigator. */
export function MessageScreen({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Stack isFlexible justify="center" style={{ backgroundColor: colors.background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ContentFrame width="narrow">{children}</ContentFrame>
    </Stack>
  );
}
