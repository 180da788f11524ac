import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { AppText } from '@/components/ui/text/AppText';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useClockValue } from '@/hooks/runtime/useClock';
import { formatAge } from '@/i18n/format';
import { getText } from '@/i18n/getText';

export function SquadAge({ fetchedAtMs }: { fetchedAtMs: number }): ReactElement {
  const hasFailed = useSyncStatus((status) => status.failure !== null);
  const age = useClockValue((nowMs) => formatAge(nowMs - fetchedAtMs));
  if (hasFailed)
    return (
      <Notice tone="warning" icon={CloudOff} message={getText('gym.squad.outOfDate', { age })} />
    );
  return (
    <AppText variant="caption" color="muted">
      {getText('gym.squad.updated', { age })}
    </AppText>
  );
}
