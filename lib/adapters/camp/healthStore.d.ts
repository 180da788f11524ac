import type { HealthStore } from '@/types/services/camp';

/** HealthKit on iOS and Health Connect on Android. */
export function createHealthStore(): HealthStore;
