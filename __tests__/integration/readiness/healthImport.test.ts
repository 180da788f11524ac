import { writeReadinessEntries } from '@/lib/db/readiness/readinessDays';
import { recordVersions } from '@/lib/db/schema/sync';
import {
  connectHealthStore,
  disconnectHealthStore,
  importHealthData,
} from '@/lib/stores/readiness/healthImport';

import { TEST_DATE } from '../../helpers/camp';
import { TEST_NOW_MS } from '../../helpers/records';
import { listRecords, openTestRuntime } from '../../helpers/testRuntime';

const DAY_MS = 86_400_000;
let runtime;

const listDays = () => listRecords(runtime, 'readiness');

function runHealthImport(state) {
  runtime.fakes.healthStore.controls.setState(state);
  return importHealthData(runtime);
}

beforeEach(async () => {
  runtime = await openTestRuntime();
  runtime.fakes.clock.advanceTime(TEST_NOW_MS - Date.now());
  await connectHealthStore(runtime);
});

describe('the first health import', () => {
  it('reads today and the 14 days before it', async () => {
    await importHealthData(runtime);

    expect(await listDays()).toHaveLength(15);
  });

  it.each([
    [true, 77],
    [false, 80],
  ])('with hasHrv=%s scores today as %d', async (hasHrv, expected) => {
    await runHealthImport({ sleepMin: 420, restingHr: 53, hrvMs: 60, hasHrv });

    expect((await listDays()).at(-1).score).toBe(expected);
  });

  it.each(['denied', 'unavailable'])('does not read a store that is %s', async (access) => {
    expect(await runHealthImport({ access, isFailing: true })).toEqual({ state: access });
  });

  it('does not read after a disconnect', async () => {
    await disconnectHealthStore(runtime);

    expect(await runHealthImport({ isFailing: true })).toEqual({ state: 'disconnected' });
  });

  it('is repeated in full after it found nothing', async () => {
    await runHealthImport({ hasSamples: false });

    await runHealthImport({ hasSamples: true });

    expect(await listDays()).toHaveLength(15);
  });
});

describe('a later health import', () => {
  beforeEach(() => importHealthData(runtime));

  it.each([
    ['manual', 44],
    ['manual', null],
    ['strap', 44],
  ])('keeps the %s value %s and updates the other values', async (source, restingHr) => {
    const entry = { localDate: TEST_DATE, source, restingHr, sleepMin: 450 };
    await runtime.database.write((db) => writeReadinessEntries(db, [entry], TEST_NOW_MS));

    await runHealthImport({ restingHr: 60, sleepMin: 400 });

    expect((await listDays()).at(-1)).toMatchObject({ restingHr, sleepMin: 400 });
  });

  it('does not restore a deleted day', async () => {
    await runtime.records.deleteRecord('readiness', TEST_DATE);

    await importHealthData(runtime);

    expect(await listDays()).toHaveLength(14);
  });

  it('writes nothing when no sample changed', async () => {
    const listVersions = () => runtime.database.read((db) => db.select().from(recordVersions));
    const expected = await listVersions();

    await importHealthData(runtime);

    expect(await listVersions()).toEqual(expected);
  });

  it('fills every day since the last import', async () => {
    runtime.fakes.clock.advanceTime(20 * DAY_MS);

    await importHealthData(runtime);

    expect(await listDays()).toHaveLength(35);
  });
});
