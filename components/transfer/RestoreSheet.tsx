import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/controls/Button';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Notice } from '@/components/ui/feedback/Notice';
import { RowList } from '@/components/ui/layout/ListCard';
import { Sheet } from '@/components/ui/layout/Sheet';
import { AppText } from '@/components/ui/text/AppText';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { getCountText } from '@/hooks/transfer/transferText';
import { useTransfer } from '@/hooks/transfer/useTransfer';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import { sumBy } from '@/lib/domain/common/numbers';
import {
  listRestoredStatuses,
  restoreBackup,
  type RestorePreview,
} from '@/lib/stores/transfer/restoreBackup';
import type { InputFile } from '@/types/services/transfer';
import { RecordCountGrid } from './RecordCountGrid';
import { TransferStatus } from './TransferStatus';

interface RestoreSheetProps {
  file: InputFile;
  preview: RestorePreview;
  onClose: () => void;
}

export function RestoreSheet({
  file,
  preview: { countByStatus, countByType, unusableCount, defaultOptions },
  onClose,
}: RestoreSheetProps): ReactElement {
  const runtime = useUserRuntime();
  const showToast = useShowToast();
  const [options, setOptions] = useState(defaultOptions);
  // The restore's transaction would hold up the writes of a running timer or run.
  const isTraining = useStore(runtime.activityStore, ({ activity }) => activity !== null);
  const selectedCount = sumBy(listRestoredStatuses(options), (status) => countByStatus[status]);
  const transfer = useTransfer(async (task) => {
    const restoredCount = await restoreBackup(runtime, file, options, task);
    onClose();
    showToast({ message: getCountText('transfer.restore.restored', restoredCount) });
  });

  const footer = (
    <>
      {isTraining && <Notice tone="warning" message={getText('transfer.restore.training')} />}
      <TransferStatus transfer={transfer} operation="restore" />
      {selectedCount === 0 ? (
        <Button variant="secondary" label={getText('transfer.nothingNew')} onPress={onClose} />
      ) : (
        <Button
          label={getCountText('transfer.restore.confirm', selectedCount)}
          isDisabled={isTraining}
          isLoading={transfer.isPending}
          onPress={transfer.run}
        />
      )}
    </>
  );
  return (
    <Sheet title={getText('transfer.restore.title')} onClose={onClose} footer={footer}>
      <AppText color="muted">{getText('transfer.restore.contents', { name: file.name })}</AppText>
      <RecordCountGrid counts={countByType} />
      {countByStatus.newer > 0 && (
        <Notice message={getCountText('transfer.restore.newer', countByStatus.newer)} />
      )}
      {countByStatus.current > 0 && (
        <Notice
          tone="success"
          message={getCountText('transfer.restore.current', countByStatus.current)}
        />
      )}
      {unusableCount > 0 && (
        <Notice tone="danger" message={getCountText('transfer.restore.unusable', unusableCount)} />
      )}
      <RowList>
        {countByStatus.deleted > 0 && (
          <SwitchRow
            title={getText('transfer.restore.deleted')}
            subtitle={getCountText('transfer.restore.deletedCount', countByStatus.deleted)}
            value={options.restoresDeleted}
            onChange={(restoresDeleted) => setOptions({ ...options, restoresDeleted })}
          />
        )}
        {countByStatus.other_profile > 0 && (
          <SwitchRow
            title={getText('transfer.restore.profile')}
            subtitle={getText('transfer.restore.profileDetails')}
            value={options.replacesProfile}
            onChange={(replacesProfile) => setOptions({ ...options, replacesProfile })}
          />
        )}
      </RowList>
    </Sheet>
  );
}
