import { isInRange } from '../../common/numbers';
import { GLASS_ML, WATER_RANGE_ML } from '../../nutrition/amounts';
import { matchAmount, matchMeasure } from '../quantities';
import {
  allowPhrase,
  hasPhraseAt,
  hasPhraseBefore,
  listPhrases,
  mapMatches,
  type Match,
  matchPhrase,
  matchValue,
  requirePhrase,
  skipPhrases,
  type Token,
} from '../tokens';
import { createTerms, type Term } from './term';
import { APPROXIMATION_WORDS } from './vocabulary';

interface Volume {
  ml: number;
  isAmountAssumed: boolean;
}

// A container has no fixed size, and a pint and a gallon differ between Britain and America.
const VOLUME_UNITS = [
  { words: 'litres, litre, liters, liter, ltr, l', ml: 1000, isAmountAssumed: false },
  { words: 'ml, mls, mil, mils, millilitres, milliliters', ml: 1, isAmountAssumed: false },
  { words: 'oz, ounces, ounce, fl oz, fluid ounces', ml: 29.5735, isAmountAssumed: false },
  { words: 'pints, pint', ml: 568, isAmountAssumed: true },
  { words: 'gallons, gallon', ml: 3785, isAmountAssumed: true },
  {
    words: 'glasses, glass, big glass, big glasses, cups, cup',
    ml: GLASS_ML,
    isAmountAssumed: true,
  },
  { words: 'bottles, bottle', ml: 500, isAmountAssumed: true },
].map((unit) => ({ ...unit, words: listPhrases(unit.words) }));
const CONTAINER_WORDS = listPhrases('bottle, bottles, glass, glasses');
const WATER_PHRASES = ['water', 'tap water', 'sparkling water'].flatMap((name) => [
  `of ${name}`,
  name,
]);
const WATER_LINKS = [...APPROXIMATION_WORDS, ...listPhrases('intake, was, is, today, so far')];

export function matchVolume(tokens: Token[], index: number): Match<Volume>[] {
  return VOLUME_UNITS.flatMap(({ words, ml: unitMl, isAmountAssumed }) =>
    mapMatches(matchMeasure(tokens, index, words, unitMl), (ml) => ({
      ml: Math.round(ml),
      isAmountAssumed,
    })),
  );
}

/** Matches "a litre of water", "two 500 ml bottles of water" and "water, 2 litres". */
export function matchWaterTerms(tokens: Token[], index: number): Term[] {
  const containers = matchAmount(tokens, index).flatMap((count) =>
    mapMatches(
      requirePhrase(tokens, matchVolume(tokens, count.nextIndex), ['bottles', 'glasses']),
      (volume) => ({ ...volume, ml: Math.round(volume.ml * count.value) }),
    ),
  );
  const volumes = [
    ...containers,
    ...matchSingleUnit(tokens, index),
    ...allowPhrase(tokens, matchVolume(tokens, index), CONTAINER_WORDS),
  ];
  const matches = [
    ...requirePhrase(tokens, volumes, WATER_PHRASES),
    ...matchVolumeAfterName(tokens, index),
  ];
  return createTerms(
    'portion',
    index,
    matches.filter(({ value }) => isInRange(value.ml, WATER_RANGE_ML)),
  );
}

function matchVolumeAfterName(tokens: Token[], index: number): Match<Volume>[] {
  const nameEnd = matchPhrase(tokens, index, ['water']);
  if (nameEnd === null || hasPhraseBefore(tokens, index, ['coconut', 'tonic', 'with', 'in']))
    return [];
  return matchVolume(tokens, skipPhrases(tokens, nameEnd, WATER_LINKS)).filter(
    ({ nextIndex }) => !hasPhraseAt(tokens, nextIndex, ['of']),
  );
}

/** Reads the "bottle" of "bottle of water" as one, at the start of a clause. */
function matchSingleUnit(tokens: Token[], index: number): Match<Volume>[] {
  const startsClause = tokens[index - 1]?.endsClause ?? true;
  return VOLUME_UNITS.flatMap(({ words, ml, isAmountAssumed }) =>
    startsClause
      ? matchValue(
          tokens,
          index,
          words.filter((word) => !word.endsWith('s')),
          { ml, isAmountAssumed },
        )
      : [],
  ).filter(({ value }) => value.ml >= GLASS_ML);
}
