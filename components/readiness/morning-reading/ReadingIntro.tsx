import type { ReactElement } from 'react';

import { getStrapStatusText } from '@/components/heart-rate/strapText';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { CAMP_STYLES } from '@/constants/camp';
import { useIsStrapPaired, useLiveBpm, useStrap } from '@/hooks/heart-rate/useStrap';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function ReadingIntro({ onStart }: { onStart: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const isPaired = useIsStrapPaired();
  const hasPulse = useLiveBpm() !== null;
  const statusText = useStrap(getStrapStatusText);
  const openStrap = (): void => navigation.navigate('Strap');

  return (
    <>
      <Card>
        <EmptyState
          {...CAMP_STYLES.readiness}
          title={getText('camp.morningReading.introTitle')}
          message={getText('camp.morningReading.introMessage')}
        />
        {isPaired ? (
          <Button
            label={getText('camp.morningReading.start')}
            isDisabled={!hasPulse}
            onPress={onStart}
          />
        ) : (
          <Button label={getText('camp.morningReading.pair')} onPress={openStrap} />
        )}
      </Card>
      {isPaired && (
        <ListCard>
          <ListRow
            {...CAMP_STYLES.strap}
            title={getText('timer.strap.title')}
            subtitle={statusText}
            onPress={openStrap}
          />
        </ListCard>
      )}
    </>
  );
}
