import type { ReactElement } from 'react';
import { RoundDiagram } from '@/components/timer/setup/RoundDiagram';
import { Card } from '@/components/ui/layout/Card';
import { Metric } from '@/components/ui/text/Metric';
import { getText } from '@/i18n/getText';
import { buildSetupRounds } from '@/lib/domain/timer/templates';
import type { Template } from '@/types/records';
import { describeTemplate, formatTemplateDuration } from './templateText';

/** The total time over a diagram of the rounds, or of a circuit's first lap. */
export function TemplateSummary({ template }: { template: Template }): ReactElement {
  return (
    <Card>
      <Metric
        variant="metricLarge"
        label={describeTemplate(template)}
        value={formatTemplateDuration(template)}
        unit={getText('timer.templates.inTotal')}
      />
      <RoundDiagram rounds={buildSetupRounds(template).slice(0, template.stations?.length)} />
    </Card>
  );
}
