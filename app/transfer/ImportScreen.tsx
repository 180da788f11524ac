import { type ReactElement, useState } from 'react';
import { type ImportKind, ImportSourceCard } from '@/components/transfer/ImportSourceCard';
import { RestoreSheet } from '@/components/transfer/RestoreSheet';
import { TransferStatus } from '@/components/transfer/TransferStatus';
import { WeightImportSheet } from '@/components/transfer/WeightImportSheet';
import { Columns } from '@/components/ui/layout/Columns';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useTransfer } from '@/hooks/transfer/useTransfer';
import { getText } from '@/i18n/getText';
import { previewWeightImport, type WeightPreview } from '@/lib/stores/transfer/importWeighIns';
import { previewRestore, type RestorePreview } from '@/lib/stores/transfer/restoreBackup';
import type { InputFile } from '@/types/services/transfer';

type Review = { file: InputFile } & (
  { kind: 'weights'; preview: WeightPreview } | { kind: 'restore'; preview: RestorePreview }
);

export function ImportScreen(): ReactElement {
  const runtime = useUserRuntime();
  const [review, setReview] = useState<Review | null>(null);
  const closeReview = (): void => setReview(null);
  const transfer = useTransfer(async (task, kind: ImportKind) => {
    const file = await runtime.services.filePicker.pickFile();
    if (!file) return;
    if (kind === 'weights')
      setReview({ kind, file, preview: await previewWeightImport(runtime, file, {}) });
    else setReview({ kind, file, preview: await previewRestore(runtime, file, task) });
  });
  return (
    <DetailScreen
      title={getText('transfer.import.title')}
      subtitle={getText('transfer.import.subtitle')}
      width="wide"
      footer={<TransferStatus transfer={transfer} operation="import" />}
    >
      <Columns
        first={<ImportSourceCard kind="weights" onChoose={transfer.run} />}
        second={<ImportSourceCard kind="restore" onChoose={transfer.run} />}
      />
      {review?.kind === 'weights' && (
        <WeightImportSheet
          file={review.file}
          initialPreview={review.preview}
          onClose={closeReview}
        />
      )}
      {review?.kind === 'restore' && (
        <RestoreSheet file={review.file} preview={review.preview} onClose={closeReview} />
      )}
    </DetailScreen>
  );
}
