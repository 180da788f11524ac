import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthSamples, TimedValue, TimeInterval } from '@/lib/domain/readiness/healthSamples';
import type { HealthAccess, HealthStore } from '@/types/services/camp';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const RESTING_HR = 'HKQuantityTypeIdentifierRestingHeartRate';
// RMSSD needs iOS 27, and SDNN exists on every supported version.
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const PERMISSIONS = { toRead: [SLEEP, RESTING_HR, HRV] } as const;
const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

export function createHealthStore(): HealthStore {
  return {
    provider: 'healthkit',
    hrvMetric: 'sdnn',
    getAccess,
    async requestAccess() {
      await requestAuthorization(PERMISSIONS);
    },
    readSamples,
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization(PERMISSIONS);
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'denied';
}

async function readSamples({ startMs, endMs }: TimeInterval): Promise<HealthSamples> {
  const options = {
    limit: NO_LIMIT,
    filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } },
  };
  const [sleep, restingHr, hrv] = await Promise.all([
    queryCategorySamples(SLEEP, options),
    queryQuantitySamples(RESTING_HR, { ...options, unit: 'count/min' }),
    queryQuantitySamples(HRV, { ...options, unit: 'ms' }),
  ]);
  return {
    asleepIntervals: sleep
      .filter(({ value }) => ASLEEP_VALUES.includes(value))
      .map(({ startDate, endDate }) => ({
        startMs: startDate.getTime(),
        endMs: endDate.getTime(),
      })),
    restingHrSamples: restingHr.map(toTimedValue),
    hrvSamples: hrv.map(toTimedValue),
  };
}

// A resting heart rate can span midnight to midnight, so only its midpoint is surely on its date.
function toTimedValue(sample: { startDate: Date; endDate: Date; quantity: number }): TimedValue {
  return {
    timeMs: (sample.startDate.getTime() + sample.endDate.getTime()) / 2,
    value: sample.quantity,
  };
}
