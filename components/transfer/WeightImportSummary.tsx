import type { ReactElement } from 'react';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { WeightChart } from '@/components/weight/WeightChart';
import { useProfile } from '@/hooks/account/useProfile';
import { formatDate, formatInteger, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { WeightPreview } from '@/lib/stores/transfer/importWeighIns';

const SAMPLE_ROW_COUNT = 3;

/** The counts of a file's rows, a chart of the new ones, and the latest few as they will be saved. */
export function WeightImportSummary({
  preview: { weighIns, newWeighIns, rowErrors },
}: {
  preview: WeightPreview;
}): ReactElement {
  const { weightUnit } = useProfile();
  const [first, last] = [newWeighIns[0], newWeighIns.at(-1)];
  return (
    <>
      <Row justify="space-between" wraps>
        <Metric label={getText('transfer.weights.new')} value={formatInteger(newWeighIns.length)} />
        <Metric
          label={getText('transfer.weights.duplicates')}
          value={formatInteger(weighIns.length - newWeighIns.length)}
        />
        <Metric
          label={getText('transfer.weights.skipped')}
          value={formatInteger(rowErrors.length)}
          color={rowErrors.length > 0 ? 'warning' : 'text'}
        />
      </Row>
      {first && last && newWeighIns.length > SAMPLE_ROW_COUNT && (
        <WeightChart
          weighIns={newWeighIns.map((weighIn, index) => ({ ...weighIn, id: String(index) }))}
          weightUnit={weightUnit}
          startDate={first.localDate}
          endDate={last.localDate}
        />
      )}
      <RowList>
        {newWeighIns
          .slice(-SAMPLE_ROW_COUNT)
          .reverse()
          .map(({ localDate, measuredAt, kg }, index) => (
            <ListRow
              key={index}
              title={formatDate(localDate, 'withYear')}
              subtitle={formatTime(measuredAt)}
              trailing={<Metric variant="metricSmall" {...getWeightQuantity(kg, weightUnit)} />}
            />
          ))}
      </RowList>
    </>
  );
}
