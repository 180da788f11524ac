import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { RowList } from '@/components/ui/layout/ListCard';
import { SPACING } from '@/constants/layout';

export interface LabelledListCardProps {
  label: string;
  /** Shown opposite the label. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A ListCard whose label is inside the card. */
export function LabelledListCard({ children, ...heading }: LabelledListCardProps): ReactElement {
  return (
    <Card {...heading} style={styles.card}>
      <RowList>{children}</RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
