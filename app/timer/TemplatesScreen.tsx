import type { ReactElement } from 'react';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { TemplateSection } from '@/components/templates/TemplateSection';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Columns } from '@/components/ui/layout/Columns';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useTemplates } from '@/hooks/templates/useTemplates';
import { getText } from '@/i18n/getText';

export function TemplatesScreen(): ReactElement {
  const templatesQuery = useTemplates();
  return (
    <DetailScreen title={getText('timer.templates.title')} width="wide">
      <ReadOnlyNotice feature="templates" />
      <QueryView query={templatesQuery}>
        {(templates) => (
          <Columns
            first={<TemplateSection feature="templates" templates={templates} />}
            second={<TemplateSection feature="circuits" templates={templates} />}
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}
