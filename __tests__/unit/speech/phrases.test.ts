import { parseRoundSetup } from '@/lib/domain/timer/parseRoundSetup';
import { COACH_CONTEXT, describeDay, describeSession } from '../../helpers/speech';
import firstSet from './phrases/firstSet.json';
import roundSetups from './phrases/roundSetups.json';
import secondSet from './phrases/secondSet.json';
import thirdSet from './phrases/thirdSet.json';

// A row is a transcript, the values presented as understood, and text that must stay visible.
const listRows = (name, context) =>
  [firstSet, secondSet, thirdSet]
    .flatMap((set) => set[name])
    .map(([transcript, values, keptText = '']) => ({ transcript, values, keptText, context }));

describe('model-labelled phrases', () => {
  it.each(listRows('sessions'))(
    'reads the session $transcript',
    ({ transcript, values, keptText }) => {
      expect(describeSession(transcript)).toEqual({
        values,
        keptText: expect.stringContaining(keptText),
      });
    },
  );

  it.each([...listRows('days'), ...listRows('coachDays', COACH_CONTEXT)])(
    'reads the day $transcript',
    async ({ transcript, values, keptText, context }) => {
      expect(await describeDay(transcript, context)).toEqual({
        values,
        keptText: expect.stringContaining(keptText),
        unreadPhrases: keptText ? expect.any(Array) : [],
      });
    },
  );

  it.each(roundSetups.map(([transcript, ...values]) => [transcript, values]))(
    'reads the round setup "%s"',
    (transcript, [roundCount, workSec, restSec]) => {
      expect(parseRoundSetup(transcript)).toEqual(
        roundCount ? { roundCount, workSec, restSec } : null,
      );
    },
  );
});
