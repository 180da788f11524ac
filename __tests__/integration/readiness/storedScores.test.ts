import {
  updateScores,
  writeReadinessChanges,
  writeReadinessEntries,
} from '@/lib/db/readiness/readinessDays';
import { addLocalDays } from '@/lib/domain/common/dates';

import { TEST_DATE } from '../../helpers/camp';
import { TEST_NOW_MS } from '../../helpers/records';
import { listRecords, openTestRuntime } from '../../helpers/testRuntime';

let runtime;

function saveRestingHr(daysAgo, restingHr) {
  const entry = {
    localDate: addLocalDays(TEST_DATE, -daysAgo),
    source: 'manual',
    sleepMin: 420,
    restingHr,
  };
  return runtime.database.write((db) => writeReadinessEntries(db, [entry], TEST_NOW_MS));
}

async function listScores() {
  return (await listRecords(runtime, 'readiness')).map(({ score }) => score);
}

beforeEach(async () => {
  runtime = await openTestRuntime();
  await saveRestingHr(14, 50);
  await saveRestingHr(1, 50);
  await saveRestingHr(0, 53);
});

describe('the stored readiness score', () => {
  it('starts on the third day', async () => {
    expect(await listScores()).toEqual([null, null, 80]);
  });

  it('follows an edit of the first day of its baseline', async () => {
    await saveRestingHr(14, 56);

    expect(await listScores()).toEqual([null, null, 93]);
  });

  it('is cleared when a delete leaves too short a baseline', async () => {
    const deletion = { type: 'readiness', id: '2027-01-11', record: null };

    await runtime.database.write((db) => writeReadinessChanges(db, [deletion], TEST_NOW_MS));

    expect(await listScores()).toEqual([null, null]);
  });

  it('is corrected after a write that did not update it', async () => {
    await runtime.records.updateRecord('readiness', '2027-01-11', { restingHr: 56 });

    await runtime.database.write((db) =>
      updateScores(db, { startDate: TEST_DATE, endDate: TEST_DATE }, TEST_NOW_MS),
    );

    expect(await listScores()).toEqual([null, null, 93]);
  });
});
