import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HealthSamples, TimeInterval } from '@/lib/domain/readiness/healthSamples';
import type { HealthAccess, HealthStore } from '@/types/services/camp';

const WAKE_HOUR = 6;
const MINUTE_MS = 60_000;
const USUAL_NIGHT = { sleepMin: 450, restingHr: 50, hrvMs: 70 };

/** The three measurements are those of last night. Earlier nights vary around USUAL_NIGHT. */
type HealthControls = typeof USUAL_NIGHT & {
  access: HealthAccess;
  hasSamples: boolean;
  hasHrv: boolean;
  isFailing: boolean;
};

export interface FakeHealthStore extends HealthStore {
  controls: StoreApi<HealthControls>;
}

export function createFakeHealthStore(): FakeHealthStore {
  const controls = createStore<HealthControls>(() => ({
    ...USUAL_NIGHT,
    access: 'granted',
    hasSamples: true,
    hasHrv: true,
    isFailing: false,
  }));

  return {
    controls,
    provider: 'health_connect',
    hrvMetric: 'rmssd',
    getAccess: async () => controls.getState().access,
    requestAccess: async () => undefined,
    readSamples: async (interval) => generateSamples(interval, controls.getState()),
    openSettings: async () => console.info('A phone would open its health app.'),
  };
}

function generateSamples({ startMs, endMs }: TimeInterval, state: HealthControls): HealthSamples {
  if (state.isFailing) throw new Error('readSamples failed, isFailing=true');
  const dates = state.hasSamples ? eachDayOfInterval({ start: startMs, end: endMs }) : [];
  const nights = dates.map((date, index) => ({
    ...(index === dates.length - 1 ? state : getEarlierNight(date)),
    timeMs: date.setHours(WAKE_HOUR),
  }));
  return {
    asleepIntervals: nights.map(({ timeMs, sleepMin }) => ({
      startMs: timeMs - sleepMin * MINUTE_MS,
      endMs: timeMs,
    })),
    restingHrSamples: nights.map(({ timeMs, restingHr }) => ({ timeMs, value: restingHr })),
    hrvSamples: state.hasHrv ? nights.map(({ timeMs, hrvMs }) => ({ timeMs, value: hrvMs })) : [],
  };
}

function getEarlierNight(date: Date): typeof USUAL_NIGHT {
  const deviation = date.getDay() - 3;
  return {
    sleepMin: USUAL_NIGHT.sleepMin - deviation * 15,
    restingHr: USUAL_NIGHT.restingHr + deviation,
    hrvMs: USUAL_NIGHT.hrvMs * 1.04 ** -deviation,
  };
}
