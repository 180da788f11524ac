import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { useTemplates } from '@/hooks/templates/useTemplates';
import type { SessionType } from '@/types/records';
import { NewTemplateRow } from './NewTemplateRow';
import { TemplateRow } from './TemplateRow';

/** The templates of one session type, on the Timer tab. */
export function SavedTemplatesCard({ type }: { type: SessionType }): ReactElement {
  const templates = useTemplates().data?.filter((template) => template.type === type);
  return (
    <ListCard>
      {templates?.map((template) => (
        <TemplateRow key={template.id} template={template} />
      ))}
      <NewTemplateRow feature={type === 'circuit' ? 'circuits' : 'templates'} />
    </ListCard>
  );
}
