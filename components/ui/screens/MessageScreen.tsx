import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '@/hooks/ui/useTheme';
import { Stack } from '../layout/Stack';
import { ContentFrame } from './ContentFrame';

/** Centres a loading or error state on an otherwise empty screen. It needs no navigator. */
export function MessageScreen({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack isFlexible justify="center" style={{ backgroundColor: colors.background }}>
      <ContentFrame width="narrow">{children}</ContentFrame>
    </Stack>
  );
}
