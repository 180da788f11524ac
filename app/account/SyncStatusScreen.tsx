import { useQuery } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { SYNC_ICONS } from '@/components/sync/SyncIndicator';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useSyncStatus, useSyncSummary } from '@/hooks/data/useSyncStatus';
import { useCurrentMinuteMs } from '@/hooks/runtime/useClock';
import { useAction } from '@/hooks/ui/useAction';
import { formatAge, formatDate, formatTime, joinDetails } from '@/i18n/format';
import { getText, type TextKey } from '@/i18n/getText';
import { toLocalDate } from '@/lib/domain/common/dates';

export function SyncStatusScreen(): ReactElement {
  const summary = useSyncSummary();
  const { pendingCount, rejectedCount, lastSyncedAtMs, isSyncing, requestSync } = useSyncStatus(
    (status) => status,
  );
  const nowMs = useCurrentMinuteMs();
  return (
    <DetailScreen
      title={getText('sync.title')}
      footer={
        <Button label={getText('sync.syncNow')} isLoading={isSyncing} onPress={requestSync} />
      }
    >
      <Card>
        <EmptyState
          icon={SYNC_ICONS[summary]}
          color={summary === 'synced' ? 'green' : 'amber'}
          title={getText(`sync.status.${summary}`, { count: pendingCount })}
          message={getText(`sync.explanation.${summary}`)}
        />
      </Card>
      <ListCard>
        <ListRow
          title={getText('sync.lastSync')}
          trailing={
            <AppText color="muted">
              {lastSyncedAtMs === null ? getText('sync.never') : formatAge(nowMs - lastSyncedAtMs)}
            </AppText>
          }
        />
        <ListRow
          title={getText('sync.waiting')}
          trailing={
            <AppText color="muted">{getText('sync.changeCount', { count: pendingCount })}</AppText>
          }
        />
      </ListCard>
      {rejectedCount > 0 && <RejectedWrites />}
    </DetailScreen>
  );
}

function RejectedWrites(): ReactElement {
  const { rejectedCount, listRejectedWrites, retryRejectedWrites } = useSyncStatus(
    (status) => status,
  );
  const query = useQuery({
    queryKey: ['rejectedWrites', rejectedCount],
    queryFn: listRejectedWrites,
  });
  const retry = useAction(retryRejectedWrites);
  return (
    <QueryView query={query}>
      {(writes) => (
        <>
          <ListCard label={getText('sync.status.rejected')}>
            {writes.map(({ type, id, updatedAt }) => (
              <ListRow
                key={type + id}
                icon={CloudAlert}
                color="amber"
                title={getText(`sync.writeTypes.${type}` as TextKey)}
                subtitle={joinDetails(formatDate(toLocalDate(updatedAt)), formatTime(updatedAt))}
              />
            ))}
          </ListCard>
          <Button variant="secondary" label={getText('common.retry')} onPress={retry.run} />
        </>
      )}
    </QueryView>
  );
}
