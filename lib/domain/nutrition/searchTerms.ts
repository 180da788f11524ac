const STOP_WORDS = new Set(['and', 'in', 'n', 'of', 'on', 'the', 'with']);

/** Maps a stem to the term that every food uses for it. A food's other names are its aliases. */
const SYNONYMS = new Map([
  ['avo', 'avocado'],
  ['butti', 'sandwich'],
  ['canned', 'tinned'],
  ['chili', 'chilli'],
  ['hoagi', 'sandwich'],
  ['sarni', 'sandwich'],
  ['soy', 'soya'],
  ['sub', 'sandwich'],
  ['yoghurt', 'yogurt'],
]);

/** Splits `text` at spaces and ASCII punctuation into lowercase words without accents. */
export function listWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter((word) => word !== '');
}

/** Omits stop words. A lone one stays, because it is a prefix, as "on" is of "onion". */
export function listKeywords(text: string): string[] {
  const words = listWords(text);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

export function listSearchTerms(text: string): string[] {
  return [...new Set(listKeywords(text).map(toSearchTerm))];
}

/** Returns the same term for a singular, its plural and their synonyms. */
export function toSearchTerm(word: string): string {
  const stem = stemWord(word);
  return SYNONYMS.get(stem) ?? stem;
}

/** "berry" and "berries" become "berri"; "cookie" and "cookies" become "cooki". */
function stemWord(word: string): string {
  if (word.length <= 3) return word;
  return word
    .replace(/(o|ch|sh)es$/, '$1')
    .replace(/([^s])s$/, '$1')
    .replace(/(.{3})(ie|y)$/, '$1i');
}

/** Lists `word` with each pair of adjacent letters swapped. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => `${word.slice(0, index)}${word[index + 1]}${word[index]}${word.slice(index + 2)}`,
  );
}
