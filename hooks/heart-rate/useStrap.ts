import { useStore } from 'zustand';
import type { StrapStatus } from '@/lib/stores/heart-rate/strapStore';
import { useUserRuntime } from '../runtime/useRuntime';

export function useStrap<T>(select: (status: StrapStatus) => T): T {
  return useStore(useUserRuntime().strapStore, select);
}

/** Returns null without a current reading. */
export function useLiveBpm(): number | null {
  return useStrap((status) => status.reading?.bpm ?? null);
}

export function useIsStrapPaired(): boolean {
  return useStrap((status) => status.pairedStrap !== null);
}
