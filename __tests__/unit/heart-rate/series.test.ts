import { buildSeries, listGaps, summarizeSeries } from '@/lib/domain/heart-rate/series';
import { getPercentOfMax, getTimeInZones, getZone } from '@/lib/domain/heart-rate/zones';

const createSamples = (bpm, startSec, count) =>
  Array.from({ length: count }, (_, index) => ({ offsetSec: startSec + index, bpm }));

describe('zones', () => {
  it.each([
    [119, 1],
    [120, 2],
    [139, 2],
    [140, 3],
    [160, 4],
    [179, 4],
    [180, 5],
    [210, 5],
  ])('puts %i bpm of 200 in zone %i', (bpm, expected) => {
    expect(getZone(bpm, 200)).toBe(expected);
  });

  it('does not round a percentage up into the next zone', () => {
    expect(getPercentOfMax(179, 200)).toBe(89);
  });
});

describe('60 s at 150, 120 s of silence and 60 s at 170', () => {
  const series = buildSeries([...createSamples(150, 0, 60), ...createSamples(170, 180, 60)], 240);

  it('averages 160', () => {
    expect(summarizeSeries(series)).toEqual({ avgHr: 160, peakHr: 170 });
  });

  it('has one gap', () => {
    expect(listGaps(series)).toEqual([{ startSec: 60, endSec: 180 }]);
  });

  it('counts the gap in no zone', () => {
    expect(getTimeInZones(series, 200)).toEqual({ 1: 0, 2: 0, 3: 60, 4: 60, 5: 0 });
  });
});

describe('buildSeries', () => {
  it.each([
    [5, [150, 150, 150, 150, 150, 160]],
    [6, [150, null, null, null, null, null, 160]],
  ])('turns readings %i s apart into %j', (offsetSec, expected) => {
    const samples = [
      { offsetSec: 0, bpm: 150 },
      { offsetSec, bpm: 160 },
    ];

    expect(buildSeries(samples, offsetSec + 1)).toEqual(expected);
  });

  it('omits samples outside the session', () => {
    expect(buildSeries([...createSamples(190, -9, 2), ...createSamples(150, 1, 9)], 3)).toEqual([
      null,
      150,
      150,
    ]);
  });
});
