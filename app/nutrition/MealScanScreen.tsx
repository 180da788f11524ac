import type { ReactElement } from 'react';
import { MealCamera } from '@/components/nutrition/camera/MealCamera';
import { ScanAttemptView } from '@/components/nutrition/camera/ScanAttemptView';
import { ScanAvailability } from '@/components/nutrition/camera/ScanAvailability';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useBuildEntry } from '@/hooks/nutrition/useFoodEntries';
import { useMealScan, useScanUsage } from '@/hooks/nutrition/useMealScan';
import { useSelectedDate } from '@/hooks/nutrition/useSelectedDate';
import { getText } from '@/i18n/getText';
import { countScansLeft } from '@/lib/domain/nutrition/scans';
import type { ScreenProps } from '@/types/navigation/root';

export function MealScanScreen({ navigation, route }: ScreenProps<'MealScan'>): ReactElement {
  const [localDate] = useSelectedDate(route.params.localDate);
  const buildEntry = useBuildEntry(localDate);
  const usageQuery = useScanUsage();
  const scan = useMealScan((meal) =>
    navigation.replace('ManualFood', { draft: buildEntry(meal, { source: 'scan' }) }),
  );
  const usage = usageQuery.data;
  const openSearch = (): void => navigation.replace('FoodSearch', { localDate });
  return (
    <DetailScreen
      title={getText('nutrition.scan.title')}
      subtitle={
        usage?.isAvailable
          ? getText('nutrition.scan.remaining', {
              count: countScansLeft(usage),
              limit: usage.scanLimit,
            })
          : undefined
      }
    >
      {scan.attempt ? (
        <ScanAttemptView
          photoUri={scan.attempt.photo.uri}
          error={scan.attempt.error}
          onRetry={scan.retryScan}
          onRetake={scan.discardPhoto}
          onSearch={openSearch}
        />
      ) : (
        <ScanAvailability usageQuery={usageQuery} onSearch={openSearch}>
          <MealCamera onPhoto={scan.scanPhoto} />
        </ScanAvailability>
      )}
    </DetailScreen>
  );
}
