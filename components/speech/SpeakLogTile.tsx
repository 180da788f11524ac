import type { ReactElement } from 'react';
import { ActionTile } from '@/components/ui/controls/ActionTile';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function SpeakLogTile({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const access = useFeatureAccess('spoken_day');
  return (
    <ActionTile
      {...FEATURE_STYLES.spoken_day}
      label={getText('speech.tile')}
      onPress={() => {
        onClose();
        navigation.navigate(access === 'allowed' ? 'SpeakDay' : 'SpeakSession');
      }}
    />
  );
}
