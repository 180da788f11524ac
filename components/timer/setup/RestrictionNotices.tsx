import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useSystemRestrictions } from '@/hooks/timer/useSystemRestrictions';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import type { SystemRestriction } from '@/types/services/timer';

/** Shows each of `restrictions` that applies, with a link to its system setting. */
export function RestrictionNotices({
  restrictions,
}: {
  restrictions: SystemRestriction[];
}): ReactElement[] {
  const opening = useAction(useServices().lockScreen.openRestrictionSettings);
  return useSystemRestrictions()
    .filter((restriction) => restrictions.includes(restriction))
    .map((restriction) => (
      <Notice
        key={restriction}
        tone="warning"
        icon={BellOff}
        title={getText(`timer.restrictions.${restriction}.title`)}
        message={getText(`timer.restrictions.${restriction}.message`)}
        action={{ label: getText('common.openSettings'), onPress: () => opening.run(restriction) }}
      />
    ));
}
