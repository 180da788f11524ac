import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { CAMP_STYLES } from '@/constants/camp';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { SOURCE_FIELDS } from '@/lib/domain/readiness/readinessDay';
import {
  calculateReadiness,
  type Measurement,
  MEASUREMENTS,
  type ReadinessComponent,
  SCORE_RANGE,
} from '@/lib/domain/readiness/score';
import type { Readiness } from '@/types/records';

import { formatMeasurement } from './readinessText';

export function ScoreBreakdownCard({
  day,
  days,
}: {
  day: Readiness;
  days: Readiness[];
}): ReactElement {
  const { score, components } = calculateReadiness(day, days);
  const isReweighted = score !== null && components.length < MEASUREMENTS.length;

  return (
    <Card title={getText('camp.breakdown.title')}>
      {MEASUREMENTS.map((measurement) => (
        <ComponentRow
          key={measurement}
          day={day}
          measurement={measurement}
          component={components.find((component) => component.measurement === measurement)}
          showsShare={score !== null}
        />
      ))}
      {isReweighted && (
        <AppText variant="captionStrong">{getText('camp.breakdown.reweighted')}</AppText>
      )}
      <AppText variant="caption" color="muted">
        {getText('camp.breakdown.explanation')}
      </AppText>
    </Card>
  );
}

interface ComponentRowProps {
  day: Readiness;
  measurement: Measurement;
  component: ReadinessComponent | undefined;
  showsShare: boolean;
}

function ComponentRow(props: ComponentRowProps): ReactElement {
  const { measurement, component, showsShare } = props;

  return (
    <Row>
      <IconTile {...CAMP_STYLES[measurement]} />
      <Stack gap="xs" isFlexible>
        <Row justify="space-between">
          <AppText variant="rowTitle">{getText(`camp.readiness.names.${measurement}`)}</AppText>
          {component && (
            <Metric
              variant="metricSmall"
              value={Math.round(component.score)}
              unit={
                showsShare
                  ? getText('camp.breakdown.share', { percent: Math.round(component.share * 100) })
                  : undefined
              }
            />
          )}
        </Row>
        {component && (
          <ProgressBar
            fraction={component.score / SCORE_RANGE.max}
            color={CAMP_STYLES[measurement].color}
          />
        )}
        <AppText variant="caption" color="muted">
          {describeComponent(props)}
        </AppText>
      </Stack>
    </Row>
  );
}

function describeComponent({ day, measurement, component }: ComponentRowProps): string {
  const storedValue = day[measurement];
  if (storedValue === null) return getText('camp.breakdown.noValue');
  const value = formatMeasurement(measurement, storedValue);
  if (!component) return getText('camp.breakdown.noBaseline', { value });

  const source = day[SOURCE_FIELDS[measurement]];
  return joinDetails(
    getText(
      measurement === 'sleepMin'
        ? 'camp.breakdown.againstTarget'
        : 'camp.breakdown.againstBaseline',
      {
        value,
        reference: formatMeasurement(measurement, component.reference),
      },
    ),
    source && getText(`camp.breakdown.sources.${source}`),
  );
}
