import { calculateWeightTrend } from '@/lib/domain/weight/weightTrend';

const createPoints = (length, getKg) => Array.from({ length }, (_, x) => ({ x, y: getKg(x) }));

describe('calculateWeightTrend', () => {
  it.each([0, 1])('returns %d points unchanged', (count) => {
    const points = createPoints(count, () => 70);

    expect(calculateWeightTrend(points)).toEqual(points);
  });

  it('does not lag behind a steady cut', () => {
    expect(calculateWeightTrend(createPoints(31, (x) => 70 - x / 10)).at(-1).y).toBeCloseTo(67);
  });

  it('moves less than a tenth of a one-day spike', () => {
    const trend = calculateWeightTrend(createPoints(31, (x) => (x === 15 ? 71 : 70)));

    expect(trend[15].y).toBeLessThan(70.1);
  });

  it('ends on the last day of five years', () => {
    expect(calculateWeightTrend(createPoints(1825, () => 70)).at(-1).x).toBe(1824);
  });
});
