import { listWords } from '../../nutrition/searchTerms';
import {
  containsPhrase,
  hasPhraseAt,
  hasPhraseBefore,
  listPhrases,
  matchValue,
  type Token,
} from '../tokens';
import { createTerms, type Term } from './term';
import { FILLER_PHRASES } from './vocabulary';

export interface SquadMember {
  userId: string;
  name: string;
}

const LOOKBEHIND_TOKEN_COUNT = 6;
const BOXING_WORDS = listPhrases(
  'sparred, sparring, spar, rounds, threes, twos, 3s, 2s, pads, mitts',
);
const SQUAD_PHRASES = listPhrases(
  'everyone, everybody, squad, whole squad, team, whole team, all fighters, all the fighters',
);

/** A name that two squad members share refers to neither. */
export function matchPersonTerms(tokens: Token[], index: number, squad: SquadMember[]): Term[] {
  const isCapitalized = tokens[index]?.isCapitalized;
  if (!isCapitalized && hasPhraseAt(tokens, index, FILLER_PHRASES)) return [];
  const lengths = squad.map(({ name }) => countNameTokens(tokens, index, listWords(name)));
  const maxLength = Math.max(1, ...lengths);
  const ids = squad
    .filter((_, position) => lengths[position] === maxLength)
    .map(({ userId }) => userId);
  if (ids.length === 1)
    return createTerms('person', index, [{ value: ids, nextIndex: index + maxLength }]);
  // Recognizers also capitalize foods, as in "granola with Greek yogurt".
  const followsBoxing = containsPhrase(
    tokens.slice(Math.max(0, index - LOOKBEHIND_TOKEN_COUNT), index),
    BOXING_WORDS,
  );
  if (
    isCapitalized &&
    followsBoxing &&
    hasPhraseBefore(tokens, index, ['with', 'against', 'sparred', 'vs'])
  ) {
    const hasSurname = !tokens[index]?.endsClause && tokens[index + 1]?.isCapitalized;
    const nameLengths = hasSurname ? [2, 1] : [1];
    return createTerms(
      'person',
      index,
      nameLengths.map((length) => ({ value: [], nextIndex: index + length })),
    );
  }
  if (squad.length === 0) return [];
  return createTerms(
    'person',
    index,
    matchValue(
      tokens,
      index,
      SQUAD_PHRASES,
      squad.map(({ userId }) => userId),
    ),
  );
}

/** Counts the tokens from `index` that are the whole name, or one word of it. */
function countNameTokens(tokens: Token[], index: number, nameWords: string[]): number {
  const spokenWords = tokens
    .slice(index, index + nameWords.length)
    .map(({ text }) => listWords(text).join(''));
  if (spokenWords.join(' ') === nameWords.join(' ')) return nameWords.length;
  return nameWords.includes(spokenWords[0] ?? '') ? 1 : 0;
}
