import { calculateRmssd, summarizeMorningReading } from '@/lib/domain/readiness/morningReading';

function createPackets(length, { startSec = 0, baseRrMs = 1000, ...fields } = {}) {
  return Array.from({ length }, (_, index) => ({
    receivedAtMs: (startSec + index) * 1000,
    bpm: 58,
    rrIntervalsMs: [baseRrMs + (index % 2) * 40],
    ...fields,
  }));
}

describe('calculateRmssd', () => {
  it.each([
    ['regular beats', [1000, 1020, 990, 1010], 23.8],
    ['a missed beat', [1000, 1020, 2040, 990, 1010], 20],
  ])('measures %s', (_, intervalsMs, expected) => {
    expect(calculateRmssd([intervalsMs])).toBeCloseTo(expected, 1);
  });
});

describe('summarizeMorningReading', () => {
  it('returns the mean heart rate and the RMSSD', () => {
    expect(summarizeMorningReading(createPackets(120))).toEqual({
      status: 'measured',
      restingHr: 58,
      rmssdMs: 40,
    });
  });

  it('takes no difference across a drop-out', () => {
    const packets = [...createPackets(40), ...createPackets(40, { startSec: 60, baseRrMs: 1250 })];

    expect(summarizeMorningReading(packets).rmssdMs).toBe(40);
  });

  it('keeps the heart rate of a strap that sends no RR intervals', () => {
    expect(summarizeMorningReading(createPackets(120, { rrIntervalsMs: [] }))).toMatchObject({
      restingHr: 58,
      rmssdMs: null,
    });
  });

  it.each([
    [59, 58, 'weak_signal'],
    [120, 130, 'not_resting'],
  ])('rejects %d packets at %d bpm as %s', (count, bpm, status) => {
    expect(summarizeMorningReading(createPackets(count, { bpm }))).toEqual({ status });
  });
});
