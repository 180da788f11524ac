import type { ReactElement } from 'react';

import { ActionTile } from '@/components/ui/controls/ActionTile';
import { CAMP_STYLES } from '@/constants/camp';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function WeighInLogTile({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <ActionTile
      {...CAMP_STYLES.weight}
      label={getText('camp.weighIn.title')}
      onPress={() => {
        onClose();
        navigation.navigate('WeighInForm');
      }}
    />
  );
}
