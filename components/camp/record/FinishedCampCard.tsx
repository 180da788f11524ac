import type { ReactElement } from 'react';

import { TrainingTotalsRow } from '@/components/history/TrainingTotalsRow';
import { Button } from '@/components/ui/controls/Button';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useProfile } from '@/hooks/account/useProfile';
import { useTrainingTotals } from '@/hooks/history/useSessions';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatDate, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { Camp } from '@/types/records';

import { formatCampProgress, formatCampWeight, formatOpponent } from '../campText';
import { ResultBadge } from './ResultBadge';

export function FinishedCampCard({ camp }: { camp: Camp }): ReactElement {
  const navigation = useAppNavigation();
  const { weightUnit } = useProfile();
  const today = useToday();
  const totalsQuery = useTrainingTotals({ startDate: camp.startDate, endDate: camp.fightDate });

  return (
    <Card label={formatCampProgress(camp, today)} accessory={<ResultBadge camp={camp} />}>
      <Stack gap="none">
        <AppText variant="pageTitle">{formatOpponent(camp)}</AppText>
        <AppText color="muted">
          {joinDetails(formatDate(camp.fightDate, 'withYear'), formatCampWeight(camp, weightUnit))}
        </AppText>
      </Stack>
      <QueryView query={totalsQuery}>{(totals) => <TrainingTotalsRow totals={totals} />}</QueryView>
      <Button
        variant={camp.result ? 'secondary' : 'primary'}
        size="small"
        label={getText(camp.result ? 'camp.result.edit' : 'camp.result.record')}
        onPress={() => navigation.navigate('CampResultForm', { campId: camp.id })}
      />
    </Card>
  );
}
