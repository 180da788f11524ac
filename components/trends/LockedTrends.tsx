import type { ReactElement } from 'react';
import { LockedFeature } from '@/components/account/LockedFeature';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { getText } from '@/i18n/getText';
import type { TrendMetric } from '@/lib/domain/trends/trendMetrics';
import { METRIC_STYLES } from './metricDisplay';

export function LockedTrends(): ReactElement {
  return (
    <Columns
      first={<LockedFeature feature="trends" />}
      second={
        <ListCard>
          {(Object.keys(METRIC_STYLES) as TrendMetric[]).map((metric) => (
            <ListRow
              key={metric}
              {...METRIC_STYLES[metric]}
              title={getText(`history.trends.metrics.${metric}.title`)}
              subtitle={getText(`history.trends.metrics.${metric}.description`)}
            />
          ))}
        </ListCard>
      }
    />
  );
}
