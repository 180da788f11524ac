import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { getText } from '@/i18n/getText';

/** Replaces a fighter's screen when access ends while it is open. */
export function NoAccessCard(): ReactElement {
  return (
    <Card>
      <EmptyState
        icon={Lock}
        color="slate"
        title={getText('gym.noAccess.title')}
        message={getText('gym.noAccess.message')}
      />
    </Card>
  );
}
