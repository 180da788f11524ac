import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { CartesianChart, type ChartScales } from '@/components/charts/CartesianChart';
import { LineMark } from '@/components/charts/marks';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import { type BpmSeries, type SeriesRange, summarizeSeries } from '@/lib/domain/heart-rate/series';
import { listWorkRanges } from '@/lib/domain/heart-rate/sessionHeartRate';
import type { Round } from '@/types/records';

const Y_PADDING_BPM = 10;
const MAX_ROUND_LABEL_COUNT = 9;
const BAND_RADIUS = 6;

interface HeartRateChartProps {
  series: BpmSeries;
  rounds: Round[];
  gaps: SeriesRange[];
}

export function HeartRateChart({ series, rounds, gaps }: HeartRateChartProps): ReactElement | null {
  const { avgHr, peakHr } = summarizeSeries(series);
  if (avgHr === null || peakHr === null) return null;
  const minBpm = series.reduce<number>((min, bpm) => Math.min(min, bpm ?? min), peakHr);
  // An edit can add rounds that end after the recording.
  const bands = listWorkRanges(rounds).filter(({ endSec }) => endSec <= series.length);
  return (
    <CartesianChart
      summary={getText('timer.analysis.chartSummary', {
        time: formatClock(series.length),
        avgHr,
        peakHr,
      })}
      xRange={{ min: 0, max: series.length }}
      yRange={{ min: minBpm - Y_PADDING_BPM, max: peakHr + Y_PADDING_BPM }}
      xTicks={listTicks(bands, series.length)}
    >
      {(scales) => (
        <>
          <RangeMark
            scales={scales}
            ranges={bands}
            color="raised"
            height={scales.plot.bottom - scales.plot.top}
          />
          <RangeMark scales={scales} ranges={gaps} color="slate" height={SPACING.xs} />
          <LineMark scales={scales} points={series.map((y, x) => ({ x, y }))} color="red" hasArea />
        </>
      )}
    </CartesianChart>
  );
}

function listTicks(bands: SeriesRange[], durationSec: number): { value: number; label: string }[] {
  if (bands.length === 0)
    return [0, durationSec / 2, durationSec].map((value) => ({ value, label: formatClock(value) }));
  const labelStep = Math.ceil(bands.length / MAX_ROUND_LABEL_COUNT);
  return bands
    .map(({ startSec, endSec }, index) => ({
      value: (startSec + endSec) / 2,
      label: getText('timer.analysis.roundTick', { round: index + 1 }),
    }))
    .filter((_, index) => index % labelStep === 0);
}

interface RangeMarkProps {
  scales: ChartScales;
  ranges: SeriesRange[];
  color: ColorName;
  /** In pixels above the x axis. */
  height: number;
}

function RangeMark({
  scales: { scaleX, plot },
  ranges,
  color,
  height,
}: RangeMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G fill={colors[color]}>
      {ranges.map(({ startSec, endSec }) => (
        <Rect
          key={startSec}
          x={scaleX(startSec)}
          y={plot.bottom - height}
          width={Math.max(1, scaleX(endSec) - scaleX(startSec))}
          height={height}
          rx={Math.min(BAND_RADIUS, height / 2)}
        />
      ))}
    </G>
  );
}
