import { type ReactElement, useState } from 'react';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { RoundList } from '@/components/analysis/RoundList';
import { TemplateForm } from '@/components/templates/form/TemplateForm';
import { TemplateSummary } from '@/components/templates/TemplateSummary';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/runtime/useRuntime';
import { buildSetupRounds, getTemplateFeature } from '@/lib/domain/timer/templates';
import type { ScreenProps } from '@/types/navigation/root';
import type { Template } from '@/types/records';

export function TemplateFormScreen({
  route: { params },
}: ScreenProps<'TemplateForm'>): ReactElement {
  // The id is allocated once, so that saving twice writes one record.
  const [newId] = useState(useServices().createId);
  if ('draft' in params) return <TemplateForm original={{ ...params.draft, id: newId }} isNew />;
  return (
    <RecordLoader type="template" id={params.templateId}>
      {(template) => <StoredTemplate template={template} />}
    </RecordLoader>
  );
}

function StoredTemplate({ template }: { template: Template }): ReactElement {
  if (useFeatureAccess(getTemplateFeature(template)) === 'allowed')
    return <TemplateForm original={template} />;
  return (
    <DetailScreen title={template.name}>
      <ReadOnlyNotice feature={getTemplateFeature(template)} />
      <TemplateSummary template={template} />
      {template.stations && <RoundList rounds={buildSetupRounds({ ...template, roundCount: 1 })} />}
    </DetailScreen>
  );
}
