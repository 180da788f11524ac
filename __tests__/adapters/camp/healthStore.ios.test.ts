import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { createHealthStore } from '@/lib/adapters/camp/healthStore';

import { getJanuaryTime, readHealthEntries, TEST_DATE } from '../../helpers/camp';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const RESTING_HR = 'HKQuantityTypeIdentifierRestingHeartRate';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const BEDTIME = getJanuaryTime(11, '23:00');

const createSleep = (value, endTime) => ({
  value,
  startDate: BEDTIME,
  endDate: getJanuaryTime(12, endTime),
});

function readEntries(samplesByType) {
  const querySamples = async (type, { limit }) =>
    (samplesByType[type] ?? []).slice(0, limit || undefined);
  queryCategorySamples.mockImplementation(querySamples);
  queryQuantitySamples.mockImplementation(querySamples);
  return readHealthEntries(createHealthStore());
}

describe('the HealthKit store', () => {
  it.each([
    [false, 2, 'unavailable'],
    [true, 1, 'denied'],
    [true, 2, 'granted'],
  ])('with isAvailable=%s and request status %d is %s', async (isAvailable, status, expected) => {
    isHealthDataAvailable.mockReturnValue(isAvailable);
    getRequestStatusForAuthorization.mockResolvedValue(status);

    expect(await createHealthStore().getAccess()).toBe(expected);
  });

  it('requests read access only', async () => {
    await createHealthStore().requestAccess();

    expect(requestAuthorization).toHaveBeenCalledWith({ toRead: [SLEEP, RESTING_HR, HRV] });
  });

  it('reads 2,520 samples with no page limit', async () => {
    const getTime = (index) => new Date(BEDTIME.getTime() + index * 10_000);
    const samples = Array.from({ length: 2520 }, (_, index) => ({
      value: 3,
      startDate: getTime(index),
      endDate: getTime(index + 1),
    }));

    expect(await readEntries({ [SLEEP]: samples })).toMatchObject([{ sleepMin: 420 }]);
  });

  it('counts overlapping sleep once', async () => {
    const samples = [createSleep(1, '01:00'), createSleep(4, '04:00'), createSleep(5, '06:00')];

    expect(await readEntries({ [SLEEP]: samples })).toMatchObject([{ sleepMin: 420 }]);
  });

  it('ignores time in bed and time awake', async () => {
    expect(
      await readEntries({ [SLEEP]: [createSleep(0, '06:00'), createSleep(2, '06:00')] }),
    ).toEqual([]);
  });

  it('dates a midnight-to-midnight resting heart rate on its own day', async () => {
    const sample = {
      quantity: 50,
      startDate: getJanuaryTime(12, '00:00'),
      endDate: getJanuaryTime(13, '00:00'),
    };

    expect(await readEntries({ [RESTING_HR]: [sample] })).toMatchObject([
      { localDate: TEST_DATE, restingHr: 50 },
    ]);
  });

  it('labels HRV as SDNN', async () => {
    const time = getJanuaryTime(12, '05:00');

    const entries = await readEntries({
      [HRV]: [{ quantity: 48, startDate: time, endDate: time }],
    });

    expect(entries).toMatchObject([{ hrvMs: 48, hrvMetric: 'sdnn' }]);
  });

  it('leaves a missing HRV undefined', async () => {
    expect(await readEntries({ [SLEEP]: [createSleep(1, '06:00')] })).toMatchObject([
      { hrvMs: undefined },
    ]);
  });

  it('returns nothing for a denied permission, which HealthKit reports as no samples', async () => {
    expect(await readEntries({})).toEqual([]);
  });
});
