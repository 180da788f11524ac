import MiniSearch, { type Query, type SearchResult } from 'minisearch';
import type { Food } from './food';
import {
  listKeywords,
  listSearchTerms,
  listTranspositions,
  listWords,
  toSearchTerm,
} from './searchTerms';

const MIN_TYPO_WORD_LENGTH = 4;

// Ranking costs, in units of one word of a name that the query does not mention.
const MODIFIER_COST = 0.5;
const PREFIX_COST = 1.5;
const PRODUCT_COST = 2;

export interface FoodIndex {
  /** Finds foods that have every word of `query` as a word or a prefix, best first. */
  findMatches(query: string): Food[];
  /** Allows misplaced spaces, then one typo per word, then extra words around a whole name. */
  findSimilar(query: string): Food[];
}

export function createFoodIndex(foods: readonly Food[]): FoodIndex {
  const namesByFood = foods.map((food) => [food.name, ...food.aliases].map(listSearchTerms));
  let unspacedNamesByFood: string[][] | undefined;
  // The terms are already normalized, so MiniSearch's Unicode tokenizer is not needed.
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    searchOptions: { combineWith: 'AND' },
  });
  index.addAll(
    namesByFood.map((names, id) => ({ id, text: [...new Set(names.flat())].join(' ') })),
  );

  const getNames = (result: SearchResult): string[][] => namesByFood[result.id] ?? [];

  /** Equal costs keep the order of `foods`. */
  function rankResults(results: SearchResult[], queryTerms: string[]): Food[] {
    return results
      .map((result) => {
        const nameCosts = getNames(result).map((name) =>
          calculateNameCost(name, result, queryTerms),
        );
        const prefixCount = queryTerms.filter((term) => !result.terms.includes(term)).length;
        const productCost = foods[result.id]?.barcode ? PRODUCT_COST : 0;
        return {
          id: result.id,
          cost: Math.min(...nameCosts) + prefixCount * PREFIX_COST + productCost,
        };
      })
      .sort((first, second) => first.cost - second.cost || first.id - second.id)
      .flatMap(({ id }) => foods[id] ?? []);
  }

  /** Omits a name that is part of a longer one: "bagel and cream cheese" has no cream. */
  function searchContainedNames(queryTerms: string[]): SearchResult[] {
    const listContainedNames = (result: SearchResult): string[][] =>
      getNames(result).filter((name) => isSubset(name, queryTerms));
    const results = index.search(queryTerms.join(' '), { combineWith: 'OR' });
    const containedNames = results.flatMap(listContainedNames);
    const isLongest = (name: string[]): boolean =>
      !containedNames.some((other) => other.length > name.length && isSubset(name, other));
    return results.filter((result) => listContainedNames(result).some(isLongest));
  }

  return {
    findMatches(query) {
      const queryTerms = listSearchTerms(query);
      return rankResults(index.search(queryTerms.join(' '), { prefix: true }), queryTerms);
    },
    findSimilar(query) {
      unspacedNamesByFood ??= foods.map((food) => [food.name, ...food.aliases].map(removeSpaces));
      const unspacedQuery = removeSpaces(query);
      const respacedFoods = foods.filter((_, id) =>
        unspacedNamesByFood?.[id]?.includes(unspacedQuery),
      );
      if (respacedFoods.length > 0) return respacedFoods;
      const queryTerms = listSearchTerms(query);
      const results = index.search({ queries: listKeywords(query).map(buildTypoQuery) });
      return rankResults(
        results.length > 0 ? results : searchContainedNames(queryTerms),
        queryTerms,
      );
    },
  };
}

function isSubset(terms: string[], otherTerms: string[]): boolean {
  return terms.every((term) => otherTerms.includes(term));
}

function removeSpaces(text: string): string {
  return toSearchTerm(listWords(text).join(''));
}

/** MiniSearch counts a transposition as two edits, so each one is also searched as a term. */
function buildTypoQuery(word: string): Query {
  const termQuery = { queries: [toSearchTerm(word)], prefix: true };
  if (word.length < MIN_TYPO_WORD_LENGTH) return termQuery;
  return {
    combineWith: 'OR',
    queries: [{ ...termQuery, fuzzy: 1 }, ...listTranspositions(word).map(toSearchTerm)],
  };
}

/** Counts the words that only one of `name` and the query has. */
function calculateNameCost(name: string[], result: SearchResult, queryTerms: string[]): number {
  const matchedTerms = name.filter((term) => result.terms.includes(term));
  const sharedCount = Math.min(matchedTerms.length, queryTerms.length);
  // The last word says what a food is: "brown rice" is rice, and "rice milk" is not.
  const modifierCost = matchedTerms.at(-1) === name.at(-1) ? 0 : MODIFIER_COST;
  return name.length + queryTerms.length - 2 * sharedCount + modifierCost;
}
