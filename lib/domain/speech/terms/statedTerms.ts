import { hasPhraseAt, hasPhraseBefore, listPhrases, skipPhrases, type Token } from '../tokens';
import { SIZE_KINDS, type Term, TIME_KINDS } from './term';
import { FILLER_PHRASES, NEGATION_PHRASES, PARTITIVE_PHRASES } from './vocabulary';
import { WEIGHT_PREFIXES } from './weightTerms';

const CORRECTION_PHRASES = listPhrases(
  'no, sorry, wait, i mean, actually, make that, make it, scratch that',
);
const RATE_SUFFIXES = listPhrases(
  'pace, per, a mile, a k, mile pace, miles, late, early, sleep, of sleep, warm up, warmup, cool down',
);

const REFERENCE_DAY_PREFIXES = listPhrases(
  'from, from last, from this, than, since, until, till, by, ready for, fight, fight on',
);
const REFERENCE_ACTIVITY_PREFIXES = ['after', 'before', 'during'].flatMap((word) => [
  word,
  `${word} my`,
  `${word} the`,
]);
const REFERENCE_CLOCK_PREFIXES = listPhrases('up at, bed at, finished at, until, till, by');

/** Removes the terms whose context changes their meaning. Their words become free text. */
export function keepStatedTerms(tokens: Token[], terms: Term[]): Term[] {
  return terms.flatMap((term, position) => {
    const [previous, next] = [terms[position - 1], terms[position + 1]];
    if (next && isCorrection(tokens, term, next)) return [];
    if (previous && isCorrection(tokens, previous, term))
      return [{ ...term, startIndex: previous.startIndex }];
    const gap = tokens.slice(previous?.endIndex ?? 0, term.startIndex);
    if (['activity', 'weight', 'portion'].includes(term.kind) && endsWithNegation(gap)) return [];
    if (term.kind === 'activity' && isSkippedItem(tokens, term, previous, next)) return [];
    if (term.kind === 'activity' && isReferenceActivity(tokens, term, next)) return [];
    if (term.kind === 'weight' && !isBodyWeight(tokens, term, previous, next)) return [];
    if (SIZE_KINDS.includes(term.kind) && isPartial(tokens, term, gap)) return [];
    if (isReferenceTime(tokens, term, previous)) return [];
    return isRangeBound(tokens, term, gap) ? [] : [term];
  });
}

/** "Five k, sorry, six k". */
function isCorrection(tokens: Token[], first: Term, second: Term): boolean {
  return (
    first.kind === second.kind &&
    first.kind !== 'activity' &&
    first.endIndex < second.startIndex &&
    skipPhrases(tokens, first.endIndex, CORRECTION_PHRASES) === second.startIndex
  );
}

function endsWithNegation(gap: Token[]): boolean {
  return gap.some(
    (_, index) =>
      hasPhraseBefore(gap, index + 1, NEGATION_PHRASES) &&
      skipPhrases(gap, index + 1, FILLER_PHRASES) === gap.length &&
      !gap.slice(index).some(({ endsClause }) => endsClause),
  );
}

/** "Skipped" is rope work, except in "skipped breakfast" and "skipped my run". */
function isSkippedItem(tokens: Token[], term: Term, previous?: Term, next?: Term): boolean {
  const isObject = (verb?: Term, object?: Term): boolean =>
    verb !== undefined &&
    (object?.kind === 'activity' || object?.kind === 'mealHour') &&
    hasPhraseBefore(tokens, verb.endIndex, ['skipped', 'skipping', 'skip']) &&
    skipPhrases(tokens, verb.endIndex, ['my', 'the']) === object.startIndex &&
    (tokens[verb.startIndex]?.text === 'skipped' || object.kind === 'mealHour');
  return isObject(term, next) || isObject(previous, term);
}

/** "A shake after my run" logs no run, unless a size follows, as in "after my run of 5 km". */
function isReferenceActivity(
  tokens: Token[],
  { startIndex, endIndex }: Term,
  next?: Term,
): boolean {
  const hasSize =
    next !== undefined &&
    SIZE_KINDS.includes(next.kind) &&
    !tokens[endIndex - 1]?.endsClause &&
    skipPhrases(tokens, endIndex, ['of', 'for']) === next.startIndex;
  return !hasSize && hasPhraseBefore(tokens, startIndex, REFERENCE_ACTIVITY_PREFIXES);
}

/** Without a word such as "weighed", a weight beside a lift or beside free text is a load or a target. */
function isBodyWeight(tokens: Token[], term: Term, previous?: Term, next?: Term): boolean {
  const followsSquadMember = previous?.kind === 'person' && previous.value.length > 0;
  // The last digit of "weighed 68 9" is probably a decimal, and so 68 is not the weight.
  const following = tokens[term.endIndex];
  const hasLooseDigit =
    following?.isPlural === false &&
    !tokens[term.endIndex - 1]?.endsClause &&
    (following.endsClause || term.endIndex + 1 === (next?.startIndex ?? tokens.length));
  if (followsSquadMember || hasLooseDigit) return false;
  if (hasPhraseAt(tokens, term.startIndex, WEIGHT_PREFIXES)) return true;
  if (
    [previous, next].some((other) => other?.kind === 'activity' && other.value.type === 'strength')
  )
    return false;
  const gap = tokens.slice(previous?.endIndex ?? 0, term.startIndex);
  const clauseStart = gap.map(({ endsClause }) => endsClause).lastIndexOf(true) + 1;
  const endsPhrase =
    tokens[term.endIndex - 1]?.endsClause ||
    term.endIndex === (next?.startIndex ?? tokens.length) ||
    tokens[term.endIndex]?.value !== undefined ||
    hasPhraseAt(tokens, term.endIndex, FILLER_PHRASES);
  return endsPhrase && skipPhrases(gap, clauseStart, FILLER_PHRASES) === gap.length;
}

/** "The last two rounds", "6 x 400 m" and "seven minute miles". */
function isPartial(tokens: Token[], term: Term, gap: Token[]): boolean {
  const isRate =
    !tokens[term.endIndex - 1]?.endsClause && hasPhraseAt(tokens, term.endIndex, RATE_SUFFIXES);
  return isRate || hasPhraseBefore(gap, gap.length, PARTITIVE_PHRASES);
}

/** "Sore from yesterday", "got up at six" and "pads in an hour" give neither a start nor a duration. */
function isReferenceTime(
  tokens: Token[],
  { kind, startIndex, endIndex }: Term,
  previous?: Term,
): boolean {
  if (kind === 'durationSec')
    return (
      previous?.kind === 'activity' &&
      previous.value.type !== 'roadwork' &&
      previous.endIndex === startIndex - 1 &&
      hasPhraseBefore(tokens, startIndex, ['in'])
    );
  if (kind === 'clock')
    return (
      hasPhraseBefore(tokens, startIndex, REFERENCE_CLOCK_PREFIXES) ||
      hasPhraseAt(tokens, endIndex, ['pace', 'per'])
    );
  return TIME_KINDS.includes(kind) && hasPhraseBefore(tokens, startIndex, REFERENCE_DAY_PREFIXES);
}

/** "Thirty or forty minutes" and "RPE seven or eight" state no single value. */
function isRangeBound(tokens: Token[], term: Term, gap: Token[]): boolean {
  const lowerBound = gap.at(hasPhraseBefore(gap, gap.length, ['or', 'to']) ? -2 : -1);
  const isUpperBound =
    tokens[term.startIndex]?.value !== undefined &&
    lowerBound?.isPlural === false &&
    !lowerBound.endsClause;
  const isLowerBound =
    hasPhraseAt(tokens, term.endIndex, ['or']) && tokens[term.endIndex + 1]?.value !== undefined;
  return isUpperBound || isLowerBound;
}
