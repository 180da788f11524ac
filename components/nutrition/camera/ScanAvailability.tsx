import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useScanUpgrade } from '@/hooks/nutrition/useMealScan';
import { formatDate, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { NetworkError } from '@/lib/api/errors';
import { toLocalDate } from '@/lib/domain/common/dates';
import { countScansLeft, type ScanUsage } from '@/lib/domain/nutrition/scans';

interface ScanAvailabilityProps {
  usageQuery: UseQueryResult<ScanUsage>;
  onSearch: () => void;
  children: ReactNode;
}

/** Renders `children` unless a scan is known to be impossible. The camera does not wait for the usage. */
export function ScanAvailability({
  usageQuery,
  onSearch,
  children,
}: ScanAvailabilityProps): ReactNode {
  const state = findBlockedState(usageQuery, useScanUpgrade());
  if (!state) return children;
  return (
    <Card>
      <EmptyState
        {...state}
        action={
          state.action ?? { label: getText('nutrition.scan.searchInstead'), onPress: onSearch }
        }
      />
    </Card>
  );
}

function findBlockedState(
  { data: usage, error }: UseQueryResult<ScanUsage>,
  openUpgrade: (() => void) | undefined,
): ComponentProps<typeof EmptyState> | null {
  if (error instanceof NetworkError)
    return {
      icon: WifiOff,
      color: 'slate',
      title: getText('nutrition.scan.offlineTitle'),
      message: getText('nutrition.scan.offlineMessage'),
    };
  if (usage && !usage.isAvailable)
    return {
      ...NUTRITION_STYLES.scan,
      title: getText('nutrition.scan.unavailableTitle'),
      message: getText('nutrition.scan.unavailableMessage'),
    };
  if (!usage || countScansLeft(usage) > 0) return null;
  return {
    ...NUTRITION_STYLES.scan,
    title: getText('nutrition.scan.limitTitle', { limit: usage.scanLimit }),
    message: getText('nutrition.scan.limitMessage', {
      time: formatTime(usage.resetsAt),
      weekday: formatDate(toLocalDate(new Date(usage.resetsAt)), 'weekday'),
    }),
    action: openUpgrade && { label: getText('nutrition.scan.upgrade'), onPress: openUpgrade },
  };
}
