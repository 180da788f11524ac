import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useToday } from '@/hooks/runtime/useClock';
import { type CampPhase, countPhaseDays, isPhaseCurrent } from '@/lib/domain/camp/phases';
import { countDaysBetween } from '@/lib/domain/common/dates';

/** One bar for each phase, as wide as its share of the camp and filled up to today. */
export function PhaseBar({ phases }: { phases: readonly CampPhase[] }): ReactElement {
  const today = useToday();

  return (
    <Row gap="xs" align="flex-start">
      {phases.map((phase) => {
        const dayCount = countPhaseDays(phase);
        const isCurrent = isPhaseCurrent(phase, today);
        return (
          <Stack key={phase.startDate} gap="xs" style={[styles.phase, { flexGrow: dayCount }]}>
            <ProgressBar
              fraction={(countDaysBetween(phase.startDate, today) + 1) / dayCount}
              color="accent"
              height={6}
            />
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'text' : 'muted'}
              numberOfLines={1}
            >
              {phase.name}
            </AppText>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  phase: { flexBasis: 0, minWidth: 44 },
});
