import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { listCustomFoods, listRecentFoods } from '@/lib/db/nutrition/foods';
import { customFoods } from '@/lib/db/schema/nutrition';
import { convertCustomFood, type Food } from '@/lib/domain/nutrition/food';
import {
  createSuggestionSearch,
  type FoodSuggestion,
  suggestFood,
} from '@/lib/domain/nutrition/suggestions';
import type { CustomFood } from '@/types/records';
import type { FoodSource } from '@/types/services/nutrition';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useServices } from '../runtime/useRuntime';

const RECENT_FOOD_COUNT = 20;
const STAPLE_QUERIES = [
  'chicken breast',
  'egg',
  'porridge',
  'rice',
  'banana',
  'greek yogurt',
  'whey',
  'salmon',
];

export interface SuggestionList {
  kind: 'results' | 'recent' | 'staples';
  suggestions: FoodSuggestion[];
}

export function useCustomFoods(): UseQueryResult<CustomFood[]> {
  return useDatabaseQuery({
    queryKey: ['customFoods'],
    tables: [customFoods],
    read: listCustomFoods,
  });
}

/** A blank `searchText` gives the recent foods, or some staples before the first entry. */
export function useFoodSearch(searchText: string): {
  data: SuggestionList | undefined;
  error: unknown;
  refetch: () => unknown;
} {
  const { clock, foodSource } = useServices();
  const query = searchText.trim();
  // New entries do not refresh the recent foods, so that a row never moves under a second tap.
  const [openedAtMs] = useState(() => clock.now());
  const own = useDatabaseQuery({
    queryKey: ['ownFoods', openedAtMs],
    tables: [customFoods],
    read: async (db) => {
      const recents = await listRecentFoods(db, foodSource, openedAtMs);
      const ownFoods = (await listCustomFoods(db)).map(convertCustomFood);
      return {
        recents,
        searchSuggestions: createSuggestionSearch(recents, ownFoods),
      };
    },
  });
  const source = useQuery({
    queryKey: ['foodSource', query],
    queryFn: async () => ({
      query,
      foods: await (query ? foodSource.find(query) : listStaples(foodSource)),
    }),
    placeholderData: keepPreviousData,
  });

  const data = useMemo((): SuggestionList | undefined => {
    if (!own.data || !source.data) return undefined;
    const { recents, searchSuggestions } = own.data;
    const { query: loadedQuery, foods } = source.data;
    if (loadedQuery) return { kind: 'results', suggestions: searchSuggestions(loadedQuery, foods) };
    return recents.length > 0
      ? { kind: 'recent', suggestions: recents.slice(0, RECENT_FOOD_COUNT) }
      : { kind: 'staples', suggestions: foods.map(suggestFood) };
  }, [own.data, source.data]);

  return {
    data,
    error: own.error ?? source.error,
    refetch: () => Promise.all([own.refetch(), source.refetch()]),
  };
}

async function listStaples(foodSource: FoodSource): Promise<Food[]> {
  const results = await Promise.all(STAPLE_QUERIES.map((query) => foodSource.find(query)));
  return results.flatMap((foods) => foods.slice(0, 1));
}
