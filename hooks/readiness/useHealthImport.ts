import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type HealthStatus, importHealthData } from '@/lib/stores/readiness/healthImport';

import { useUserRuntime } from '../runtime/useRuntime';

/** Imports when it first mounts and each time the app returns to the foreground. Callers share one import. */
export function useHealthImport(): UseQueryResult<HealthStatus> {
  const runtime = useUserRuntime();
  const query = useQuery({ queryKey: ['healthImport'], queryFn: () => importHealthData(runtime) });
  const { refetch } = query;

  useEffect(
    () =>
      runtime.services.appHost.subscribeToVisibility((isForeground) => {
        if (isForeground) void refetch({ cancelRefetch: false });
      }),
    [runtime, refetch],
  );
  return query;
}
