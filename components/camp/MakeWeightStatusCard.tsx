import type { ReactElement } from 'react';

import { Card } from '@/components/ui/layout/Card';
import { AppText } from '@/components/ui/text/AppText';
import { useProfile } from '@/hooks/account/useProfile';
import { getText } from '@/i18n/getText';
import type { MakeWeightSummary } from '@/lib/domain/camp/makeWeight';
import { formatWeightLimit } from '@/lib/domain/common/weight';

import { MakeWeightAdvice } from './MakeWeightAdvice';
import { MakeWeightBadge } from './MakeWeightBadge';
import { MakeWeightFigures } from './MakeWeightFigures';

export function MakeWeightStatusCard({ summary }: { summary: MakeWeightSummary }): ReactElement {
  const { weightUnit } = useProfile();

  return (
    <Card
      title={getText('camp.makeWeight.title')}
      accessory={<MakeWeightBadge status={summary.status} />}
    >
      <MakeWeightFigures summary={summary} weightUnit={weightUnit} />
      <AppText variant="caption" color="muted">
        {getText('camp.makeWeight.goal', {
          count: summary.daysLeft,
          limit: formatWeightLimit(summary.targetKg, weightUnit),
        })}
      </AppText>
      <MakeWeightAdvice summary={summary} />
    </Card>
  );
}
