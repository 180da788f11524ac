import { useStore } from 'zustand';
import { getPercentOfMax } from '@/lib/domain/heart-rate/zones';
import { useProfile } from '../account/useProfile';
import { useUserRuntime } from '../runtime/useRuntime';
import { useLiveBpm } from './useStrap';

/** Each value is null without a reading. */
export function useRoundHeartRate(): Record<'bpm' | 'percentOfMax' | 'peakBpm', number | null> {
  const { maxHr } = useProfile();
  const bpm = useLiveBpm();
  const { peakBpm } = useStore(useUserRuntime().roundPeakStore);
  return { bpm, percentOfMax: bpm === null ? null : getPercentOfMax(bpm, maxHr), peakBpm };
}
