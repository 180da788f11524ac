import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function SettingsButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="header"
      icon={Settings}
      label={getText('account.settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
