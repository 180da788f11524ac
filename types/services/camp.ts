import type { HealthSamples, TimeInterval } from '@/lib/domain/readiness/healthSamples';
import type { HrvMetric } from '@/lib/domain/readiness/readinessDay';

export type HealthAccess = 'unavailable' | 'denied' | 'granted';

/** Read-only access to the phone's health data. */
export interface HealthStore {
  provider: 'healthkit' | 'health_connect';
  hrvMetric: HrvMetric;
  /** Shows no prompt. HealthKit hides a refusal: it reports "granted" and returns no samples. */
  getAccess(): Promise<HealthAccess>;
  /** Must not be called while the access is "unavailable". */
  requestAccess(): Promise<void>;
  /** Must be called only while the access is "granted". */
  readSamples(interval: TimeInterval): Promise<HealthSamples>;
  openSettings(): Promise<void>;
}

export interface CampServices {
  healthStore: HealthStore;
}
