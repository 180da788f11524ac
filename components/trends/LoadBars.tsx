import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useToday } from '@/hooks/runtime/useClock';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { TrendWeek } from '@/lib/domain/trends/trendWeeks';
import { formatWeek } from './metricDisplay';

const CHART_HEIGHT = 86;

/** The load of each of `weeks`, whose last is the current week. */
export function LoadBars({ weeks }: { weeks: TrendWeek[] }): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const loads = weeks.map((week) => week.load);
  const maxLoad = Math.max(...loads);
  if (maxLoad === 0)
    return <AppText color="muted">{getText('history.trends.metrics.load.empty')}</AppText>;
  return (
    <Stack
      accessible
      role="img"
      aria-label={getText('history.trends.loadSummary', { loads: loads.join(', ') })}
      gap="sm"
    >
      <Row align="flex-end" style={styles.chart}>
        {loads.map((load, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: (load / maxLoad) * CHART_HEIGHT,
                backgroundColor: index === loads.length - 1 ? colors.accent : colors.inactive,
              },
            ]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        <AppText variant="axis" color="muted">
          {weeks[0] && formatWeek(weeks[0].weekStart, today)}
        </AppText>
        <AppText variant="axis" color="muted">
          {getText('history.trends.thisWeek')}
        </AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, gap: 8 },
  bar: { flex: 1, minHeight: 4, borderRadius: 6 },
});
