import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useOpenNewTemplate } from '@/hooks/templates/useTemplates';
import { getText } from '@/i18n/getText';
import type { TemplateFeature } from '@/lib/domain/timer/templates';

export function NewTemplateRow({ feature }: { feature: TemplateFeature }): ReactElement {
  const openNewTemplate = useOpenNewTemplate(feature);
  return (
    <ListRow
      icon={Plus}
      title={getText(`timer.${feature}.new`)}
      subtitle={getText(`timer.${feature}.newHint`)}
      onPress={openNewTemplate}
    />
  );
}
