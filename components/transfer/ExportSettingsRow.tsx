import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function ExportSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Share}
      color="violet"
      title={getText('transfer.export.title')}
      subtitle={getText('transfer.export.summary')}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
