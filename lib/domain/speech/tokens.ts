export interface Token {
  text: string;
  /** Set for digits, number words and their homophones. */
  value?: number;
  /** True for "threes" and "3s". */
  isPlural?: boolean;
  /** True before a comma or a full stop, which a number does not continue across. */
  endsClause?: boolean;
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
  ...Object.entries(HOMOPHONES),
]);

// Matches a clock time, a number with an optional plural "s", or a word.
const TOKEN_PATTERN = /\d+:\d+|\d+(?:\.\d+)?(?:s\b)?|\p{L}+/gu;

export function splitTokens(transcript: string): Token[] {
  const normalized = transcript.toLowerCase().replace(/['’]/g, '').replace(/[×*]/g, ' x ');
  return [...normalized.matchAll(TOKEN_PATTERN)].map(({ 0: text, index }) => ({
    ...createToken(text),
    endsClause: /[,.;]/.test(normalized.charAt(index + text.length)),
  }));
}

function createToken(text: string): Token {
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

/** Returns the index after the first of `phrases` that starts at `index`, or null. */
export function matchPhrase(
  tokens: Token[],
  index: number,
  phrases: readonly string[],
): number | null {
  for (const phrase of phrases) {
    const words = phrase.split(' ');
    if (words.every((word, offset) => tokens[index + offset]?.text === word))
      return index + words.length;
  }
  return null;
}

export function skipPhrase(tokens: Token[], index: number, phrases: readonly string[]): number {
  return matchPhrase(tokens, index, phrases) ?? index;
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
