import type { ReactElement } from 'react';
import { LockedFeature } from '@/components/account/LockedFeature';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useOpenNewTemplate } from '@/hooks/templates/useTemplates';
import { getText } from '@/i18n/getText';
import { getTemplateFeature, type TemplateFeature } from '@/lib/domain/timer/templates';
import type { Template } from '@/types/records';
import { NewTemplateRow } from './NewTemplateRow';
import { TemplateRow } from './TemplateRow';

/** Lists those of `templates` that belong to `feature`. */
export function TemplateSection({
  feature,
  templates,
}: {
  feature: TemplateFeature;
  templates: Template[];
}): ReactElement {
  const isAllowed = useFeatureAccess(feature) === 'allowed';
  const openNewTemplate = useOpenNewTemplate(feature);
  const listedTemplates = templates.filter((template) => getTemplateFeature(template) === feature);

  if (listedTemplates.length > 0) {
    return (
      <ListCard label={getText(`timer.${feature}.section`)}>
        {listedTemplates.map((template) => (
          <TemplateRow key={template.id} template={template} />
        ))}
        {isAllowed && <NewTemplateRow feature={feature} />}
      </ListCard>
    );
  }
  if (!isAllowed) return <LockedFeature feature={feature} />;
  return (
    <Card>
      <EmptyState
        {...FEATURE_STYLES[feature]}
        title={getText(`account.features.${feature}.title`)}
        message={getText(`account.features.${feature}.description`)}
        action={{ label: getText(`timer.${feature}.new`), onPress: openNewTemplate }}
      />
    </Card>
  );
}
