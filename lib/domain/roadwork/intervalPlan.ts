import type { ApiSchemas, IntervalPlan } from '@/types/records';
import type { Range } from '../common/numbers';

export type IntervalLength = IntervalPlan['effort'];
export type IntervalResult = ApiSchemas['IntervalResult'];
export type IntervalSetup = Omit<IntervalPlan, 'id' | 'name'>;

export interface IntervalStep extends IntervalLength {
  kind: IntervalResult['kind'];
  /** 1-based for an effort and its recovery, otherwise 0. */
  repeatNumber: number;
}

export const REPEAT_COUNT_RANGE: Range = { min: 1, max: 50 };
export const EASY_STEP_RANGE_SEC: Range = { min: 0, max: 3600 };
export const LENGTH_UNITS = ['sec', 'm'] as const;

/** The lengths that the builder offers. The increment grows with the length. */
export const LENGTH_OPTIONS: Record<IntervalLength['unit'], number[]> = {
  sec: [...listSequence(10, 55, 5), ...listSequence(60, 285, 15), ...listSequence(300, 3600, 60)],
  m: [
    ...listSequence(50, 350, 50),
    ...listSequence(400, 1900, 100),
    ...listSequence(2000, 20_000, 500),
  ],
};

export const DEFAULT_INTERVAL_SETUP: IntervalSetup = {
  warmUpSec: 600,
  repeatCount: 6,
  effort: { unit: 'sec', amount: 180 },
  recovery: { unit: 'sec', amount: 60 },
  coolDownSec: 300,
};

/** Lists the steps in order. The last effort has no recovery, and a step of length 0 is omitted. */
export function listIntervalSteps({
  warmUpSec,
  repeatCount,
  effort,
  recovery,
  coolDownSec,
}: IntervalSetup): IntervalStep[] {
  const steps: IntervalStep[] = [
    { kind: 'warm_up', repeatNumber: 0, unit: 'sec', amount: warmUpSec },
  ];
  for (let repeatNumber = 1; repeatNumber <= repeatCount; repeatNumber++) {
    steps.push({ kind: 'effort', repeatNumber, ...effort });
    if (repeatNumber < repeatCount) steps.push({ kind: 'recovery', repeatNumber, ...recovery });
  }
  steps.push({ kind: 'cool_down', repeatNumber: 0, unit: 'sec', amount: coolDownSec });
  return steps.filter(({ amount }) => amount > 0);
}

function listSequence(first: number, last: number, increment: number): number[] {
  return Array.from(
    { length: (last - first) / increment + 1 },
    (_, index) => first + index * increment,
  );
}
