import type { Round } from '@/types/records';
import { isInRange, type Range } from '../common/numbers';

export interface RoundSetup {
  roundCount: number;
  workSec: number;
  restSec: number;
}

export const ROUND_SETUP_LIMITS: Record<keyof RoundSetup, Range> = {
  roundCount: { min: 1, max: 30 },
  workSec: { min: 30, max: 600 },
  restSec: { min: 0, max: 300 },
};

export const DEFAULT_ROUND_SETUP: RoundSetup = { roundCount: 3, workSec: 180, restSec: 60 };

export const ROUND_PRESETS = [
  { id: 'amateur', setup: DEFAULT_ROUND_SETUP },
  { id: 'tenTwos', setup: { roundCount: 10, workSec: 120, restSec: 60 } },
  { id: 'titleFight', setup: { roundCount: 12, workSec: 180, restSec: 60 } },
] as const;

export const SETUP_FIELDS = ['roundCount', 'workSec', 'restSec'] as const;

export function isValidRoundSetup(setup: RoundSetup): boolean {
  return SETUP_FIELDS.every(
    (field) => Number.isInteger(setup[field]) && isInRange(setup[field], ROUND_SETUP_LIMITS[field]),
  );
}

export function isSameRoundSetup(first: RoundSetup, second: RoundSetup): boolean {
  return SETUP_FIELDS.every((field) => first[field] === second[field]);
}

/** The last round has no rest. */
export function buildRounds({ roundCount, workSec, restSec }: RoundSetup): Round[] {
  return Array.from({ length: roundCount }, (_, index) => ({
    index,
    workSec,
    restSec: index < roundCount - 1 ? restSec : 0,
  }));
}

/** Describes `rounds` by their first round. `roundCount` is 0 for an empty list. */
export function getRoundSetup(rounds: readonly Round[]): RoundSetup {
  const [first, second] = rounds;
  return {
    roundCount: rounds.length,
    workSec: first?.workSec ?? DEFAULT_ROUND_SETUP.workSec,
    restSec: first && second ? first.restSec : DEFAULT_ROUND_SETUP.restSec,
  };
}
