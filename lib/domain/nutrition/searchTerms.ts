const STOP_WORDS = new Set(['and', 'in', 'of', 'on', 'the', 'with']);

/** Spellings that apply to every food. A food's other names are its aliases. */
const SYNONYMS = new Map([
  ['canned', 'tinned'],
  ['chili', 'chilli'],
  ['soy', 'soya'],
  ['yoghurt', 'yogurt'],
]);

/** Splits `text` into lowercase terms that are the same for a singular and its plural. */
export function listSearchTerms(text: string): string[] {
  const terms = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter((word) => word !== '')
    .map(stemWord)
    .map((term) => SYNONYMS.get(term) ?? term);
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  // A lone stop word is a prefix, as "on" is of "onion".
  return [...new Set(significantTerms.length > 0 ? significantTerms : terms)];
}

/** "berry" and "berries" become "berri"; "cookie" and "cookies" become "cooki". */
function stemWord(word: string): string {
  if (word.length <= 3) return word;
  return word
    .replace(/(o|ch|sh)es$/, '$1')
    .replace(/([^s])s$/, '$1')
    .replace(/(.{3})(ie|y)$/, '$1i');
}

/** Lists `term` with each pair of adjacent letters swapped. */
export function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => `${term.slice(0, index)}${term[index + 1]}${term[index]}${term.slice(index + 2)}`,
  );
}
