import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { Stack } from './Stack';

/** Two columns on a tablet. On a phone, `second` follows `first`. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const isTablet = useIsTablet();
  return (
    <Stack style={isTablet && styles.row}>
      <Stack isFlexible={isTablet}>{first}</Stack>
      <Stack isFlexible={isTablet}>{second}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
