import { describeDay } from '../../helpers/speech';

it.each(['monster', 'rockstar'])('does not read the everyday word "%s" as a food', async (word) => {
  expect((await describeDay(`sparred 6 rounds with a ${word}`)).values).toBe('sparring 6x');
});
