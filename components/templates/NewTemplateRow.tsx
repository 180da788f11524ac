import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useOpenNewTemplate } from '@/hooks/templates/useTemplates';
import { getText } from '@/i18n/getText';
import type { TemplateFeature } from '@/lib/domain/timer/templates';

export function NewTemplateRow({ feature }: { feature: TemplateFeature }): ReactElement {
  const openNewTemplate = useOpenNewTemplate(feature);
  const isAllowed = useFeatureAccess(feature) === 'allowed';
  return (
    <ListRow
      icon={isAllowed ? Plus : Lock}
      title={getText(`timer.${feature}.new`)}
      subtitle={getText(`timer.${feature}.newHint`)}
      onPress={openNewTemplate}
    />
  );
}
