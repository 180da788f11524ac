import { parseAmount } from '@/lib/domain/nutrition/amounts';

describe('parseAmount', () => {
  it.each([
    ['1.5', 1.5],
    [' 1,5 ', 1.5],
    ['0,250', 0.25],
    ['2,500', 2500],
    ['2 500 kcal', 2500],
    ['40g', 40],
    ['1/2', 0.5],
    ['1 1/2', 1.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['', '-5', '1/0', 'two', '1e3', '1 kg', '1.2.3'])('rejects "%s"', (text) => {
    expect(parseAmount(text)).toBeNull();
  });
});
