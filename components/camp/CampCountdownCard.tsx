import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/runtime/useClock';
import { formatDate, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getCampStatus, getDaysToFight } from '@/lib/domain/camp/camp';
import { summarizeMakeWeight } from '@/lib/domain/camp/makeWeight';
import type { DatedWeight } from '@/lib/domain/weight/weightTrend';
import type { Camp, WeightUnit } from '@/types/records';

import { formatCampProgress, formatCampWeight, formatOpponent } from './campText';
import { MakeWeightBadge } from './MakeWeightBadge';
import { OfficialWeightBadge } from './OfficialWeightBadge';
import { PhaseBar } from './phases/PhaseBar';
import { ResultBadge } from './record/ResultBadge';

interface CampCountdownCardProps {
  /** A planned or active camp. */
  camp: Camp;
  latestWeighIn: DatedWeight | null;
  weightUnit: WeightUnit;
  onPress?: () => void;
}

export function CampCountdownCard({
  camp,
  latestWeighIn,
  weightUnit,
  onPress,
}: CampCountdownCardProps): ReactElement {
  const today = useToday();
  const summary = summarizeMakeWeight(camp, latestWeighIn, today);
  const daysToFight = getDaysToFight(camp, today);
  const wholeCamp = {
    name: formatCampProgress(camp, today),
    startDate: camp.startDate,
    endDate: camp.fightDate,
  };

  return (
    <Card
      label={getText('camp.countdown.label')}
      accessory={
        <Row gap="xs">
          {getCampStatus(camp, today) === 'planned' && <ResultBadge camp={camp} />}
          {summary ? (
            <MakeWeightBadge status={summary.status} />
          ) : (
            <OfficialWeightBadge camp={camp} />
          )}
        </Row>
      }
      style={styles.card}
      onPress={onPress}
    >
      <Row gap="sm">
        {daysToFight === 0 ? (
          <Metric variant="metricMedium" value={getText('camp.countdown.fightDay')} />
        ) : (
          <Metric
            variant={daysToFight < 100 ? 'metricHero' : 'metricLarge'}
            value={daysToFight}
            unit={getText('camp.countdown.daysToGo', { count: daysToFight })}
          />
        )}
        <Stack gap="none" isFlexible style={styles.bout}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.boutText}>
            {formatOpponent(camp)}
          </AppText>
          <AppText variant="caption" color="muted" style={styles.boutText}>
            {joinDetails(formatDate(camp.fightDate), formatCampWeight(camp, weightUnit))}
          </AppText>
        </Stack>
      </Row>
      <PhaseBar phases={camp.phases.length > 0 ? camp.phases : [wholeCamp]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  bout: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  boutText: { textAlign: 'right' },
});
