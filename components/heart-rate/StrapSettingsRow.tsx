import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useStrap } from '@/hooks/heart-rate/useStrap';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function StrapSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  const connectionState = useStrap((status) => status.connectionState);
  return (
    <ListRow
      icon={HeartPulse}
      color="red"
      title={getText('timer.strap.title')}
      subtitle={getText(`timer.strap.states.${connectionState}`)}
      onPress={() => navigation.navigate('Strap')}
    />
  );
}
