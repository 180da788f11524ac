import { measureFood } from '@/lib/domain/nutrition/food';
import {
  createSuggestionSearch,
  rankRecentEntries,
  suggestFood,
  suggestRepeat,
} from '@/lib/domain/nutrition/suggestions';
import { createTestEntry, createTestFood, UNKNOWN_BARCODE } from '../../helpers/nutrition';
import { TEST_NOW_MS } from '../../helpers/records';

const createFood = (name, fields) => createTestFood({ id: name, name, ...fields });
const createEntry = (name, localDate) =>
  createTestEntry(measureFood(createFood(name)), { localDate });
const listNames = (suggestions) => suggestions.map(({ food }) => food.name);

describe('rankRecentEntries', () => {
  it.each([
    ['frequent before recent', ['2027-01-11', '2027-01-10'], ['Egg', 'Cake']],
    ['recent before formerly frequent', ['2026-12-11', '2026-12-10'], ['Cake', 'Egg']],
  ])('ranks %s', (_order, eggDates, expected) => {
    const entries = [
      createEntry('Cake', '2027-01-12'),
      ...eggDates.map((date) => createEntry('Egg', date)),
    ];

    expect(rankRecentEntries(entries, TEST_NOW_MS).map(({ name }) => name)).toEqual(expected);
  });
});

describe('suggestRepeat', () => {
  it('falls back to one serving when the food has lost its weight', () => {
    const entry = measureFood(createTestFood(), { amount: 80, servingLabel: null });

    expect(suggestRepeat(entry, createTestFood({ basisG: null })).quantity).toEqual({
      amount: 1,
      servingLabel: 'serving',
    });
  });
});

describe('createSuggestionSearch', () => {
  const [whiteRice, brownRice] = [createFood('White rice'), createFood('Brown rice')];

  it('lists recent foods, then custom foods, then the rest, each once', () => {
    const searchSuggestions = createSuggestionSearch(
      [suggestFood(brownRice)],
      [createFood('Jollof rice')],
    );

    expect(listNames(searchSuggestions('rice', [whiteRice, brownRice]))).toEqual([
      'Brown rice',
      'Jollof rice',
      'White rice',
    ]);
  });

  it('puts a recent food that is one typo away after an exact match', () => {
    const searchSuggestions = createSuggestionSearch([suggestFood(createFood('Beer'))], []);

    expect(listNames(searchSuggestions('beef', [createFood('Beef')]))).toEqual(['Beef', 'Beer']);
  });

  it.each([UNKNOWN_BARCODE, 'гречка'])('finds a custom food by "%s"', (query) => {
    const searchSuggestions = createSuggestionSearch(
      [],
      [createFood('Гречка', { barcode: UNKNOWN_BARCODE })],
    );

    expect(listNames(searchSuggestions(query, []))).toEqual(['Гречка']);
  });
});
