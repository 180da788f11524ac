import { createFoodSource } from '@/lib/adapters/nutrition/foodSource';
import { loadFoodTable } from '@/lib/adapters/nutrition/foodTable';
import { normalizeBarcode } from '@/lib/domain/nutrition/barcode';
import { measureFood } from '@/lib/domain/nutrition/food';
import { KNOWN_BARCODE, UNKNOWN_BARCODE } from '../../helpers/nutrition';

const source = createFoodSource();

describe('FoodSource.find', () => {
  it.each([
    ['chicken breast', 'Chicken breast, grilled'],
    ['eggs', 'Boiled egg'],
    ['porridge', 'Porridge with milk'],
    ['oatmeal', 'Porridge with milk'],
    ['rice', 'White rice, cooked'],
    ['protein shake', 'Protein shake'],
    ['bananna', 'Banana'],
    ['breast chicken', 'Chicken breast, grilled'],
    ['strawberry', 'Strawberries'],
    ['tomatoes', 'Tomato'],
    ['chick', 'Chicken breast, grilled'],
    ['protien bar', 'Protein bar'],
    ['orange jucie', 'Orange juice'],
    ['peanutbutter', 'Peanut butter'],
    ['chick peas', 'Chickpeas'],
    ['zucchini', 'Courgette'],
    ['canned tuna', 'Tinned tuna'],
    ['  GREEK yoghurt ', 'Greek yogurt, 0% fat'],
    ['jalapeno', 'Jalapeños'],
    ["shepherd's pie", 'Shepherd’s pie'],
    ['large ripe banana', 'Banana'],
    ['gatorade', 'Sports drink'],
    ['jelly babies', 'Jelly sweets'],
    ['turkey sub', 'Turkey sandwich'],
    ['ham sarnie', 'Ham sandwich'],
    ['mac n cheese', 'Macaroni cheese'],
  ])('puts the obvious food first for "%s"', async (query, expected) => {
    expect((await source.find(query))[0].name).toBe(expected);
  });

  it('finds each food of a combination, and no part of a longer name', async () => {
    const foods = await source.find('bagel with cream cheese');

    expect(foods.map(({ name }) => name)).toEqual(['Cream cheese', 'Bagel']);
  });

  it.each(['', '%_"*', 'xylophone', 'constructor', UNKNOWN_BARCODE])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await source.find(query)).toEqual([]);
    },
  );

  it('finds a product by the 12 digits that iOS reports', async () => {
    expect(await source.find(KNOWN_BARCODE.slice(1))).toMatchObject([{ barcode: KNOWN_BARCODE }]);
  });

  it('does not load the table before the first lookup', () => {
    const loadFoods = jest.fn();

    createFoodSource(loadFoods);

    expect(loadFoods).not.toHaveBeenCalled();
  });
});

describe('the food table', () => {
  const foods = loadFoodTable();
  const products = foods.filter((food) => food.barcode);

  it('has at least 500 foods and 200 products', () => {
    expect(foods.length - products.length).toBeGreaterThanOrEqual(500);
    expect(products.length).toBeGreaterThanOrEqual(200);
  });

  it.each(['id', 'name', 'barcode'])('repeats no %s', (field) => {
    const values = foods.map((food) => food[field]).filter(Boolean);

    expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
  });

  it('keeps a USDA id for every row', () => {
    expect(foods.filter(({ id }) => !/^(fndds|sr|fdc):\d+$/.test(id))).toEqual([]);
  });

  it('has only normalized barcodes', () => {
    expect(products.filter(({ barcode }) => normalizeBarcode(barcode).barcode !== barcode)).toEqual(
      [],
    );
  });

  it('gives every row a default serving under 1,000 kcal', () => {
    expect(
      foods.filter((food) => !(food.servings[0]?.factor > 0 && measureFood(food).kcal < 1000)),
    ).toEqual([]);
  });

  it('finds every row among the first three results for its own name', async () => {
    const results = await Promise.all(foods.map(({ name }) => source.find(name)));

    expect(
      foods.filter(({ id }, index) => !results[index].slice(0, 3).some((food) => food.id === id)),
    ).toEqual([]);
  });
});
