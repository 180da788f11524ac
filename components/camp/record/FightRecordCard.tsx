import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { useProfile } from '@/hooks/account/useProfile';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatDate, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { countResults } from '@/lib/domain/camp/camp';
import type { Camp } from '@/types/records';

import { formatCampWeight, formatOpponent } from '../campText';
import { ResultBadge } from './ResultBadge';

const COUNTED_RESULTS = ['win', 'loss', 'draw'] as const;

export function FightRecordCard({ camps }: { camps: Camp[] }): ReactElement {
  const navigation = useAppNavigation();
  const { weightUnit } = useProfile();

  return (
    <Card title={getText('camp.record.title')}>
      <Row>
        {COUNTED_RESULTS.map((result) => (
          <Stack key={result} isFlexible>
            <Metric
              label={getText(`camp.record.${result}`)}
              variant="metricMedium"
              value={countResults(camps, result)}
            />
          </Stack>
        ))}
      </Row>
      <Stack gap="none">
        {camps.map((camp) => (
          <ListRow
            key={camp.id}
            title={formatOpponent(camp)}
            subtitle={joinDetails(
              formatDate(camp.fightDate, 'withYear'),
              formatCampWeight(camp, weightUnit),
            )}
            trailing={<ResultBadge camp={camp} />}
            onPress={() => navigation.navigate('CampDetail', { campId: camp.id })}
          />
        ))}
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label={getText('camp.record.add')}
          onPress={() => navigation.navigate('CampForm')}
        />
      </Stack>
    </Card>
  );
}
