export interface Token {
  text: string;
  /** Set for digits, number words and their homophones. */
  value?: number;
  /** True for "threes" and "3s". */
  isPlural?: boolean;
  /** True before a comma or a full stop, which a number does not continue across. */
  endsClause: boolean;
  endsSentence: boolean;
  /** The token's range in the transcript. */
  startOffset: number;
  endOffset: number;
  isCapitalized: boolean;
}

/** One reading of the tokens before `nextIndex`. A parser lists its readings, most likely first. */
export interface Match<T> {
  value: T;
  nextIndex: number;
}

const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const HOMOPHONES = {
  won: 1,
  to: 2,
  too: 2,
  tree: 3,
  free: 3,
  for: 4,
  fore: 4,
  sex: 6,
  sicks: 6,
  ate: 8,
};

const VALUE_BY_WORD = new Map<string, number>([
  ...UNITS.split(' ').map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, 20 + index * 10] as const),
  ['dozen', 12],
  ...Object.entries(HOMOPHONES),
]);

// Matches a clock time, a fraction, a number with an optional plural "s", a word or a symbol.
const TOKEN_PATTERN =
  /\d+(?::\d+)+|\d+\/\d+|(?:\d+(?:\.\d+)?|\B\.\d+)(?:['’]?s\b)?|\b[ap]\.m\b\.?|\p{L}+(?:['’]\p{L}+)*|[×*&@½]/giu;
const TEXT_BY_SYMBOL = new Map(
  Object.entries({ '×': 'x', '*': 'x', '&': 'and', '@': 'at', '½': '1/2' }),
);

export function splitTokens(transcript: string): Token[] {
  const matches = [...transcript.matchAll(TOKEN_PATTERN)];
  return matches.map(({ 0: text, index: startOffset }, index) => {
    const endOffset = startOffset + text.length;
    const separator = transcript.slice(endOffset, matches[index + 1]?.index);
    return {
      ...readValue(normalizeText(text)),
      endsClause: /[,.;!?\n]/.test(separator),
      endsSentence: /[.;!?\n]/.test(separator),
      startOffset,
      endOffset,
      isCapitalized: /^\p{Lu}\p{Ll}/u.test(text),
    };
  });
}

function normalizeText(text: string): string {
  const lowercase = text.toLowerCase().replace(/['’]/g, '');
  return TEXT_BY_SYMBOL.get(text) ?? lowercase.replace(/^([ap])\.m\.?$/, '$1m');
}

export function isHomophone({ text }: Token): boolean {
  return Object.keys(HOMOPHONES).includes(text);
}

function readValue(text: string): Pick<Token, 'text' | 'value' | 'isPlural'> {
  if (/^[\d.]+s?$/.test(text))
    return { text, value: parseFloat(text), isPlural: text.endsWith('s') };
  if (VALUE_BY_WORD.has(text)) return { text, value: VALUE_BY_WORD.get(text), isPlural: false };
  const singular = text
    .replace(/ies$/, 'y')
    .replace(/xes$/, 'x')
    .replace(/eze$/, 'e')
    .replace(/s$/, '');
  const value = VALUE_BY_WORD.get(singular);
  return value === undefined ? { text } : { text, value, isPlural: true };
}

/** Returns the index after the first of `phrases` that starts at `index` and spans no punctuation, or null. */
export function matchPhrase(
  tokens: Token[],
  index: number,
  phrases: readonly string[],
): number | null {
  const firstWord = tokens[index]?.text;
  if (firstWord === undefined) return null;
  for (const phrase of phrases) {
    if (!phrase.startsWith(firstWord)) continue;
    const words = phrase.split(' ');
    const isMatch = words.every(
      (word, offset) =>
        tokens[index + offset]?.text === word &&
        (offset === 0 || !tokens[index + offset - 1]?.endsClause),
    );
    if (isMatch) return index + words.length;
  }
  return null;
}

export function skipPhrase(tokens: Token[], index: number, phrases: readonly string[]): number {
  return matchPhrase(tokens, index, phrases) ?? index;
}

/** Skips any number of `phrases`. */
export function skipPhrases(tokens: Token[], index: number, phrases: readonly string[]): number {
  let nextIndex = index;
  while (hasPhraseAt(tokens, nextIndex, phrases))
    nextIndex = skipPhrase(tokens, nextIndex, phrases);
  return nextIndex;
}

/** Keeps the matches that one of `phrases` follows, and consumes that phrase. */
export function requirePhrase<T>(
  tokens: Token[],
  matches: Match<T>[],
  phrases: readonly string[],
): Match<T>[] {
  return matches.flatMap(({ value, nextIndex }) => {
    const endIndex = matchPhrase(tokens, nextIndex, phrases);
    return endIndex === null ? [] : [{ value, nextIndex: endIndex }];
  });
}

export function mapMatches<T, U>(matches: Match<T>[], convert: (value: T) => U): Match<U>[] {
  return matches.map(({ value, nextIndex }) => ({ value: convert(value), nextIndex }));
}

/** Splits a comma-separated list, longest phrase first, as `matchPhrase` needs. */
export function listPhrases(list: string): string[] {
  return list
    .split(',')
    .map((phrase) => phrase.trim().replace(/\s+/g, ' '))
    .sort((first, second) => second.length - first.length);
}

/** Reads one of `phrases` at `index` as `value`. */
export function matchValue<T>(
  tokens: Token[],
  index: number,
  phrases: readonly string[],
  value: T,
): Match<T>[] {
  return requirePhrase(tokens, [{ value, nextIndex: index }], phrases);
}

/** Consumes one of `phrases` after each match that it follows. */
export function allowPhrase<T>(
  tokens: Token[],
  matches: Match<T>[],
  phrases: readonly string[],
): Match<T>[] {
  return matches.map(({ value, nextIndex }) => ({
    value,
    nextIndex: skipPhrase(tokens, nextIndex, phrases),
  }));
}

export function hasPhraseAt(tokens: Token[], index: number, phrases: readonly string[]): boolean {
  return matchPhrase(tokens, index, phrases) !== null;
}

/** True when one of `phrases` ends directly before `index`, with no punctuation between. */
export function hasPhraseBefore(
  tokens: Token[],
  index: number,
  phrases: readonly string[],
): boolean {
  const previous = tokens[index - 1];
  if (!previous || previous.endsClause) return false;
  return phrases.some(
    (phrase) =>
      phrase.endsWith(previous.text) &&
      hasPhraseAt(tokens, index - phrase.split(' ').length, [phrase]),
  );
}

export function containsPhrase(tokens: Token[], phrases: readonly string[]): boolean {
  return tokens.some((_, index) => hasPhraseAt(tokens, index, phrases));
}
