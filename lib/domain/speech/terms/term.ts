import type { Session } from '@/types/records';
import type { Food, FoodQuantity } from '../../nutrition/food';
import type { RoundSetup } from '../../timer/roundSetup';
import type { Match } from '../tokens';

export type Tense = 'past' | 'future';

export type SpokenDay =
  | { offset: number }
  /** `weekday` 0 is Sunday. `weekOffset` counts calendar weeks from the current one. */
  | { weekday: number; tense?: Tense; weekOffset?: number }
  /** `month` 0 is January. */
  | { dayOfMonth: number; month?: number };

export interface SpokenClock {
  minuteOfDay: number;
  /** True for "at six", which can also be 12 hours after `minuteOfDay`. */
  isAmbiguous: boolean;
}

export type Portion = ({ food: Food; quantity: FoodQuantity } | { ml: number }) & {
  isAmountAssumed: boolean;
};

export interface FreeText {
  /** Where a quotation of the text starts, which can be in the filler before the term. */
  quoteStartIndex: number;
}

interface ValueByKind {
  /** `isSpecific` marks words that say more than the type, such as "yoga". They stay in the notes. */
  activity: Pick<Session, 'type' | 'mode'> & { isSpecific: boolean };
  durationSec: number;
  rounds: Partial<RoundSetup>;
  workSec: number;
  restSec: number;
  distanceM: number;
  rpe: number;
  day: SpokenDay;
  /** The usual hour of a part of the day. */
  periodHour: number;
  mealHour: number;
  clock: SpokenClock;
  elapsedSec: number;
  weight: { kg: number; isUnitAssumed: boolean };
  portion: Portion;
  /** The ids of the squad members that a name refers to. Empty for anyone else. */
  person: string[];
  note: FreeText;
  unknown: FreeText;
}

export type TermKind = keyof ValueByKind;

export interface TokenRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Consecutive tokens with one meaning. */
export type Term<Kind extends TermKind = TermKind> = {
  [K in Kind]: TokenRange & { kind: K; value: ValueByKind[K] };
}[Kind];

export const SIZE_KINDS: readonly TermKind[] = ['durationSec', 'rounds', 'distanceM'];
export const TIME_KINDS: readonly TermKind[] = ['day', 'periodHour', 'clock', 'elapsedSec'];

export function createTerms<Kind extends TermKind>(
  kind: Kind,
  startIndex: number,
  matches: Match<ValueByKind[Kind]>[],
): Term[] {
  return matches.map(
    ({ value, nextIndex }) => ({ kind, value, startIndex, endIndex: nextIndex }) as Term,
  );
}

export function filterTerms<Kind extends TermKind>(terms: Term[], kind: Kind): Term<Kind>[] {
  return terms.filter((term) => term.kind === kind) as Term<Kind>[];
}

export function findTerm<Kind extends TermKind>(terms: Term[], kind: Kind): Term<Kind> | undefined {
  return filterTerms(terms, kind)[0];
}

export function hasKind(terms: Term[], kinds: readonly TermKind[]): boolean {
  return terms.some(({ kind }) => kinds.includes(kind));
}
