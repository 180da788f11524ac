import BellRing from 'lucide-react-native/icons/bell-ring';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { TrainingTotalsRow } from '@/components/history/TrainingTotalsRow';
import { Button } from '@/components/ui/controls/Button';
import { IconTile } from '@/components/ui/layout/IconTile';
import { AppText } from '@/components/ui/text/AppText';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { useLocalValue } from '@/hooks/data/useLocalValue';
import { useOpenLogSheet } from '@/hooks/history/useOpenLogSheet';
import { useSessionCount, useTrainingTotals } from '@/hooks/history/useSessions';
import { useToday } from '@/hooks/runtime/useClock';
import { useStartTimer } from '@/hooks/timer/useTimer';
import { formatRounds } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { TIMER_SETTINGS } from '@/lib/db/timer/timerValues';
import { getWeekStart } from '@/lib/domain/common/dates';

const FIRST_USE_TILE_SIZE = 60;

/** This week's totals, the last timer setup and quick log. */
export function TrainingCard(): ReactElement {
  const today = useToday();
  const totalsQuery = useTrainingTotals({ startDate: getWeekStart(today), endDate: today });
  const isFirstUse = useSessionCount().data === 0;
  const [settings] = useLocalValue(TIMER_SETTINGS);
  const timerStart = useStartTimer();
  const openLogSheet = useOpenLogSheet();
  return (
    <Card label={isFirstUse ? undefined : getText('today.training.title')}>
      {isFirstUse ? (
        <Row gap="lg">
          <IconTile icon={BellRing} color="red" size={FIRST_USE_TILE_SIZE} />
          <Stack gap="none" isFlexible>
            <AppText role="heading" variant="metricSmall">
              {getText('today.training.emptyTitle')}
            </AppText>
            <AppText color="muted">{getText('today.training.emptyMessage')}</AppText>
          </Stack>
        </Row>
      ) : (
        <QueryView query={totalsQuery}>
          {(totals) => <TrainingTotalsRow totals={totals} />}
        </QueryView>
      )}
      <Row gap="sm">
        {settings && (
          <Button
            size="small"
            isFlexible
            icon={Play}
            label={getText('today.training.start', { setup: formatRounds(settings) })}
            onPress={() => timerStart.run(settings)}
          />
        )}
        <Button
          size="small"
          isFlexible
          variant="secondary"
          icon={Plus}
          label={getText('today.training.quickLog')}
          onPress={openLogSheet}
        />
      </Row>
    </Card>
  );
}
