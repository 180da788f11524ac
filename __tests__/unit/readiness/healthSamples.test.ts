import { summarizeHealthSamples } from '@/lib/domain/readiness/healthSamples';

import { getJanuaryTime, TEST_DATE } from '../../helpers/camp';

/** A time from 20:00 is on the evening before TEST_DATE. */
const getTimeMs = (time) => getJanuaryTime(time >= '20:00' ? 11 : 12, time).getTime();
const createSample = (time, value) => ({ timeMs: getTimeMs(time), value });

function summarizeSamples(sleepTexts, samples = {}) {
  const asleepIntervals = sleepTexts.map((text) => {
    const [startMs, endMs] = text.split('-').map(getTimeMs);
    return { startMs, endMs };
  });
  return summarizeHealthSamples(
    { asleepIntervals, restingHrSamples: [], hrvSamples: [], ...samples },
    'sdnn',
  );
}

describe('summarizeHealthSamples', () => {
  it.each([
    [['23:00-01:00', '23:00-04:00', '23:00-06:00'], 420],
    [['01:00-02:00', '23:00-06:00'], 420],
    [['22:00-23:30', '00:00-06:00'], 450],
    [['23:00-06:00', '13:00-13:30'], 450],
  ])('counts %j as %d min on the waking date', (sleepTexts, sleepMin) => {
    expect(summarizeSamples(sleepTexts)).toMatchObject([{ localDate: TEST_DATE, sleepMin }]);
  });

  it('averages the HRV of the night and the morning only', () => {
    const hrvSamples = [
      createSample('23:30', 60),
      createSample('07:00', 70),
      createSample('18:00', 20),
    ];

    expect(summarizeSamples(['23:00-06:00'], { hrvSamples })).toMatchObject([
      { hrvMs: 65, hrvMetric: 'sdnn' },
    ]);
  });

  it('discards values that are out of range', () => {
    const samples = [createSample('07:00', 0)];

    expect(summarizeSamples([], { restingHrSamples: samples, hrvSamples: samples })).toEqual([]);
  });
});
