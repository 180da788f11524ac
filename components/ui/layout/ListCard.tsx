import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { SectionLabel } from '../text/SectionLabel';
import { Card } from './Card';
import { Stack } from './Stack';

/** Every row draws a divider above itself. This container clips the first one. */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.clip}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

/** A card of rows, under an optional section label. */
export function ListCard({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap="sm">
      {label !== undefined && (
        <View style={styles.label}>
          <SectionLabel>{label}</SectionLabel>
        </View>
      )}
      <Card style={styles.card}>
        <RowList>{children}</RowList>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
  label: { paddingTop: SPACING.xs },
  card: { paddingVertical: SPACING.xs },
});
