import { createMemoryFile } from '@/dev/transfer/filePicker.fake';
import { createTestProfile, createTestSession, createTestWeighIn } from './records';

const MACROS = { proteinG: 30, carbG: 50.5, fatG: 10 };
const CONSUMPTION = { consumedAt: '2027-01-12T07:15:00.000Z', localDate: '2027-01-12' };

export function createTestTask(onProgress = () => undefined) {
  return { signal: new AbortController().signal, onProgress };
}

export function createTextFile(text) {
  return createMemoryFile('test-file', new TextEncoder().encode(text));
}

export function getSharedFile({ services }) {
  return services.fileSharing.controls.getState().sharedFile;
}

/** One record of every type, by type. */
export function createSampleRecords() {
  return {
    profile: createTestProfile(),
    session: createTestSession({
      id: 'run',
      type: 'roadwork',
      startAt: '2027-01-05T06:00:00.000Z',
      localDate: '2027-01-05',
      distanceM: 5000.25,
      notes: '=Hills & "sprints"\n<José> 🥊',
      rounds: [{ index: 0, workSec: 180, restSec: 60, recoveryBpm: -3 }],
    }),
    heart_rate_series: { id: 'run', bpmBySecond: [120, null, 131] },
    route: {
      id: 'run',
      segments: [
        [
          [51.5, -0.12, 0, 5],
          [51.50002, -1e-7, 1.5, null],
        ],
        [[51.50004, -0.12, 2.9, 8]],
      ],
    },
    template: {
      id: 'template',
      name: 'Pads',
      type: 'pads',
      roundCount: 6,
      workSec: 180,
      restSec: 60,
      stations: null,
    },
    interval_plan: {
      id: 'plan',
      name: '400s',
      warmUpSec: 300,
      repeatCount: 6,
      effort: { unit: 'm', amount: 400 },
      recovery: { unit: 'sec', amount: 60 },
      coolDownSec: 0,
    },
    food_entry: {
      id: 'meal',
      ...CONSUMPTION,
      name: 'Oats',
      kcal: 410,
      ...MACROS,
      source: 'manual',
    },
    custom_food: { id: 'food', name: 'Shake', kcal: 410, ...MACROS, barcode: '0042563008123' },
    batch_recipe: {
      id: 'batch',
      name: 'Chilli',
      cookedAt: CONSUMPTION.consumedAt,
      totalKcal: 2500,
      ...MACROS,
      portionCount: 5,
      ingredients: [],
    },
    water_entry: { id: 'water', ...CONSUMPTION, ml: 500 },
    nutrition_target: { id: '2027-01-01', kcal: 2400, ...MACROS, waterMl: 3000 },
    weigh_in: createTestWeighIn({ id: 'weigh-in', kg: 81.6466266 }),
    camp: {
      id: 'camp',
      startDate: '2027-01-01',
      weighInDate: '2027-02-12',
      fightDate: '2027-02-13',
      targetKg: 66.7,
      startKg: 70,
      phases: [],
    },
    readiness: { id: '2027-01-12', localDate: '2027-01-12', sleepMin: 420 },
    personal_booking: {
      id: 'booking',
      type: 'pads',
      startAt: '2027-01-13T19:00:00.000Z',
      localDate: '2027-01-13',
      reminderMin: [60],
    },
  };
}
