import type { ReactElement } from 'react';

import { HealthConnection } from '@/components/readiness/HealthConnection';
import { Notice } from '@/components/ui/feedback/Notice';
import { LoadingIndicator } from '@/components/ui/feedback/QueryView';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useHealthImport } from '@/hooks/readiness/useHealthImport';
import { useServices } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';

export function HealthScreen(): ReactElement {
  const { provider } = useServices().healthStore;
  const { data, isError, isPending, refetch } = useHealthImport();
  const name = getText(`camp.health.providers.${provider}.name`);

  return (
    <DetailScreen title={name}>
      {isPending && <LoadingIndicator />}
      {isError && (
        <Notice
          tone="danger"
          message={getText('camp.health.failure', { name })}
          action={{ label: getText('common.retry'), onPress: () => refetch() }}
        />
      )}
      {data && <HealthConnection status={data} onChange={() => refetch()} />}
    </DetailScreen>
  );
}
