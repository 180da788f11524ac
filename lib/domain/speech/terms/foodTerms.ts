import {
  containsPhrase,
  hasPhraseAt,
  hasPhraseBefore,
  listPhrases,
  skipPhrases,
  type Token,
} from '../tokens';
import { type FindFoods, matchFoodPortions } from './foodPortions';
import { createFreeTextTerm } from './freeText';
import type { Term, TokenRange } from './term';
import { EATING_WORDS, FILLER_PHRASES, NEGATION_PHRASES, NOTE_WORDS } from './vocabulary';

const SEPARATORS = ['and', 'with', 'plus', 'on', 'before', 'after', 'during', ...EATING_WORDS];
const AMOUNT_WORDS = ['a', 'an', 'some', 'half'];
// After another food, these name one dish: banana bread is not a banana and bread.
const DISH_WORDS =
  listPhrases(`bread, cake, sandwich, wrap, roll, bagel, salad, soup, pie, curry, bar, yogurt, yoghurt,
  pizza, burger, sauce, muffin, pancakes, omelette`);
// These also end names of their own, such as "orange juice", which can follow another food.
const EXTRACT_WORDS = listPhrases('juice, milk, smoothie, shake, tea, butter, oil, chips, fries');

/** Reads free text as foods. A phrase that is only partly a food stays a note or unknown as a whole. */
export async function readFoodTerms(
  tokens: Token[],
  range: Term<'note'>,
  findFoods: FindFoods,
): Promise<Term[]> {
  const scope = tokens.slice(0, range.endIndex);
  const terms: Term[] = [];
  let index = range.startIndex;
  while (index < range.endIndex) {
    const portions = await matchFoodList(scope, index, findFoods);
    const endIndex = portions.at(-1)?.endIndex ?? (await findTextEnd(scope, index, findFoods));
    terms.push(
      ...(portions.length > 0
        ? portions
        : createTextTerms(scope, {
            startIndex: terms.at(-1)?.endIndex ?? range.value.quoteStartIndex,
            endIndex,
          })),
    );
    index = skipPhrases(scope, endIndex, FILLER_PHRASES);
  }
  return terms;
}

/** Free text ends at a separator, or at a number that starts a food. A negation covers the rest. */
async function findTextEnd(
  tokens: Token[],
  startIndex: number,
  findFoods: FindFoods,
): Promise<number> {
  const separatorIndex = findSeparator(tokens, startIndex + 1);
  if (containsPhrase(tokens.slice(startIndex, separatorIndex), NEGATION_PHRASES))
    return tokens.length;
  for (let index = startIndex + 1; index < separatorIndex; index++) {
    // The last number of "two or three eggs" is not the amount.
    const followsNumber = tokens
      .slice(Math.max(startIndex, index - 2), index)
      .some(({ value }) => value !== undefined);
    if (tokens[index]?.value === undefined || followsNumber) continue;
    if ((await matchFoodList(tokens, index, findFoods)).length > 0) return index;
  }
  return separatorIndex;
}

function findSeparator(tokens: Token[], startIndex: number): number {
  let index = startIndex;
  while (index < tokens.length && !hasPhraseAt(tokens, index, SEPARATORS)) index++;
  // "Worked on" continues a note.
  return hasPhraseAt(tokens, index, ['on']) ? findSeparator(tokens, index + 1) : index;
}

function createTextTerms(tokens: Token[], range: TokenRange): Term[] {
  const trimmed = createFreeTextTerm(tokens, range);
  if (!trimmed) return [];
  const isNote = containsPhrase(tokens.slice(range.startIndex, range.endIndex), NOTE_WORDS);
  return [isNote ? trimmed : { ...trimmed, kind: 'unknown' }];
}

/** Returns the foods that cover every token from `startIndex` to a separator, or none. */
async function matchFoodList(
  tokens: Token[],
  startIndex: number,
  findFoods: FindFoods,
): Promise<Term[]> {
  const [match] = await matchFoodPortions(tokens, startIndex, findFoods);
  if (!match) return [];
  const { value, nextIndex } = match;
  const articleCount = hasPhraseBefore(tokens, startIndex, ['a', 'an']) ? 1 : 0;
  const term: Term = {
    kind: 'portion',
    value,
    startIndex: startIndex - articleCount,
    endIndex: nextIndex,
  };
  if (
    skipPhrases(tokens, nextIndex, FILLER_PHRASES) === tokens.length ||
    hasPhraseAt(tokens, nextIndex, SEPARATORS)
  )
    return [term];
  if (tokens[nextIndex]?.value !== undefined || hasPhraseAt(tokens, nextIndex, AMOUNT_WORDS))
    return [term];
  if (hasPhraseAt(tokens, nextIndex, [...DISH_WORDS, ...EXTRACT_WORDS])) return [];
  // Recognizers omit the comma of "chicken, rice and broccoli". Two lone words can be one dish.
  const following = await matchFoodList(tokens, nextIndex, findFoods);
  const endIndex = following.at(-1)?.endIndex;
  if (endIndex === undefined || hasPhraseAt(tokens, endIndex - 1, DISH_WORDS)) return [];
  return endIndex > nextIndex + 1 || hasPhraseAt(tokens, endIndex, ['and'])
    ? [term, ...following]
    : [];
}
