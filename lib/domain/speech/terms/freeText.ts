import { hasPhraseAt, skipPhrases, type Token } from '../tokens';
import type { Term, TokenRange } from './term';
import { CONNECTIVE_PHRASES, FILLER_PHRASES, SEQUENCE_PHRASES } from './vocabulary';

/** Lists the phrases between `terms`, split at punctuation and at "then", without their outer filler. */
export function listFreeTextTerms(tokens: Token[], terms: Term[]): Term<'note'>[] {
  const ranges: TokenRange[] = [];
  tokens.forEach((_, index) => {
    if (terms.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex)) return;
    const range = ranges.at(-1);
    const startsPhrase =
      tokens[index - 1]?.endsClause || hasPhraseAt(tokens, index, SEQUENCE_PHRASES);
    if (range?.endIndex === index && !startsPhrase) range.endIndex++;
    else ranges.push({ startIndex: index, endIndex: index + 1 });
  });
  return ranges.flatMap((range) => createFreeTextTerm(tokens, range) ?? []);
}

/** Returns null when `range` has only filler. Filler at the end of a clause belongs to the phrase. */
export function createFreeTextTerm(tokens: Token[], range: TokenRange): Term<'note'> | null {
  const scope = tokens.slice(0, range.endIndex);
  const startIndex = skipPhrases(scope, range.startIndex, FILLER_PHRASES);
  if (startIndex >= range.endIndex) return null;
  const endsClause = range.endIndex === tokens.length || scope.at(-1)?.endsClause;
  let endIndex = endsClause ? range.endIndex : startIndex + 1;
  while (skipPhrases(scope, endIndex, FILLER_PHRASES) < range.endIndex) endIndex++;
  const quoteStartIndex = skipPhrases(scope, range.startIndex, CONNECTIVE_PHRASES);
  return { kind: 'note', value: { quoteStartIndex }, startIndex, endIndex };
}

export function sortRanges<T extends TokenRange>(ranges: T[]): T[] {
  return [...ranges].sort((first, second) => first.startIndex - second.startIndex);
}

/** Quotes `selected` from the transcript. Terms that are neighbours in `terms` form one quotation. */
export function quoteTerms(
  { transcript, tokens }: Utterance,
  terms: Term[],
  selected: Term[],
): string[] {
  const ranges: TokenRange[] = [];
  let openRange: TokenRange | null = null;
  for (const term of terms) {
    if (!selected.includes(term)) openRange = null;
    else if (openRange) openRange.endIndex = term.endIndex;
    else {
      const isFreeText = term.kind === 'note' || term.kind === 'unknown';
      openRange = {
        startIndex: isFreeText ? term.value.quoteStartIndex : term.startIndex,
        endIndex: term.endIndex,
      };
      ranges.push(openRange);
    }
  }
  return ranges.map(({ startIndex, endIndex }) =>
    transcript.slice(tokens[startIndex]?.startOffset, tokens[endIndex - 1]?.endOffset),
  );
}

export interface Utterance {
  transcript: string;
  tokens: Token[];
}
