import { getLastWeekLoadChange, summarizeMetric } from '@/lib/domain/trends/trendMetrics';
import { EMPTY_WEEK } from '@/lib/domain/trends/trendWeeks';

const createWeeks = (...loads) => loads.map((load) => ({ ...EMPTY_WEEK, load }));

describe('summarizeMetric', () => {
  it('leaves the unfinished week out of a weekly average', () => {
    expect(summarizeMetric('load', createWeeks(900, 0, 600, 10), []).average).toBe(500);
  });

  it('compares the average with the previous period', () => {
    expect(summarizeMetric('load', createWeeks(500, 10), createWeeks(300, 500)).changePercent).toBe(
      25,
    );
  });

  it('weights pace by distance', () => {
    const weeks = [
      { runSec: 240, runDistanceM: 1000 },
      { runSec: 2760, runDistanceM: 9000 },
    ];

    expect(summarizeMetric('pace', weeks, []).average).toBe(0.3);
  });

  it('has no average without a measurement', () => {
    expect(summarizeMetric('recovery', createWeeks(500, 10), []).average).toBeNull();
  });
});

describe('getLastWeekLoadChange', () => {
  it.each([
    [[1000, 1080, 50], 8],
    [[1000, 0, 50], -100],
    [[0, 1080, 50], null],
    [[50], null],
  ])('compares the loads %j as %s percent', (loads, expected) => {
    expect(getLastWeekLoadChange(createWeeks(...loads))).toBe(expected);
  });
});
