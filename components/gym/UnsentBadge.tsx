import type { ReactElement } from 'react';
import { SYNC_ICONS } from '@/components/sync/SyncIndicator';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { getText } from '@/i18n/getText';
import type { Unsent } from '@/types/gym';

export function UnsentBadge({ syncState }: Unsent): ReactElement | null {
  if (!syncState) return null;
  return (
    <StatusBadge
      tone={syncState === 'rejected' ? 'warning' : 'muted'}
      icon={SYNC_ICONS[syncState]}
      label={getText(`gym.unsent.${syncState}`)}
    />
  );
}
