import { useStore } from 'zustand';
import type { SyncStatus } from '@/lib/stores/syncStore';
import { useUserRuntime } from '../runtime/useRuntime';

export type SyncSummary = 'synced' | 'pending' | 'rejected' | NonNullable<SyncStatus['failure']>;

export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  return useStore(useUserRuntime().syncStore, select);
}

export function useSyncSummary(): SyncSummary {
  return useSyncStatus(({ rejectedCount, failure, pendingCount }) => {
    if (rejectedCount > 0) return 'rejected';
    return failure ?? (pendingCount > 0 ? 'pending' : 'synced');
  });
}
