import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { getMetricStyle, TEXT_STYLES } from '@/constants/typography';
import { useRoundHeartRate } from '@/hooks/heart-rate/useRoundHeartRate';
import { getText } from '@/i18n/getText';
import { MeasuredArea } from '../running/MeasuredArea';

// Multiples of a value's font size. The widest value is "100%".
const METRIC_WIDTH = 3;
const METRIC_HEIGHT = 1.48;
const LABEL_SIZE = 0.22;

const LINE_HEIGHT_RATIO = 1.2;

/** Takes no space until the first reading, then stays through drop-outs so that the clock keeps its size. */
export function LandscapeHeartRate({ isColumn }: { isColumn: boolean }): ReactElement | null {
  const { bpm, percentOfMax, peakBpm } = useRoundHeartRate();
  const [hasReading, setHasReading] = useState(false);
  if (!hasReading && (bpm ?? peakBpm) !== null) setHasReading(true);
  if (!hasReading) return null;

  const metrics = [
    { label: getText('common.units.bpm'), value: bpm },
    { label: getText('timer.heartRate.ofMax'), value: bpm === null ? null : `${percentOfMax}%` },
    { label: getText('timer.heartRate.roundPeak'), value: peakBpm },
  ];
  const Group = isColumn ? Stack : Row;
  const [columnCount, rowCount] = isColumn ? [1, metrics.length] : [metrics.length, 1];
  return (
    <MeasuredArea style={styles.area}>
      {({ width, height }) => (
        <Group gap="none" justify="space-between" style={{ width, height }}>
          {metrics.map((metric) => (
            <ScaledMetric
              key={metric.label}
              {...metric}
              fontSize={Math.min(
                width / columnCount / METRIC_WIDTH,
                height / rowCount / METRIC_HEIGHT,
              )}
            />
          ))}
        </Group>
      )}
    </MeasuredArea>
  );
}

interface ScaledMetricProps {
  label: string;
  value: string | number | null;
  fontSize: number;
}

function ScaledMetric({ label, value, fontSize }: ScaledMetricProps): ReactElement {
  const valueText = value ?? getText('common.noValue');
  const labelSize = Math.max(TEXT_STYLES.label.fontSize, fontSize * LABEL_SIZE);
  const labelStyle = { fontSize: labelSize, lineHeight: labelSize * LINE_HEIGHT_RATIO };
  return (
    <View accessible role="group" aria-label={`${label} ${valueText}`}>
      <AppText variant="label" allowFontScaling={false} style={labelStyle}>
        {label}
      </AppText>
      <AppText allowFontScaling={false} numberOfLines={1} style={getMetricStyle(fontSize)}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 0.35 },
});
