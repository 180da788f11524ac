import { addTrailingSeconds, matchDurationSec, matchNumber } from '../speech/quantities';
import {
  mapMatches,
  type Match,
  matchPhrase,
  matchValue,
  requirePhrase,
  skipPhrase,
  type Token,
} from '../speech/tokens';
import { ROUND_SETUP_LIMITS, type RoundSetup } from './roundSetup';

type ClauseMatch = Match<Partial<RoundSetup>>;

const ROUND_WORDS = ['rounds', 'round', 'rounder', 'sets'];
const TIMES_WORDS = ['by', 'x', 'times', 'buy', 'bye', 'lots of'];
const WORK_SUFFIXES = [
  ...ROUND_WORDS,
  'a round',
  'per round',
  'each',
  'long',
  'on',
  'of work',
  'work',
];
const REST_WORDS = [
  'rest',
  'rests',
  'wrest',
  'resting',
  'break',
  'breaks',
  'brake',
  'breather',
  'recovery',
];
const REST_SUFFIXES = [...REST_WORDS, 'of rest', 'off', 'in between', 'between'];
const NO_REST_PHRASES = [
  ...['no', 'without', 'without a'].flatMap((negation) =>
    REST_WORDS.map((word) => `${negation} ${word}`),
  ),
  'back to back',
  'straight through',
  'non stop',
  'nonstop',
];

/** Lists every reading of one clause at `index`: a round count, a round length or a rest. */
export function matchSetupClause(tokens: Token[], index: number): ClauseMatch[] {
  return [
    ...mapMatches(matchRestSec(tokens, index), (restSec) => ({ restSec })),
    ...matchNumber(tokens, index).flatMap((count) => matchCountClause(tokens, count)),
    ...mapMatches(
      requirePhrase(tokens, matchDurationSec(tokens, index), WORK_SUFFIXES),
      (workSec) => ({ workSec }),
    ),
    ...matchMergedDigits(tokens, index),
    ...matchValue(tokens, index, TIMES_WORDS, null).flatMap(({ nextIndex }) =>
      mapMatches(matchNumber(tokens, nextIndex), (roundCount) => ({ roundCount })),
    ),
  ];
}

export function matchCountClause(
  tokens: Token[],
  { value: roundCount, nextIndex }: Match<number>,
): ClauseMatch[] {
  const addCount = (lengths: Match<number>[]): ClauseMatch[] =>
    mapMatches(lengths, (workSec) => ({ roundCount, workSec }));

  const timesEnd = matchPhrase(tokens, nextIndex, TIMES_WORDS);
  if (timesEnd !== null) return addCount(matchWorkSec(tokens, timesEnd));

  const roundsEnd = matchPhrase(tokens, nextIndex, [...ROUND_WORDS, 'of them', 'of those']);
  if (roundsEnd !== null) {
    return [
      ...addCount(matchDurationSec(tokens, roundsEnd)),
      { value: { roundCount }, nextIndex: roundsEnd },
      ...addCount(
        matchWorkSec(
          tokens,
          skipPhrase(tokens, roundsEnd, ['of', 'at', 'for', 'each', ...TIMES_WORDS]),
        ),
      ),
      ...addCount(matchWorkSec(tokens, roundsEnd)),
    ];
  }
  return addCount([
    ...mapMatches(matchNumber(tokens, nextIndex, true), (value) => inferSeconds(value, 'workSec')),
    ...requirePhrase(tokens, matchDurationSec(tokens, nextIndex), ROUND_WORDS),
  ]);
}

/** Recognizers can write "six threes" as "63s", "63", "6:3" or "6 3". */
export function matchMergedDigits(tokens: Token[], index: number): ClauseMatch[] {
  return [1, 2].flatMap((tokenCount) => {
    const text = tokens
      .slice(index, index + tokenCount)
      .map((token) => token.text)
      .join(':');
    const digits = /^(\d{1,2}):?([1-5])s?$/.exec(text);
    if (!digits) return [];
    return [
      {
        value: { roundCount: Number(digits[1]), workSec: Number(digits[2]) * 60 },
        nextIndex: index + tokenCount,
      },
    ];
  });
}

function matchWorkSec(tokens: Token[], index: number): Match<number>[] {
  const lengths = matchLengthSec(tokens, index, 'workSec');
  return [...requirePhrase(tokens, lengths, WORK_SUFFIXES), ...lengths];
}

export function matchRestSec(tokens: Token[], index: number): Match<number>[] {
  const prefixEnd = matchPhrase(tokens, index, REST_WORDS);
  if (prefixEnd !== null)
    return matchLengthSec(tokens, skipPhrase(tokens, prefixEnd, ['of', 'for', 'is']), 'restSec');
  return [
    ...matchValue(tokens, index, NO_REST_PHRASES, 0),
    ...requirePhrase(tokens, matchLengthSec(tokens, index, 'restSec'), REST_SUFFIXES),
    // In "six by three, minute rest" the number before "minute" is the round length.
    ...requirePhrase(tokens, matchValue(tokens, index, ['minute'], 60), REST_SUFFIXES),
  ];
}

function matchLengthSec(
  tokens: Token[],
  index: number,
  field: 'workSec' | 'restSec',
): Match<number>[] {
  const numbers = matchNumber(tokens, index);
  return [
    ...matchDurationSec(tokens, index),
    ...mapMatches([...numbers, ...matchNumber(tokens, index, true)], (value) =>
      inferSeconds(value, field),
    ),
    ...mapMatches(numbers, (minutes) => minutes * 60).flatMap((match) =>
      addTrailingSeconds(tokens, match),
    ),
  ];
}

/** A number without a unit is minutes when that fits the field's limit, and seconds otherwise. */
function inferSeconds(value: number, field: 'workSec' | 'restSec'): number {
  return value * 60 <= ROUND_SETUP_LIMITS[field].max ? value * 60 : value;
}
