import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { CAMP_STYLES } from '@/constants/camp';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import { MEASUREMENTS } from '@/lib/domain/readiness/score';
import {
  connectHealthStore,
  disconnectHealthStore,
  type HealthStatus,
} from '@/lib/stores/readiness/healthImport';

interface HealthConnectionProps {
  status: HealthStatus;
  /** Imports again, which also updates `status`. */
  onChange: () => Promise<unknown>;
}

export function HealthConnection({ status, onChange }: HealthConnectionProps): ReactElement {
  const runtime = useUserRuntime();
  const { provider, openSettings } = runtime.services.healthStore;
  const connection = useAction(() => connectHealthStore(runtime).then(onChange));
  const disconnection = useAction(() => disconnectHealthStore(runtime).then(onChange));
  const settings = useAction(openSettings);

  const { state } = status;
  const name = getText(`camp.health.providers.${provider}.name`);
  const found = state === 'connected' ? status.foundMeasurements : null;
  const needsPermissionHelp =
    state === 'denied' || (found !== null && found.length < MEASUREMENTS.length);

  return (
    <>
      <Card>
        <EmptyState
          {...CAMP_STYLES.health}
          title={getText(`camp.health.states.${state}`)}
          message={getText(`camp.health.messages.${state}`, { name })}
        />
        {(state === 'disconnected' || state === 'denied') && (
          <Button
            label={getText('camp.health.connect')}
            isLoading={connection.isPending}
            onPress={connection.run}
          />
        )}
      </Card>
      {needsPermissionHelp && (
        <Notice
          message={getText(`camp.health.providers.${provider}.permissionHelp`)}
          action={{ label: getText('camp.health.open', { name }), onPress: settings.run }}
        />
      )}
      <ListCard label={getText('camp.health.reads')}>
        {MEASUREMENTS.map((measurement) => (
          <ListRow
            key={measurement}
            {...CAMP_STYLES[measurement]}
            title={getText(`camp.readiness.names.${measurement}`)}
            trailing={found && <SampleBadge isFound={found.includes(measurement)} />}
          />
        ))}
      </ListCard>
      {state === 'connected' && (
        <Button
          variant="secondary"
          label={getText('camp.health.reimport')}
          isLoading={connection.isPending}
          onPress={connection.run}
        />
      )}
      {(state === 'connected' || state === 'denied') && (
        <Button
          variant="danger"
          label={getText('camp.health.disconnect')}
          onPress={disconnection.run}
        />
      )}
    </>
  );
}

function SampleBadge({ isFound }: { isFound: boolean }): ReactElement {
  return (
    <StatusBadge
      label={getText(isFound ? 'camp.health.found' : 'camp.health.notFound')}
      tone={isFound ? 'success' : 'muted'}
    />
  );
}
