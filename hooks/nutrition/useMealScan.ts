import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { hasErrorCode } from '@/lib/api/errors';
import { fetchScanUsage, scanMeal } from '@/lib/api/scans';
import { describeMeal, type MeasuredFood } from '@/lib/domain/nutrition/food';
import { findScanUpgrade, type ScanUsage } from '@/lib/domain/nutrition/scans';
import type { Photo } from '@/types/services/nutrition';
import { useAccount } from '../account/useAccount';
import { useToday } from '../runtime/useClock';
import { useUserRuntime } from '../runtime/useRuntime';
import { useAction } from '../ui/useAction';
import { useAppNavigation } from '../ui/useAppNavigation';

const USAGE_QUERY_NAME = 'scanUsage';

interface ScanAttempt {
  photo: Photo;
  requestId: string;
  /** Absent while the request runs. */
  error?: unknown;
}

export interface MealScan {
  attempt: ScanAttempt | null;
  scanPhoto: (photo: Photo) => Promise<void>;
  retryScan: () => void;
  discardPhoto: () => void;
}

export function useScanUsage(): UseQueryResult<ScanUsage> {
  const { api, services } = useUserRuntime();
  const query = useQuery({
    queryKey: [USAGE_QUERY_NAME, useAccount().tier, useToday()],
    queryFn: () => fetchScanUsage(api, services.appHost.getTimeZone()),
    refetchOnMount: 'always',
  });
  const { refetch } = query;
  useEffect(
    () => services.network.subscribeToConnectivity((isConnected) => isConnected && refetch()),
    [services.network, refetch],
  );
  useEffect(
    () => services.appHost.subscribeToVisibility((isForeground) => isForeground && refetch()),
    [services.appHost, refetch],
  );
  return query;
}

/** Returns a function that opens the paywall for more scans, or undefined on the top tier. */
export function useScanUpgrade(): (() => void) | undefined {
  const navigation = useAppNavigation();
  const feature = findScanUpgrade(useAccount().tier);
  return feature && (() => navigation.navigate('Paywall', { feature }));
}

export function useMealScan(onRecognized: (meal: MeasuredFood) => void): MealScan {
  const { api, services } = useUserRuntime();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const openUpgrade = useScanUpgrade();
  const [attempt, setAttempt] = useState<ScanAttempt | null>(null);
  const currentPhoto = attempt?.photo;
  useEffect(() => () => currentPhoto?.deleteFile(), [currentPhoto]);

  const request = useAction(
    async ({ photo, requestId }: ScanAttempt) => {
      setAttempt({ photo, requestId });
      const timeZone = services.appHost.getTimeZone();
      const { meal, usage } = await scanMeal(api, { photo: photo.file, requestId, timeZone });
      if (navigation.isFocused()) onRecognized(describeMeal(meal.name, meal));
      queryClient.setQueriesData({ queryKey: [USAGE_QUERY_NAME] }, usage);
    },
    (_errorText, error) => {
      setAttempt((current) => current && { ...current, error });
      if (!hasErrorCode(error, 'scan_limit_reached')) return;
      // Another device used the last scan.
      setAttempt(null);
      void queryClient.resetQueries({ queryKey: [USAGE_QUERY_NAME] });
      if (navigation.isFocused()) openUpgrade?.();
    },
  );

  return {
    attempt,
    scanPhoto: (photo) => request.run({ photo, requestId: services.createId() }),
    retryScan: () => attempt && request.run(attempt),
    discardPhoto: () => setAttempt(null),
  };
}
