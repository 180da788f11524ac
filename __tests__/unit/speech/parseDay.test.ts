import fc from 'fast-check';
import { parseDebrief, parseSession } from '@/lib/domain/speech/parseSession';
import { getItemInstant } from '@/lib/domain/speech/spokenItem';
import { COACH_CONTEXT, describeDay, parseTestDay, SPEECH_NOW_MS } from '../../helpers/speech';
import { SPOKEN_DAY } from '../../helpers/transcripts';
import secondSet from './phrases/secondSet.json';

describe('parseDay', () => {
  it.each([SPOKEN_DAY, SPOKEN_DAY.replace(/,/g, '')])('reads "%s"', async (transcript) => {
    expect(await describeDay(transcript)).toMatchObject({
      values:
        'run 5000m 25:00 @06:00 | Boiled egg 2 egg | Banana 1 banana | 68.9kg | water 1000 | book pads Thu14 @19:00',
      unreadPhrases: [],
    });
  });

  it.each([
    'a ban',
    'chiken',
    'chicken katsu curry',
    'apple bread',
    '20 chips',
    'two or three eggs',
    'a banana tomorrow',
    'weighed 20',
    'lost 30 kilos',
    'he weighed 80 kilos',
    'need to drink 3 litres of water',
    '50 litres of water',
    'pads next week',
    'skipped my run',
    'weighed 68 9',
    'pasta later',
    'bought eggs and bananas',
    'sparring in two days at 6 pm',
    'pads on the twentieth at 6 pm',
  ])('shows "%s" as not understood', async (transcript) => {
    expect(await parseTestDay(transcript)).toEqual({ items: [], unreadPhrases: [transcript] });
  });

  it.each([
    ['kg', 'weighed 68,9', '68.9kg'],
    ['lb', 'weighed 1:52', '68.9kg'],
    ['lb', 'weighed a hundred and fifty two', '68.9kg'],
    ['st', 'weighed ten twelve', '68.9kg'],
  ])('uses the unit %s for "%s"', async (weightUnit, transcript, expected) => {
    expect((await describeDay(transcript, { weightUnit })).values).toBe(expected);
  });

  it.each([
    ['weighed 152 at 7 am', ['unit']],
    ['rice at 1 pm', ['amount']],
    ['pads tomorrow at seven', ['time']],
  ])('marks the default in "%s" as assumed', async (transcript, expected) => {
    expect((await parseTestDay(transcript)).items[0].assumptions).toEqual(expected);
  });

  it.each(['Alex weighed 70 kilos', 'Alex sparred six threes'])(
    'does not log "%s" as the coach’s own',
    async (transcript) => {
      expect((await parseTestDay(transcript, COACH_CONTEXT)).items).toEqual([]);
    },
  );

  it('keeps the spoken hour across a change of the clocks', async () => {
    const { items } = await parseTestDay('pads tomorrow at 7 pm', {
      nowMs: Date.parse('2027-03-27T20:00Z'),
    });

    expect(items[0].record.startAt).toBe('2027-03-28T18:00:00.000Z');
  });
});

describe('arbitrary text', () => {
  const words = Object.values(secondSet)
    .flat()
    .flatMap(([transcript]) => transcript.split(' '));
  const word = fc.oneof(
    { arbitrary: fc.constantFrom(...words), weight: 8 },
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
  );
  const text = fc.array(word, { maxLength: 20 }).map((parts) => parts.join(' '));
  const checkProperty = (predicate) =>
    fc.assert(fc.asyncProperty(text, text, predicate), { seed: 1, numRuns: 200 });

  it('gives only bookings a future time', () =>
    checkProperty(async (transcript) => {
      for (const item of (await parseTestDay(transcript, COACH_CONTEXT)).items)
        expect(Date.parse(getItemInstant(item)) > SPEECH_NOW_MS).toBe(item.type === 'booking');
    }));

  it('never drops an unknown word from a day', () =>
    checkProperty(async (before, after) => {
      expect((await describeDay(`${before} qzx ${after}`)).keptText).toContain('qzx');
    }));

  it('never drops an unknown word from a session', () =>
    checkProperty(async (before, after) => {
      expect(parseSession(`${before} qzx ${after}`, SPEECH_NOW_MS).fields.notes).toMatch(/qzx/i);
    }));

  it('never drops an unknown word from a debrief', () =>
    checkProperty(async (before, after) => {
      expect(parseDebrief(`${before} qzx ${after}`).notes).toMatch(/qzx/i);
    }));
});
