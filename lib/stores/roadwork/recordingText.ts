import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getDistanceQuantity } from '@/lib/domain/common/distance';
import { formatClock } from '@/lib/domain/common/duration';
import { formatQuantity } from '@/lib/domain/common/weight';
import type { IntervalLength, IntervalSetup } from '@/lib/domain/roadwork/intervalPlan';
import type { IntervalProgress } from '@/lib/domain/roadwork/recording/intervalProgress';
import type { LiveMetrics } from '@/lib/domain/roadwork/recording/liveMetrics';
import type { Recording } from '@/lib/domain/roadwork/recording/recording';
import type { DistanceUnit } from '@/types/records';

export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  return formatQuantity(getDistanceQuantity(distanceM, unit));
}

export function formatIntervalLength({ unit, amount }: IntervalLength): string {
  return unit === 'sec' ? formatClock(amount) : getText('roadwork.intervals.meters', { amount });
}

export function formatEfforts({ repeatCount, effort }: IntervalSetup): string {
  return `${repeatCount} × ${formatIntervalLength(effort)}`;
}

export function getStepTitle({ step, repeatCount }: IntervalProgress): string {
  return step.kind === 'effort'
    ? getText('roadwork.intervals.effortOf', { number: step.repeatNumber, total: repeatCount })
    : getText(`roadwork.intervals.steps.${step.kind}`);
}

/** Returns, for example, "Run · 2.40 km", "Effort 2 of 6 · 2.40 km" or "Paused". */
export function getRecordingTitle(
  { mode }: Recording,
  { state, distanceM }: LiveMetrics,
  progress: IntervalProgress | null,
  unit: DistanceUnit,
): string {
  const pauseText = state !== 'recording' && getText(`roadwork.live.states.${state}`);
  const stepText = state !== 'paused' && progress && getStepTitle(progress);
  return joinDetails(
    stepText || pauseText || getText(`common.modes.${mode}`),
    distanceM !== null && formatDistance(distanceM, unit),
  );
}
