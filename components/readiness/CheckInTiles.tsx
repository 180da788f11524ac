import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import { ActionTile } from '@/components/ui/controls/ActionTile';
import { Row } from '@/components/ui/layout/Stack';
import { CAMP_STYLES } from '@/constants/camp';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { hasMeasurement } from '@/lib/domain/readiness/readinessDay';
import type { Readiness } from '@/types/records';

/** The three ways to fill in `day`. */
export function CheckInTiles({ day }: { day: Readiness }): ReactElement {
  const navigation = useAppNavigation();
  const isStored = hasMeasurement(day);

  return (
    <Row gap="sm">
      <ActionTile
        icon={PencilLine}
        color="blue"
        label={getText(isStored ? 'camp.checkIn.editTile' : 'camp.checkIn.typeTile')}
        onPress={() =>
          navigation.navigate('ReadinessForm', isStored ? { localDate: day.localDate } : undefined)
        }
      />
      <ActionTile
        {...CAMP_STYLES.strap}
        label={getText('camp.checkIn.strapTile')}
        onPress={() => navigation.navigate('MorningReading')}
      />
      <ActionTile
        {...CAMP_STYLES.health}
        label={getText('camp.checkIn.healthTile')}
        onPress={() => navigation.navigate('Health')}
      />
    </Row>
  );
}
