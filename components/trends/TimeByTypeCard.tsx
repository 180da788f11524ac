import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import { getDurationQuantity, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { TypeTotal } from '@/lib/db/trends/trendQueries';
import { sumBy } from '@/lib/domain/common/numbers';
import { formatQuantity } from '@/lib/domain/common/weight';

export function TimeByTypeCard({ typeTotals }: { typeTotals: TypeTotal[] }): ReactElement {
  const totalSec = sumBy(typeTotals, (total) => total.durationSec);
  const longestSec = Math.max(...typeTotals.map((total) => total.durationSec));
  return (
    <Card title={getText('history.trends.timeByType')}>
      {typeTotals.map(({ type, durationSec }) => (
        <Row key={type} accessible>
          <IconTile {...SESSION_TYPE_STYLES[type]} />
          <Stack gap="xs" isFlexible>
            <Row justify="space-between">
              <AppText variant="rowTitle">{getText(`common.sessionTypes.${type}`)}</AppText>
              <AppText variant="captionStrong" color="muted">
                {joinDetails(
                  formatQuantity(getDurationQuantity(durationSec)),
                  `${Math.round((durationSec / totalSec) * 100)}%`,
                )}
              </AppText>
            </Row>
            <ProgressBar
              fraction={durationSec / longestSec}
              color={SESSION_TYPE_STYLES[type].color}
            />
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
