import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { RowList } from '@/components/ui/layout/ListCard';
import { SPACING } from '@/constants/layout';
import type { AgendaEntry } from '@/lib/domain/gym/agenda';
import { AgendaRow } from './AgendaRow';

interface AgendaCardProps {
  label: string;
  entries: AgendaEntry[];
  /** A ListRow after the entries. */
  children?: ReactNode;
}

export function AgendaCard({ label, entries, children }: AgendaCardProps): ReactElement {
  return (
    <Card label={label} style={styles.card}>
      <RowList>
        {entries.map((entry) => (
          <AgendaRow key={entry.id} entry={entry} />
        ))}
        {children}
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
