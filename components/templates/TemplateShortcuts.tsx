import type { ReactElement } from 'react';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Stack } from '@/components/ui/layout/Stack';
import { SectionLabel } from '@/components/ui/text/SectionLabel';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useFeatureGuard } from '@/hooks/account/useAccount';
import { useTemplates } from '@/hooks/templates/useTemplates';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { buildSessionDraft } from '@/lib/domain/timer/templates';
import type { Template } from '@/types/records';
import { TemplateRow } from './TemplateRow';

/** In the Log sheet, a row logs the template as done and its button starts the timer. */
export function TemplateShortcuts({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const runGuarded = useFeatureGuard('templates');
  const templates = useTemplates().data ?? [];

  function openSessionForm(template: Template): void {
    onClose();
    runGuarded(() => navigation.navigate('SessionForm', { draft: buildSessionDraft(template) }));
  }

  function openTemplates(): void {
    onClose();
    navigation.navigate('Templates');
  }

  return (
    <Stack gap="none">
      <SectionLabel>{getText('timer.templates.title')}</SectionLabel>
      <RowList>
        {templates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            onPress={() => openSessionForm(template)}
            onStart={onClose}
          />
        ))}
        <ListRow
          {...FEATURE_STYLES.templates}
          title={getText('timer.templates.manage')}
          onPress={openTemplates}
        />
      </RowList>
    </Stack>
  );
}
