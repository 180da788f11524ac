import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ListRow } from '@/components/ui/layout/ListRow';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import { useFeatureAccess, useFeatureGuard } from '@/hooks/account/useAccount';
import { useStartTimer } from '@/hooks/timer/useTimer';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { getTemplateFeature } from '@/lib/domain/timer/templates';
import type { Template } from '@/types/records';
import { describeTemplate } from './templateText';

interface TemplateRowProps {
  template: Template;
  /** The default opens the template. */
  onPress?: () => void;
  /** Called before the start button navigates. */
  onStart?: () => void;
}

export function TemplateRow({ template, onPress, onStart }: TemplateRowProps): ReactElement {
  const navigation = useAppNavigation();
  const feature = getTemplateFeature(template);
  const isAllowed = useFeatureAccess(feature) === 'allowed';
  const runGuarded = useFeatureGuard(feature);
  const timerStart = useStartTimer();
  return (
    <ListRow
      {...SESSION_TYPE_STYLES[template.type]}
      title={template.name}
      subtitle={describeTemplate(template)}
      onPress={onPress ?? (() => navigation.navigate('TemplateForm', { templateId: template.id }))}
      action={
        <IconButton
          variant={isAllowed ? 'contrast' : 'secondary'}
          icon={isAllowed ? Play : Lock}
          label={getText('timer.templates.start', { name: template.name })}
          onPress={() => {
            onStart?.();
            runGuarded(() => timerStart.run({ ...template, templateId: template.id }));
          }}
        />
      }
    />
  );
}
