import { useEffect, useEffectEvent, useState } from 'react';

import {
  MORNING_READING_SEC,
  type MorningReadingResult,
  summarizeMorningReading,
  type TimedMeasurement,
} from '@/lib/domain/readiness/morningReading';
import { logError } from '@/lib/logError';

import { useUserRuntime } from '../runtime/useRuntime';

const TICK_INTERVAL_MS = 250;

/** Collects the strap's packets from mount, with the screen awake. Returns the seconds left. */
export function useMorningReading(onFinish: (result: MorningReadingResult) => void): number {
  const { strapStore, services } = useUserRuntime();
  const [remainingSec, setRemainingSec] = useState(MORNING_READING_SEC);
  const reportResult = useEffectEvent(onFinish);

  useEffect(() => {
    const { clock, deviceScreen, haptics } = services;
    const endMs = clock.now() + MORNING_READING_SEC * 1000;
    const packets: TimedMeasurement[] = [];
    const unsubscribe = strapStore.getState().subscribeToReadings((packet) => {
      if (packet.receivedAtMs <= endMs) packets.push(packet);
    });
    const interval = setInterval(() => {
      const remainingMs = Math.max(0, endMs - clock.now());
      setRemainingSec(Math.ceil(remainingMs / 1000));
      if (remainingMs > 0) return;
      clearInterval(interval);
      haptics.playHaptic('success');
      reportResult(summarizeMorningReading(packets));
    }, TICK_INTERVAL_MS);
    deviceScreen.setKeepAwake(true).catch(logError);

    return () => {
      unsubscribe();
      clearInterval(interval);
      deviceScreen.setKeepAwake(false).catch(logError);
    };
  }, [services, strapStore]);

  return remainingSec;
}
