import { buildCampUpdate, listCutPlanChanges } from '@/lib/db/camp/campChanges';
import { listTargetChanges, readDailyTargets } from '@/lib/db/nutrition/targets';
import { addLocalDays } from '@/lib/domain/common/dates';

import { createTestCamp, TEST_DATE } from '../../helpers/camp';
import { createTestProfile } from '../../helpers/records';
import { listRecords, openTestRuntime } from '../../helpers/testRuntime';

const CAMP = createTestCamp({ daysToFight: 40 });
const DEFICIT = { kcal: 2100, proteinG: 120, carbG: 280, fatG: 55, waterMl: 3000 };
const MAINTENANCE = { kcal: 2700, proteinG: 135, carbG: 380, fatG: 70 };
const APPLIED_DATE = addLocalDays(TEST_DATE, -3);

let runtime;

async function updateCamp(camp, today = TEST_DATE) {
  const update = await runtime.database.read((db) => buildCampUpdate(db, CAMP.id, camp, today));
  await runtime.records.applyChanges(update.changes);
  return update;
}

function readTargets(localDate) {
  return runtime.database.read((db) => readDailyTargets(db, createTestProfile(), localDate));
}

beforeEach(async () => {
  runtime = await openTestRuntime();
  await runtime.records.saveRecord('camp', CAMP);
});

it('sets no targets when a camp without an applied plan is deleted', async () => {
  await updateCamp(null);

  expect(await listRecords(runtime, 'nutrition_target')).toEqual([]);
});

describe('an applied cut plan', () => {
  beforeEach(() =>
    runtime.records.applyChanges(listCutPlanChanges(CAMP, DEFICIT, MAINTENANCE, APPLIED_DATE)),
  );

  it.each([
    [0, DEFICIT],
    [1, MAINTENANCE],
  ])('has the expected targets %i days after the weigh-in', async (dayCount, expected) => {
    expect(await readTargets(addLocalDays(CAMP.weighInDate, dayCount))).toMatchObject(expected);
  });

  it.each([
    ['is deleted', null],
    ['weighs in earlier', { ...CAMP, weighInDate: '2027-02-01' }],
    ['is postponed', { ...CAMP, weighInDate: '2027-04-01', fightDate: '2027-04-01' }],
    ['moves up a class', { ...CAMP, targetKg: 70 }],
  ])('ends today when the camp %s', async (_name, camp) => {
    await updateCamp(camp);

    expect(await listRecords(runtime, 'nutrition_target')).toMatchObject([
      { id: APPLIED_DATE, ...DEFICIT },
      { id: TEST_DATE, ...MAINTENANCE },
    ]);
  });

  it('ends on the weigh-in date once the official weight is saved', async () => {
    await updateCamp({ ...CAMP, officialKg: 65.8 }, CAMP.weighInDate);

    expect(await readTargets(CAMP.weighInDate)).toMatchObject(MAINTENANCE);
  });

  it('continues when only the opponent changes', async () => {
    await updateCamp({ ...CAMP, opponent: 'Kit Moreno' });

    expect(await readTargets(TEST_DATE)).toMatchObject(DEFICIT);
  });

  it('keeps its targets when the camp is deleted after the weigh-in', async () => {
    const expected = await listRecords(runtime, 'nutrition_target');

    await updateCamp(null, addLocalDays(CAMP.weighInDate, 5));

    expect(await listRecords(runtime, 'nutrition_target')).toEqual(expected);
  });

  it('is restored by undoing a delete', async () => {
    const expected = await listRecords(runtime, 'nutrition_target');
    const { undoChanges } = await updateCamp(null);

    await runtime.records.applyChanges(undoChanges);

    expect(await listRecords(runtime, 'nutrition_target')).toEqual(expected);
  });

  it('does not revert a later water target after the weigh-in', async () => {
    const targets = { ...DEFICIT, waterMl: 4000 };

    await runtime.records.applyChanges(
      await runtime.database.read((db) => listTargetChanges(db, targets, TEST_DATE)),
    );

    expect(await readTargets('2027-06-01')).toMatchObject({ ...MAINTENANCE, waterMl: 4000 });
  });
});
