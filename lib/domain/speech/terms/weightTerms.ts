import type { WeightUnit } from '@/types/records';
import { isInRange } from '../../common/numbers';
import { BODY_WEIGHT_RANGE_KG, KG_PER_LB, LB_PER_STONE } from '../../common/weight';
import { addFraction, matchDecimal, matchNumber } from '../quantities';
import {
  allowPhrase,
  hasPhraseBefore,
  listPhrases,
  mapMatches,
  type Match,
  matchPhrase,
  requirePhrase,
  skipPhrase,
  skipPhrases,
  type Token,
} from '../tokens';
import { createTerms, type Term } from './term';
import { APPROXIMATION_WORDS } from './vocabulary';

export const KG_WORDS = listPhrases('kg, kgs, kilos, kilo, kilograms, kilogram');
export const LB_WORDS = listPhrases('lb, lbs, pounds, pound');
const STONE_WORDS = listPhrases('stone, stones, st');
export const WEIGHT_PREFIXES = listPhrases(
  'weighed, weigh, weighing, weight, wade, wait was, scale, scales, tipped the scales, came in at, came out at',
);
const DECIMAL_PREFIXES = listPhrases('woke up, woke up at, i was, im, im at');
const WEIGHT_LINKS = [
  ...APPROXIMATION_WORDS,
  ...listPhrases(
    'in, at, was, is, of, said, says, say, read, showed, myself, me, had, i, came, down to, up to, today, this morning',
  ),
];
// A boxer's weight without a unit is usually kilograms below this number and pounds above it.
const UNIT_THRESHOLD = 100;

export function matchWeightTerms(tokens: Token[], index: number, unit: WeightUnit): Term[] {
  const prefixEnd = matchPhrase(tokens, index, WEIGHT_PREFIXES);
  const numberIndex = prefixEnd === null ? index : skipPhrases(tokens, prefixEnd, WEIGHT_LINKS);
  const numbers = [
    ...matchShortHundreds(tokens, numberIndex),
    ...matchDecimal(tokens, numberIndex),
  ];
  const statedKg = [
    ...requirePhrase(tokens, numbers, KG_WORDS),
    ...mapMatches(requirePhrase(tokens, numbers, LB_WORDS), (lb) => lb * KG_PER_LB),
    ...requirePhrase(tokens, numbers, STONE_WORDS).flatMap((stones) =>
      matchStoneKg(tokens, stones),
    ),
  ];
  const hasDecimals = /\.\d$/.test(String(numbers[0]?.value));
  const hasCue =
    prefixEnd !== null || (hasDecimals && hasPhraseBefore(tokens, index, DECIMAL_PREFIXES));
  const weights =
    statedKg.length > 0 || !hasCue
      ? mapMatches(statedKg, (kg) => ({ kg, isUnitAssumed: false }))
      : numbers.flatMap((number) => applyUnit(tokens, number, unit));
  return createTerms(
    'weight',
    index,
    allowPhrase(tokens, weights, ['on the scales', 'on the scale']).filter(({ value }) =>
      isInRange(value.kg, BODY_WEIGHT_RANGE_KG),
    ),
  );
}

function applyUnit(
  tokens: Token[],
  number: Match<number>,
  unit: WeightUnit,
): Match<Term<'weight'>['value']>[] {
  if (unit === 'st')
    return mapMatches(matchStoneKg(tokens, number), (kg) => ({
      kg,
      isUnitAssumed: !Number.isInteger(number.value),
    }));
  const usualUnit = number.value < UNIT_THRESHOLD ? 'kg' : 'lb';
  return mapMatches([number], (amount) => ({
    kg: unit === 'kg' ? amount : amount * KG_PER_LB,
    isUnitAssumed: unit !== usualUnit,
  }));
}

function matchStoneKg(
  tokens: Token[],
  { value: stones, nextIndex }: Match<number>,
): Match<number>[] {
  const pounds = [
    ...requirePhrase(
      tokens,
      matchDecimal(tokens, skipPhrase(tokens, nextIndex, ['and'])),
      LB_WORDS,
    ),
    ...(tokens[nextIndex - 1]?.endsClause ? [] : matchDecimal(tokens, nextIndex)),
    { value: 0, nextIndex },
  ].filter(({ value }) => value < LB_PER_STONE);
  return mapMatches(pounds, (lb) => (stones * LB_PER_STONE + lb) * KG_PER_LB);
}

/** Matches "one forty seven" and "one oh five", and "1:47", which recognizers write for the first. */
function matchShortHundreds(tokens: Token[], index: number): Match<number>[] {
  const digits = /^([12]):(\d\d)$/.exec(tokens[index]?.text ?? '');
  if (digits)
    return addFraction(tokens, { value: Number(`${digits[1]}${digits[2]}`), nextIndex: index + 1 });
  const hundreds = tokens[index]?.value;
  if (hundreds !== 1 && hundreds !== 2) return [];
  const remainderIndex = skipPhrase(tokens, index + 1, ['oh', 'o']);
  const range = remainderIndex > index + 1 ? { min: 1, max: 9.9 } : { min: 10, max: 99.9 };
  return matchNumber(tokens, remainderIndex)
    .filter(({ value }) => isInRange(value, range))
    .flatMap(({ value, nextIndex }) =>
      addFraction(tokens, { value: hundreds * 100 + value, nextIndex }),
    );
}
