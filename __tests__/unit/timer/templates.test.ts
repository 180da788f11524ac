import { createTemplateSchema } from '@/components/templates/form/templateSchema';
import { buildSessionDraft, buildSetupRounds } from '@/lib/domain/timer/templates';

const CIRCUIT = {
  id: 'circuit-1',
  name: 'Finisher',
  type: 'circuit',
  roundCount: 2,
  workSec: 180,
  restSec: 60,
  stations: [
    { name: 'Skipping', workSec: 60, restSec: 0 },
    { name: 'Burpees', workSec: 30, restSec: 20 },
  ],
};

describe('a circuit', () => {
  it('repeats its stations for each lap, without the last rest', () => {
    expect(buildSetupRounds(CIRCUIT)).toEqual([
      { index: 0, stationName: 'Skipping', workSec: 60, restSec: 0 },
      { index: 1, stationName: 'Burpees', workSec: 30, restSec: 20 },
      { index: 2, stationName: 'Skipping', workSec: 60, restSec: 0 },
      { index: 3, stationName: 'Burpees', workSec: 30, restSec: 0 },
    ]);
  });

  it('fills a manual session with its duration and id', () => {
    expect(buildSessionDraft(CIRCUIT)).toMatchObject({ durationSec: 200, templateId: 'circuit-1' });
  });
});

describe('the template form', () => {
  const longStations = Array(20).fill({ name: 'Rowing', workSec: 600, restSec: 300 });

  it.each([
    ['a blank name', { name: '  ' }, 'Fill this in.'],
    [
      'a blank station name',
      { stations: [{ name: '', workSec: 30, restSec: 0 }] },
      'Fill this in.',
    ],
    [
      'a circuit over 24 hours',
      { roundCount: 5, stations: longStations },
      'Keep the circuit to 24 hours.',
    ],
  ])('refuses %s', (_, fields, message) => {
    const { error } = createTemplateSchema().safeParse({ ...CIRCUIT, ...fields });

    expect(error.issues).toMatchObject([{ message }]);
  });
});
