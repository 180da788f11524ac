import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { useFeatureGuard } from '@/hooks/account/useAccount';
import { useCurrentGym } from '@/hooks/gym/useGym';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

/** A header action for the coach, whose tabs have no Log sheet. */
export function SpeakDayButton(): ReactElement | null {
  const navigation = useAppNavigation();
  const runIfAllowed = useFeatureGuard('spoken_day');
  const gym = useCurrentGym();
  if (!gym) return null;
  return (
    <IconButton
      variant="header"
      icon={Mic}
      label={getText('speech.day.title')}
      onPress={() => runIfAllowed(() => navigation.navigate('SpeakDay'))}
    />
  );
}
