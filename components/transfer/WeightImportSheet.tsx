import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { Notice } from '@/components/ui/feedback/Notice';
import { Field } from '@/components/ui/fields/Field';
import { Sheet } from '@/components/ui/layout/Sheet';
import { AppText } from '@/components/ui/text/AppText';
import { getCountText, getTransferErrorText } from '@/hooks/transfer/transferText';
import { useWeightImport } from '@/hooks/transfer/useWeightImport';
import { getText } from '@/i18n/getText';
import type { WeightPreview } from '@/lib/stores/transfer/importWeighIns';
import type { InputFile } from '@/types/services/transfer';
import { RowErrorList } from './RowErrorList';
import { WeightImportSummary } from './WeightImportSummary';

const UNITS = ['kg', 'lb'] as const;
const DATE_ORDERS = ['dmy', 'mdy'] as const;

interface WeightImportSheetProps {
  file: InputFile;
  initialPreview: WeightPreview;
  onClose: () => void;
}

export function WeightImportSheet({
  file,
  initialPreview,
  onClose,
}: WeightImportSheetProps): ReactElement {
  const { options, preview, selection, submission } = useWeightImport(
    file,
    initialPreview,
    onClose,
  );
  const { ambiguity, newWeighIns, rowErrors } = preview;
  const action =
    newWeighIns.length === 0 ? (
      <Button variant="secondary" label={getText('transfer.nothingNew')} onPress={onClose} />
    ) : (
      <Button
        label={getCountText('transfer.weights.confirm', newWeighIns.length)}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    );
  return (
    <Sheet
      title={getText('transfer.weights.title')}
      onClose={onClose}
      footer={!ambiguity && action}
    >
      <AppText color="muted">{file.name}</AppText>
      {ambiguity && <Notice message={getTransferErrorText(ambiguity)} />}
      {(options.dateOrder !== undefined || ambiguity?.code === 'ambiguous_date_order') && (
        <Field label={getText('transfer.weights.dateOrder')}>
          <ChipGroup
            label={getText('transfer.weights.dateOrder')}
            layout="fill"
            options={DATE_ORDERS}
            value={options.dateOrder}
            getLabel={(order) => getText(`transfer.weights.answers.${order}`)}
            onChange={(dateOrder) => selection.run({ dateOrder })}
          />
        </Field>
      )}
      {(options.unit !== undefined || ambiguity?.code === 'ambiguous_unit') && (
        <Field label={getText('transfer.weights.unit')}>
          <ChipGroup
            label={getText('transfer.weights.unit')}
            layout="fill"
            options={UNITS}
            value={options.unit}
            getLabel={(unit) => getText(`transfer.weights.answers.${unit}`)}
            onChange={(unit) => selection.run({ unit })}
          />
        </Field>
      )}
      {!ambiguity && <WeightImportSummary preview={preview} />}
      {rowErrors.length > 0 && <RowErrorList rowErrors={rowErrors} />}
    </Sheet>
  );
}
