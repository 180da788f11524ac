import type { WeightUnit } from '@/types/records';
import { matchDecimal } from '../quantities';
import {
  hasPhraseAt,
  hasPhraseBefore,
  isHomophone,
  matchPhrase,
  splitTokens,
  type Token,
} from '../tokens';
import { matchPersonTerms, type SquadMember } from './personTerms';
import { keepStatedTerms } from './statedTerms';
import type { Term } from './term';
import { matchTimeTerms } from './timeTerms';
import { matchTrainingTerms } from './trainingTerms';
import { IDIOMS, RPE_WORDS } from './vocabulary';
import { matchWaterTerms } from './waterTerms';
import { matchWeightTerms } from './weightTerms';

export interface ScanOptions {
  weightUnit: WeightUnit;
  squad: SquadMember[];
}

const DEFAULT_OPTIONS: ScanOptions = { weightUnit: 'kg', squad: [] };

/** In a log, "ate", "for" and "to" are words, except where only a number fits. */
export function splitLogTokens(transcript: string): Token[] {
  return splitTokens(transcript).map((token, index, tokens) => {
    if (!isHomophone(token)) return token;
    const next = tokens[index + 1];
    const isRating =
      hasPhraseBefore(tokens, index, RPE_WORDS) &&
      (!next || token.endsClause || token.text === 'ate');
    const isNumber =
      isRating || hasPhraseAt(tokens, index + 1, ['out of', 'threes', 'twos', '3s', '2s']);
    return isNumber ? token : { ...token, value: undefined, isPlural: undefined };
  });
}

/** Lists the terms that have a value, from left to right. The longest reading wins. */
export function scanTerms(
  tokens: Token[],
  { weightUnit, squad }: ScanOptions = DEFAULT_OPTIONS,
): Term[] {
  const candidates = tokens.map((_, index) =>
    [
      ...matchTrainingTerms(tokens, index),
      ...matchTimeTerms(tokens, index).filter((term) => !spansPunctuation(tokens, term)),
      ...matchWeightTerms(tokens, index, weightUnit),
      ...matchWaterTerms(tokens, index),
      ...matchPersonTerms(tokens, index, squad),
    ].sort((first, second) => second.endIndex - first.endIndex),
  );

  /** In "at six, twenty minutes", the reading 6:20 takes the first word of the next term. */
  function overlapsNextTerm(term: Term, shorter: Term): boolean {
    const minEndIndex = term.kind === 'person' ? term.endIndex : term.endIndex + 1;
    return candidates
      .slice(shorter.endIndex, term.endIndex)
      .some(([next]) => next && next.endIndex >= minEndIndex);
  }

  const terms: Term[] = [];
  for (let index = 0; index < tokens.length;) {
    const readings = candidates[index] ?? [];
    const term = readings.find(
      (reading) =>
        !readings.some((other) => other.kind === reading.kind && overlapsNextTerm(reading, other)),
    );
    const idiomEnd = matchPhrase(tokens, index, IDIOMS);
    if (term && term.endIndex > (idiomEnd ?? 0)) {
      terms.push(term);
      index = term.endIndex;
    } else {
      // A rejected number is skipped whole, so that "forty five rounds" is not read as five rounds.
      index = idiomEnd ?? matchDecimal(tokens, index)[0]?.nextIndex ?? index + 1;
    }
  }
  return keepStatedTerms(tokens, terms);
}

/** "Seventy and a half, ten rounds" does not contain the time "half ten". */
function spansPunctuation(tokens: Token[], { startIndex, endIndex }: Term): boolean {
  return tokens.slice(startIndex, endIndex - 1).some(({ endsClause }) => endsClause);
}
