import fc from 'fast-check';
import { parseHeartRateMeasurement } from '@/lib/domain/heart-rate/parseHeartRateMeasurement';

const parseHex = (hex) => parseHeartRateMeasurement(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

describe('parseHeartRateMeasurement', () => {
  it.each([
    ['an 8-bit bpm', '00 B4', 180, []],
    ['a 16-bit bpm', '01 B4 00', 180, []],
    ['unsupported contact detection', '02 B4', 180, []],
    ['two RR intervals', '16 3C 00 04 00 02', 60, [1000, 500]],
    ['an RR interval after the energy field', '19 3C 00 FF FF 00 04', 60, [1000]],
    ['the RR flag without an interval', '10 3C', 60, []],
    ['padding without the RR flag', '00 3C 00 00 00', 60, []],
  ])('decodes %s', (_, hex, bpm, rrIntervalsMs) => {
    expect(parseHex(hex)).toEqual({ bpm, rrIntervalsMs });
  });

  it.each([
    ['an empty packet', ''],
    ['flags alone', '00'],
    ['a truncated 16-bit bpm', '01 B4'],
    ['a truncated energy field', '08 B4 01'],
    ['a truncated RR interval', '10 B4 01'],
    ['0 bpm', '00 00'],
    ['301 bpm', '01 2D 01'],
    ['lost contact', '04 B4'],
  ])('returns null for %s', (_, hex) => {
    expect(parseHex(hex)).toBeNull();
  });

  it('never throws on arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 24 }), (packet) => {
        expect(() => parseHeartRateMeasurement(packet)).not.toThrow();
      }),
      { numRuns: 5000 },
    );
  });
});
