import { isInRange } from '../../common/numbers';
import { KG_PER_LB } from '../../common/weight';
import { isWithinLimits, QUANTITY_RANGE_G, SERVING_COUNT_RANGE } from '../../nutrition/amounts';
import { type Food, getDefaultQuantity, measureFood } from '../../nutrition/food';
import { listSearchTerms, toSearchTerm } from '../../nutrition/searchTerms';
import { matchAmount, matchMeasure } from '../quantities';
import {
  hasPhraseAt,
  hasPhraseBefore,
  mapMatches,
  type Match,
  skipPhrase,
  type Token,
} from '../tokens';
import type { Portion } from './term';
import { FILLER_PHRASES } from './vocabulary';
import { matchVolume } from './waterTerms';
import { KG_WORDS, LB_WORDS } from './weightTerms';

export type FindFoods = (name: string) => Promise<Food[]>;
type FoodPortion = Extract<Portion, { food: Food }>;
/** `count` is null when none was said. `unit` is a serving label such as "large slice", or "". */
type SpokenAmount = { grams: number } | { ml: number } | { count: number | null; unit: string };

const MAX_NAME_TOKEN_COUNT = 5;
// "Twenty chips" must not become twenty default servings.
const MAX_DEFAULT_SERVING_COUNT = 4;
const SIZE_WORDS = ['small', 'medium', 'large', 'big', 'whole'];
const UNIT_WORDS =
  'slice round piece bowl plate cup mug scoop tin can pot tub bottle handful packet serving portion rasher fillet spoon spoonful tablespoon tbsp teaspoon tsp'
    .split(' ')
    .flatMap((word) => [word, `${word}s`])
    .concat('glass', 'glasses', 'bag', 'bags');
const LABEL_BY_WORD = new Map(
  Object.entries({
    big: 'large',
    round: 'slice',
    can: 'tin',
    glasse: 'glass',
    tablespoon: 'tbsp',
    teaspoon: 'tsp',
  }),
);
const SINGLE_ITEM_LABELS = ['nut', 'berry', 'fruit', 'biscuit'];

/** Lists the readings of an amount and a food's whole name or alias at `index`, longest first. */
export async function matchFoodPortions(
  tokens: Token[],
  index: number,
  findFoods: FindFoods,
): Promise<Match<Portion>[]> {
  const matches: Match<Portion>[] = [];
  for (const amount of matchSpokenAmounts(tokens, index)) {
    const nameIndex = skipPhrase(tokens, amount.nextIndex, ['of']);
    const maxEndIndex = Math.min(tokens.length, nameIndex + MAX_NAME_TOKEN_COUNT);
    for (let nextIndex = nameIndex + 1; nextIndex <= maxEndIndex; nextIndex++) {
      if (hasPhraseAt(tokens, nextIndex - 1, FILLER_PHRASES)) continue;
      const name = tokens
        .slice(nameIndex, nextIndex)
        .map(({ text }) => text)
        .join(' ');
      const food = selectFood(await findFoods(name), name);
      const portion = food && measurePortion(food, name, amount.value);
      if (portion && isValidPortion(portion)) matches.push({ value: portion, nextIndex });
    }
  }
  return matches.sort((first, second) => second.nextIndex - first.nextIndex);
}

/** A search also returns prefixes, typos and partial matches, which were not said. */
function selectFood(foods: Food[], spokenName: string): Food | undefined {
  return (
    foods.find((food) =>
      [food.name, ...food.aliases].some((name) => isSameName(name, spokenName)),
    ) ?? foods.find((food) => isSameName(food.name.replace(/,.*/, ''), spokenName))
  );
}

function isSameName(name: string, spokenName: string): boolean {
  const getKey = (text: string): string => listSearchTerms(text).sort().join(' ');
  // "Chicken and salad" is not "chicken salad".
  const names = [name, spokenName];
  const hasSameStructure =
    !names.some((text) => / and /.test(text)) || names.every((text) => / (and|&|with) /.test(text));
  return getKey(name) === getKey(spokenName) && hasSameStructure;
}

function matchSpokenAmounts(tokens: Token[], index: number): Match<SpokenAmount>[] {
  const grams = [
    ...matchMeasure(tokens, index, ['g', 'grams', 'gram'], 1),
    ...matchMeasure(tokens, index, KG_WORDS, 1000),
    ...matchMeasure(tokens, index, LB_WORDS, KG_PER_LB * 1000),
    ...matchMeasure(tokens, index, ['oz', 'ounces', 'ounce'], (KG_PER_LB * 1000) / 16),
  ];
  const impliedCount = hasPhraseBefore(tokens, index, ['a', 'an']) ? 1 : null;
  const counts = [...matchAmount(tokens, index), { value: impliedCount, nextIndex: index }];
  const servings = counts.flatMap(({ value: count, nextIndex }) => {
    const unitEnd = skipPhrase(tokens, skipPhrase(tokens, nextIndex, SIZE_WORDS), UNIT_WORDS);
    const unit = tokens
      .slice(nextIndex, unitEnd)
      .map(({ text }) => text)
      .join(' ');
    const bareCount = { value: { count, unit: '' }, nextIndex };
    return unit ? [bareCount, { value: { count, unit }, nextIndex: unitEnd }] : [bareCount];
  });
  return [
    ...mapMatches(grams, (value) => ({ grams: value })),
    ...servings,
    ...matchVolume(tokens, index),
  ];
}

function normalizeLabel(label: string): string {
  return label
    .split(' ')
    .map(toSearchTerm)
    .map((word) => LABEL_BY_WORD.get(word) ?? word)
    .join(' ');
}

function measurePortion(food: Food, name: string, amount: SpokenAmount): FoodPortion | null {
  if ('count' in amount) return countServings(food, name, amount.count, amount.unit);
  if ('ml' in amount && food.servings.some(({ label }) => label === '100 ml'))
    return {
      food,
      quantity: { amount: amount.ml / 100, servingLabel: '100 ml' },
      isAmountAssumed: false,
    };
  if (!food.basisG) return null;
  // The food table has no densities, so a millilitre is assumed to weigh a gram.
  return {
    food,
    quantity: { amount: 'ml' in amount ? amount.ml : amount.grams, servingLabel: null },
    isAmountAssumed: 'ml' in amount,
  };
}

function countServings(
  food: Food,
  name: string,
  count: number | null,
  unit: string,
): FoodPortion | null {
  const labels = (unit ? [unit] : [name, ...name.split(' ').reverse(), ...SINGLE_ITEM_LABELS]).map(
    normalizeLabel,
  );
  const [serving] = labels.flatMap((spoken) =>
    food.servings.filter(({ label }) => normalizeLabel(label) === spoken),
  );
  if (serving && (count !== null || unit)) {
    const isAmountAssumed = count === null && /[^s]s$/.test(unit);
    return { food, quantity: { amount: count ?? 1, servingLabel: serving.label }, isAmountAssumed };
  }
  if (count !== null && count > MAX_DEFAULT_SERVING_COUNT) return null;
  const { amount, servingLabel } = getDefaultQuantity(food);
  return { food, quantity: { amount: amount * (count ?? 1), servingLabel }, isAmountAssumed: true };
}

function isValidPortion({ food, quantity }: FoodPortion): boolean {
  const range = quantity.servingLabel === null ? QUANTITY_RANGE_G : SERVING_COUNT_RANGE;
  return isInRange(quantity.amount, range) && isWithinLimits(measureFood(food, quantity));
}
