import CloudOff from 'lucide-react-native/icons/cloud-off';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { LoadingIndicator } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useGym } from '@/hooks/gym/useGym';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { CurrentGym } from '@/types/gym';

/** Renders a coaching tab's content, or its loading, offline or no-gym state. */
export function GymGate({ children }: { children: (current: CurrentGym) => ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const overview = useGym((status) => status.overview);
  if (!overview) return <AwaitingSyncCard />;
  if (overview.current) return children(overview.current);
  return (
    <Card>
      <EmptyState
        icon={Warehouse}
        title={getText('gym.noGym.title')}
        message={getText('gym.noGym.message')}
        action={{
          label: getText('gym.form.create'),
          onPress: () => navigation.navigate('GymForm'),
        }}
      />
      <Button
        variant="plain"
        size="small"
        label={getText('gym.noGym.invited')}
        onPress={() => navigation.navigate('JoinGym')}
      />
    </Card>
  );
}

/** Stands in for gym data that the next sync brings. */
export function AwaitingSyncCard(): ReactElement {
  const hasFailed = useSyncStatus((status) => status.failure !== null);
  const requestSync = useSyncStatus((status) => status.requestSync);
  return (
    <Card>
      {hasFailed ? (
        <EmptyState
          icon={CloudOff}
          color="slate"
          title={getText('gym.notLoaded.title')}
          message={getText('gym.notLoaded.message')}
          action={{ label: getText('common.retry'), onPress: requestSync }}
        />
      ) : (
        <LoadingIndicator />
      )}
    </Card>
  );
}
