import { parseDebrief, parseSession } from '@/lib/domain/speech/parseSession';
import { describeSession, SPEECH_NOW_MS } from '../../helpers/speech';

describe('parseSession', () => {
  it('fills the type, duration, RPE and notes', () => {
    const { fields } = parseSession(
      'Forty five minutes on the bag, RPE seven, worked the jab',
      SPEECH_NOW_MS,
    );

    expect(fields).toEqual({ type: 'bag', durationSec: 2700, rpe: 7, notes: 'Worked the jab' });
  });

  it('reads rounds and a past day', () => {
    expect(describeSession('sparred six threes last night, eight out of ten').values).toBe(
      'sparring 6x180 rpe8 Tue12',
    );
  });

  it.each([
    ['pads', ['duration', 'time']],
    ['six rounds at 6 pm', ['type', 'roundLength', 'rest']],
    ['ran for 20 minutes at six', ['time']],
    ['pads six threes minute rest at 6 pm', []],
  ])('marks what "%s" leaves out as assumed', (transcript, expected) => {
    expect(parseSession(transcript, SPEECH_NOW_MS).assumptions).toEqual(expected);
  });

  it.each([
    ['bag RPE 11', 'rpe 11'],
    ['bag RPE seven and a half', 'rpe seven and a half'],
    ['bag forty five rounds', 'forty five rounds'],
    ['bag 30 hours', '30 hours'],
    ['bag tomorrow', 'tomorrow'],
    ['bag won 4 rounds', 'won 4 rounds'],
  ])('keeps the unusable value of "%s" in the notes', (transcript, keptText) => {
    expect(describeSession(transcript)).toEqual({ values: 'bag', keptText });
  });
});

describe('parseDebrief', () => {
  it.each([
    ['eight', { rpe: 8, notes: '' }],
    ['about a 7 felt sharp', { rpe: 7, notes: 'Felt sharp' }],
    ['RPE ate, put him on the ropes', { rpe: 8, notes: 'Put him on the ropes' }],
    ['20 minutes on the pads, 6 out of 10', { rpe: 6, notes: '20 minutes on the pads' }],
    ['two good rounds', { notes: 'Two good rounds' }],
  ])('reads only an RPE and notes from "%s"', (transcript, expected) => {
    expect(parseDebrief(transcript)).toEqual(expected);
  });
});
