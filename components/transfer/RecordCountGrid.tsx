import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { RecordCounts } from '@/lib/db/transfer/exportQueries';
import { sumBy } from '@/lib/domain/common/numbers';

const NAMED_TYPES = ['session', 'route', 'weigh_in', 'food_entry', 'camp'] as const;

export function RecordCountGrid({ counts }: { counts: Partial<RecordCounts> }): ReactElement {
  const namedCells = NAMED_TYPES.map((name) => ({ name, count: counts[name] ?? 0 }));
  const otherCount =
    sumBy(Object.values(counts), (count) => count) - sumBy(namedCells, (cell) => cell.count);
  return (
    <Row wraps>
      {[...namedCells, { name: 'other' as const, count: otherCount }].map(({ name, count }) => (
        <View key={name} style={styles.cell}>
          <Metric
            label={getText(`transfer.counts.${name}`)}
            value={formatInteger(count)}
            variant="metricSmall"
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '28%', flexGrow: 1 },
});
