import {
  getGrantedPermissions,
  getSdkStatus,
  readRecords,
  requestPermission,
} from 'react-native-health-connect';

import { createHealthStore } from '@/lib/adapters/camp/healthStore';

import { getJanuaryTime, readHealthEntries } from '../../helpers/camp';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const PERMISSIONS = ['SleepSession', 'RestingHeartRate', 'HeartRateVariabilityRmssd'].map(
  (recordType) => ({ accessType: 'read', recordType }),
);

const getMorningTime = (time) => getJanuaryTime(12, time).toISOString();
const createHrv = (heartRateVariabilityMillis) => ({
  time: getMorningTime('05:00'),
  heartRateVariabilityMillis,
});
const createSleep = (endTime, fields) => ({
  startTime: getJanuaryTime(11, '23:00').toISOString(),
  endTime: getMorningTime(endTime),
  ...fields,
});

/** Serves one record on each page. */
function readEntries(recordsByType, permissions = PERMISSIONS) {
  getGrantedPermissions.mockResolvedValue(permissions);
  readRecords.mockImplementation(async (type, { pageToken }) => {
    if (!permissions.some(({ recordType }) => recordType === type))
      throw new Error(`no permission, type=${type}`);
    const records = recordsByType[type] ?? [];
    const index = Number(pageToken ?? 0);
    return {
      records: records.slice(index, index + 1),
      pageToken: index + 1 < records.length ? String(index + 1) : '',
    };
  });
  return readHealthEntries(createHealthStore());
}

describe('the Health Connect store', () => {
  it.each([
    [1, 3, 'unavailable'],
    [2, 3, 'unavailable'],
    [3, 0, 'denied'],
    [3, 1, 'granted'],
  ])(
    'with SDK status %d and %d permissions is %s',
    async (sdkStatus, permissionCount, expected) => {
      getSdkStatus.mockResolvedValue(sdkStatus);
      getGrantedPermissions.mockResolvedValue(PERMISSIONS.slice(0, permissionCount));

      expect(await createHealthStore().getAccess()).toBe(expected);
    },
  );

  it('requests read access only', async () => {
    await createHealthStore().requestAccess();

    expect(requestPermission).toHaveBeenCalledWith(PERMISSIONS);
  });

  it('reads every page', async () => {
    const entries = await readEntries({ HeartRateVariabilityRmssd: [40, 50, 90].map(createHrv) });

    expect(entries).toMatchObject([{ hrvMs: 60, hrvMetric: 'rmssd' }]);
  });

  it('counts overlapping sleep once', async () => {
    const SleepSession = ['01:00', '04:00', '06:00'].map((endTime) => createSleep(endTime));

    expect(await readEntries({ SleepSession })).toMatchObject([{ sleepMin: 420 }]);
  });

  it('leaves out an awake stage', async () => {
    const stages = [
      createSleep('05:00', { stage: 4 }),
      createSleep('06:00', { stage: 1, startTime: getMorningTime('05:00') }),
    ];

    expect(await readEntries({ SleepSession: [createSleep('06:00', { stages })] })).toMatchObject([
      { sleepMin: 360 },
    ]);
  });

  it('leaves a missing HRV undefined', async () => {
    const RestingHeartRate = [{ time: getMorningTime('06:00'), beatsPerMinute: 50 }];

    expect(await readEntries({ RestingHeartRate })).toMatchObject([
      { restingHr: 50, hrvMs: undefined },
    ]);
  });

  it('skips a type whose permission is denied', async () => {
    const records = {
      SleepSession: [createSleep('06:00')],
      HeartRateVariabilityRmssd: [createHrv(60)],
    };

    expect(await readEntries(records, PERMISSIONS.slice(0, 1))).toMatchObject([
      { sleepMin: 420, hrvMs: undefined },
    ]);
  });
});
