import { reducePoints } from '@/lib/domain/common/chartPoints';

const points = Array.from({ length: 10_000 }, (_, x) => ({ x, y: x % 7 }));

describe('reducePoints', () => {
  it('returns at most maxCount points of a series without gaps', () => {
    expect(reducePoints(points, 200).length).toBeLessThanOrEqual(200);
  });

  it.each([
    { x: 5001, y: 99 },
    { x: 5001, y: null },
  ])('keeps the single point %j', (point) => {
    expect(reducePoints(points.with(point.x, point), 200)).toContainEqual(point);
  });
});
