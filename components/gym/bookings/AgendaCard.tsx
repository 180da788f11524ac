import type { ReactElement } from 'react';
import type { AgendaEntry } from '@/lib/domain/gym/agenda';
import { LabelledListCard, type LabelledListCardProps } from '../LabelledListCard';
import { AgendaRow } from './AgendaRow';

/** `children` are ListRows after the entries. */
export function AgendaCard({
  entries,
  children,
  ...heading
}: LabelledListCardProps & { entries: AgendaEntry[] }): ReactElement {
  return (
    <LabelledListCard {...heading}>
      {entries.map((entry) => (
        <AgendaRow key={entry.id} entry={entry} />
      ))}
      {children}
    </LabelledListCard>
  );
}
