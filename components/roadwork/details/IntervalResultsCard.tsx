import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useProfile } from '@/hooks/account/useProfile';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import type { IntervalResult } from '@/lib/domain/roadwork/intervalPlan';
import { findPaceQuantity, getAverageSpeedMps } from '@/lib/domain/roadwork/pace';
import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';

interface Column {
  heading: string;
  getValue: (result: IntervalResult) => string | number | null;
}

/** A table of the steps. A column with no values is omitted. */
export function IntervalResultsCard({
  results,
  mode,
}: {
  results: IntervalResult[];
  mode: RoadworkMode;
}): ReactElement {
  const { distanceUnit } = useProfile();
  const allColumns: Column[] = [
    {
      heading: getText('roadwork.metrics.time'),
      getValue: ({ durationSec }) => formatClock(durationSec),
    },
    {
      heading: getText('roadwork.metrics.meters'),
      getValue: ({ distanceM }) => distanceM && Math.round(distanceM),
    },
    {
      heading: getText(`roadwork.metrics.${mode === 'ride' ? 'speed' : 'pace'}.plain`),
      getValue: ({ distanceM, durationSec }) =>
        findPaceQuantity(getAverageSpeedMps(distanceM, durationSec), distanceUnit, mode)?.value ??
        null,
    },
    { heading: getText('common.units.bpm'), getValue: ({ avgHr }) => avgHr },
  ];
  const columns = allColumns.filter(({ getValue }) =>
    results.some((result) => getValue(result) !== null),
  );
  return (
    <Card title={getText('roadwork.intervals.title')}>
      <TableRow
        name=""
        cells={columns.map(({ heading }) => heading)}
        variant="label"
        color="muted"
      />
      {results.map((result, index) => (
        <TableRow
          key={index}
          name={getStepName(result, results.slice(0, index))}
          cells={columns.map(({ getValue }) => getValue(result) ?? getText('common.noValue'))}
          variant={result.kind === 'effort' ? 'bodyStrong' : 'caption'}
          color={result.kind === 'effort' ? 'text' : 'muted'}
        />
      ))}
    </Card>
  );
}

function getStepName({ kind }: IntervalResult, earlierResults: IntervalResult[]): string {
  if (kind !== 'effort') return getText(`roadwork.intervals.steps.${kind}`);
  return getText('roadwork.intervals.effortNumber', {
    number: earlierResults.filter((earlier) => earlier.kind === kind).length + 1,
  });
}

function TableRow({
  name,
  cells,
  ...textProps
}: { name: string; cells: (string | number)[] } & Pick<
  ComponentProps<typeof AppText>,
  'variant' | 'color'
>): ReactElement {
  return (
    <Row accessible gap="none">
      <AppText {...textProps} style={styles.name}>
        {name}
      </AppText>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          {...textProps}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1.4 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
