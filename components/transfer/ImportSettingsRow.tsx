import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function ImportSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Download}
      color="blue"
      title={getText('transfer.import.title')}
      subtitle={getText('transfer.import.summary')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
