import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { SectionLabel } from '@/components/ui/text/SectionLabel';
import { CAMP_STYLES, READINESS_BAND_COLORS } from '@/constants/camp';
import { SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { getReadinessDay } from '@/lib/domain/readiness/readinessDay';
import {
  calculateReadiness,
  getReadinessBand,
  MEASUREMENTS,
  SCORE_RANGE,
} from '@/lib/domain/readiness/score';
import type { Readiness } from '@/types/records';

import { describeMissingScore, getMeasurementQuantity } from './readinessText';

const RING_SIZE = 88;
const EMPTY_RING_SIZE = 60;

interface ReadinessCardProps {
  /** In any order. They must cover `localDate` and the 14 days before it. */
  days: readonly Readiness[];
  localDate: LocalDate;
  onPress?: () => void;
}

export function ReadinessCard({ days, localDate, onPress }: ReadinessCardProps): ReactElement {
  const { colors } = useTheme();
  const day = getReadinessDay(days, localDate);
  const { score, missingDayCount } = calculateReadiness(day, days);
  const chevron = onPress && <ChevronRight size={SIZE.icon} color={colors.muted} />;

  if (score === null) {
    const { title, message } = describeMissingScore(day, missingDayCount);
    const { icon: Icon, color } = CAMP_STYLES.readiness;
    return (
      <Card onPress={onPress}>
        <Row>
          <ProgressRing fraction={0} color={color} size={EMPTY_RING_SIZE} strokeWidth={7}>
            <Icon color={colors[color]} />
          </ProgressRing>
          <Stack gap="none" isFlexible>
            <SectionLabel>{getText('camp.readiness.title')}</SectionLabel>
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="caption" color="muted">
              {message}
            </AppText>
          </Stack>
          {chevron}
        </Row>
      </Card>
    );
  }

  const band = getReadinessBand(score);
  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <ProgressRing
          fraction={score / SCORE_RANGE.max}
          color={READINESS_BAND_COLORS[band]}
          size={RING_SIZE}
        >
          <AppText
            role="img"
            aria-label={getText('camp.readiness.score', { score })}
            variant="metric"
          >
            {score}
          </AppText>
        </ProgressRing>
        <Stack gap="sm" isFlexible>
          <Row justify="space-between">
            <AppText variant="cardTitle">{getText(`camp.readiness.bands.${band}`)}</AppText>
            {chevron}
          </Row>
          <MeasurementRow day={day} />
        </Stack>
      </Row>
    </Card>
  );
}

function MeasurementRow({ day }: { day: Readiness }): ReactElement {
  return (
    <Row justify="space-between" gap="xs" wraps>
      {MEASUREMENTS.map((measurement) => {
        const value = day[measurement];
        const quantity = value === null ? null : getMeasurementQuantity(measurement, value);
        return (
          <Metric
            key={measurement}
            variant="metricSmall"
            label={getText(`camp.readiness.shortNames.${measurement}`)}
            value={quantity?.value ?? null}
            unit={measurement === 'restingHr' ? undefined : quantity?.unit}
          />
        );
      })}
    </Row>
  );
}
