import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { logError } from '@/lib/logError';
import { useServices } from '../runtime/useRuntime';

const QUERY_KEY = ['cameraPermission'];

/** Asks on mount, and checks again without asking when the user returns from Settings. */
export function useCameraPermission(): UseQueryResult<boolean> {
  const { appHost, camera } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      appHost.subscribeToVisibility((isForeground) => {
        if (!isForeground) return;
        camera
          .hasPermission()
          .then((isGranted) => queryClient.setQueryData(QUERY_KEY, isGranted))
          .catch(logError);
      }),
    [appHost, camera, queryClient],
  );
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => camera.requestPermission() });
}
