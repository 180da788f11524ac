import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

import { toInstant } from '@/lib/domain/common/dates';
import type { HealthSamples, TimeInterval } from '@/lib/domain/readiness/healthSamples';
import type { HealthAccess, HealthStore } from '@/types/services/camp';

const RECORD_TYPES = ['SleepSession', 'RestingHeartRate', 'HeartRateVariabilityRmssd'] as const;

const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

type HealthRecordType = (typeof RECORD_TYPES)[number];

export function createHealthStore(): HealthStore {
  return {
    provider: 'health_connect',
    hrvMetric: 'rmssd',
    getAccess,
    async requestAccess() {
      await initialize();
      await requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
      );
    },
    readSamples,
    openSettings: async () => openHealthConnectSettings(),
  };
}

async function getAccess(): Promise<HealthAccess> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  return (await listGrantedTypes()).length > 0 ? 'granted' : 'denied';
}

async function listGrantedTypes(): Promise<HealthRecordType[]> {
  await initialize();
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
}

async function readSamples(interval: TimeInterval): Promise<HealthSamples> {
  // The user grants each type separately, and a read of any other type throws.
  const grantedTypes = await listGrantedTypes();
  const readIfGranted = async <T extends HealthRecordType>(type: T): Promise<RecordResult<T>[]> =>
    grantedTypes.includes(type) ? readAllPages(type, interval) : [];

  const [sleep, restingHr, hrv] = await Promise.all([
    readIfGranted('SleepSession'),
    readIfGranted('RestingHeartRate'),
    readIfGranted('HeartRateVariabilityRmssd'),
  ]);
  return {
    asleepIntervals: sleep.flatMap(listAsleepIntervals),
    restingHrSamples: restingHr.map(({ time, beatsPerMinute }) => ({
      timeMs: Date.parse(time),
      value: beatsPerMinute,
    })),
    hrvSamples: hrv.map(({ time, heartRateVariabilityMillis }) => ({
      timeMs: Date.parse(time),
      value: heartRateVariabilityMillis,
    })),
  };
}

async function readAllPages<T extends HealthRecordType>(
  type: T,
  { startMs, endMs }: TimeInterval,
): Promise<RecordResult<T>[]> {
  const records: RecordResult<T>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, {
      timeRangeFilter: {
        operator: 'between',
        startTime: toInstant(startMs),
        endTime: toInstant(endMs),
      },
      pageToken,
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** A session without known stages counts as asleep throughout. */
function listAsleepIntervals(session: RecordResult<'SleepSession'>): TimeInterval[] {
  const stages = session.stages?.filter(({ stage }) => stage !== SleepStageType.UNKNOWN) ?? [];
  const intervals =
    stages.length > 0 ? stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)) : [session];
  return intervals.map(({ startTime, endTime }) => ({
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
  }));
}
