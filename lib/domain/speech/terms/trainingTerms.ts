import { METERS_PER_UNIT } from '../../common/distance';
import { MAX_SESSION_SEC } from '../../common/limits';
import { isInRange, type Range } from '../../common/numbers';
import { RPE_RANGE } from '../../session/session';
import {
  DEFAULT_ROUND_SETUP,
  isValidRoundSetup,
  ROUND_SETUP_LIMITS,
  type RoundSetup,
} from '../../timer/roundSetup';
import { matchCountClause, matchMergedDigits, matchRestSec } from '../../timer/roundSetupClauses';
import {
  addTrailingSeconds,
  matchDecimal,
  matchDurationSec,
  matchHoursSec,
  matchMeasure,
  matchNumber,
} from '../quantities';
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
  skipPhrase,
  skipPhrases,
  type Token,
} from '../tokens';
import { createTerms, type Term } from './term';
import { ACTIVITIES, APPROXIMATION_WORDS, RPE_WORDS } from './vocabulary';

const DURATION_RANGE_SEC = { min: 60, max: MAX_SESSION_SEC };
const DISTANCE_RANGE_M = { min: 100, max: 300_000 };
const MAX_BARE_WORK_MIN = 5;
const MAX_UNLINKED_WORK_SEC = 180;
// "1:05" is hours and minutes, and "24:30" is minutes and seconds.
const MAX_CLOCK_HOURS = 3;

const KM_WORDS = listPhrases('k, ks, km, kms, kay, kilometres, kilometre, kilometers, kilometer');
const MILE_WORDS = listPhrases('miles, mile, miler, mi');
const METER_WORDS = listPhrases('m, metres, meters, metre, meter');
const RPE_PREFIXES = [
  ...RPE_WORDS,
  ...listPhrases('rate it, rated it, give it, call it, felt like a, felt like an'),
];
const RPE_LINKS = [...APPROXIMATION_WORDS, ...listPhrases('of, was, is, at, a, an, solid')];
const RPE_SUFFIXES = listPhrases('out of ten, out of 10, outta ten, outta 10');

export function matchTrainingTerms(tokens: Token[], index: number): Term[] {
  const activities = ACTIVITIES.flatMap(({ phrases, value }) =>
    matchValue(tokens, index, phrases, value),
  );
  const roundLengths = requirePhrase(tokens, matchDurationSec(tokens, index), [
    'rounds',
    'each',
    'a round',
    'per round',
  ]);
  // In a log, "twenty minutes recovery" is a session.
  const rests = matchRestSec(tokens, index).filter(({ nextIndex }) =>
    tokens.slice(index, nextIndex).every(({ text }) => text !== 'recovery'),
  );
  return [
    ...createTerms('activity', index, allowPhrase(tokens, activities, ['work'])),
    ...createTerms('rounds', index, matchRounds(tokens, index)),
    ...createTerms('workSec', index, filterRange(roundLengths, ROUND_SETUP_LIMITS.workSec)),
    ...createTerms('restSec', index, filterRange(rests, ROUND_SETUP_LIMITS.restSec)),
    ...createTerms('distanceM', index, matchDistanceM(tokens, index)),
    ...createTerms(
      'durationSec',
      index,
      filterRange(matchSessionSec(tokens, index), DURATION_RANGE_SEC),
    ),
    ...createTerms('rpe', index, filterRange(matchRpe(tokens, index), RPE_RANGE)),
  ];
}

/** Keeps the integers in `range`. */
function filterRange(matches: Match<number>[], range: Range): Match<number>[] {
  return matches.filter(({ value }) => Number.isInteger(value) && isInRange(value, range));
}

/** Uses the timer's grammar without its guesses, because in a log the next number can be anything. */
function matchRounds(tokens: Token[], index: number): Match<Partial<RoundSetup>>[] {
  const merged = /^\d+[23]s$/.test(tokens[index]?.text ?? '')
    ? matchMergedDigits(tokens, index)
    : [];
  const counted = matchNumber(tokens, index)
    .filter(
      ({ nextIndex }) =>
        !tokens[nextIndex - 1]?.endsClause &&
        !hasPhraseAt(tokens, nextIndex, ['sets', 'of', 'rounds of toast']),
    )
    .flatMap((count) =>
      matchCountClause(tokens, count).filter((match) =>
        isRoundLengthCertain(tokens, count.nextIndex, match),
      ),
    );
  return [...counted, ...merged].filter(({ value }) =>
    isValidRoundSetup({ ...DEFAULT_ROUND_SETUP, ...value }),
  );
}

function isRoundLengthCertain(
  tokens: Token[],
  countEndIndex: number,
  { value: { workSec }, nextIndex }: Match<Partial<RoundSetup>>,
): boolean {
  if (workSec === undefined) return true;
  // "10 x 100" and "3 x 1 k" are repetitions.
  const last = tokens[nextIndex - 1];
  const isRepetition =
    (last?.value ?? 0) > MAX_BARE_WORK_MIN ||
    hasPhraseAt(tokens, nextIndex, [...KM_WORDS, ...MILE_WORDS]);
  if (last?.isPlural === false && nextIndex === countEndIndex + 2 && isRepetition) return false;
  if (!hasPhraseAt(tokens, countEndIndex, ['rounds', 'round'])) return true;
  if (hasPhraseAt(tokens, countEndIndex + 1, ['of', 'x'])) return true;
  const endsWithBareNumber = tokens
    .slice(countEndIndex, nextIndex)
    .every(({ text, isPlural }) => !isPlural && !/^(min|sec)/.test(text));
  return !endsWithBareNumber && workSec <= MAX_UNLINKED_WORK_SEC;
}

function matchDistanceM(tokens: Token[], index: number): Match<number>[] {
  return [
    ...matchMeasure(tokens, index, KM_WORDS, METERS_PER_UNIT.km),
    ...matchMeasure(tokens, index, MILE_WORDS, METERS_PER_UNIT.mi),
    ...matchMeasure(tokens, index, METER_WORDS, 1),
  ].filter(({ value }) => isInRange(value, DISTANCE_RANGE_M));
}

function matchSessionSec(tokens: Token[], index: number): Match<number>[] {
  const followsIn = hasPhraseBefore(tokens, index, ['in', 'took', 'time']);
  const followsDistance = hasPhraseAt(tokens, index - (followsIn ? 2 : 1), [
    ...KM_WORDS,
    ...MILE_WORDS,
  ]);
  const clock = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(tokens[index]?.text ?? '');
  if (clock) {
    const [first, second] = [Number(clock[1]), Number(clock[2])];
    const hasHours = clock[3] !== undefined || first <= MAX_CLOCK_HOURS;
    const value = (first * 60 + second) * (hasHours ? 60 : 1) + Number(clock[3] ?? 0);
    return followsIn || first > (followsDistance ? 12 : 23)
      ? [{ value, nextIndex: index + 1 }]
      : [];
  }
  const durations = [...matchHoursSec(tokens, index), ...matchDurationSec(tokens, index)];
  if (durations.length > 0 || !followsIn || !followsDistance)
    return mapMatches(durations, Math.round);
  const minutes = mapMatches(
    matchNumber(tokens, index).filter(({ value }) => Number.isInteger(value) && value < 100),
    (count) => count * 60,
  );
  return [...minutes.flatMap((match) => addTrailingSeconds(tokens, match)), ...minutes];
}

function matchRpe(tokens: Token[], index: number): Match<number>[] {
  // "I'd say a seven" has no other reading at the end of a clause.
  const endsClause = tokens[index + 1]?.endsClause || index + 2 === tokens.length;
  const prefixEnd = matchPhrase(
    tokens,
    index,
    endsClause ? [...RPE_PREFIXES, 'a', 'an'] : RPE_PREFIXES,
  );
  const numberIndex = prefixEnd === null ? index : skipPhrases(tokens, prefixEnd, RPE_LINKS);
  const fraction = /^(\d+)\/10$/.exec(tokens[numberIndex]?.text ?? '');
  if (fraction)
    return [
      { value: Number(fraction[1]), nextIndex: skipPhrase(tokens, numberIndex + 1, RPE_WORDS) },
    ];
  // Only the longest reading counts, so that "seven and a half" is not read as 7.
  const numbers = matchDecimal(tokens, numberIndex).slice(0, 1);
  if (prefixEnd !== null) return allowPhrase(tokens, numbers, RPE_SUFFIXES);
  return [
    ...allowPhrase(tokens, requirePhrase(tokens, numbers, RPE_SUFFIXES), RPE_WORDS),
    ...requirePhrase(tokens, numbers, RPE_WORDS).filter(
      ({ nextIndex }) => tokens[nextIndex]?.value === undefined,
    ),
  ];
}
