import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/layout/Avatar';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { SIZE } from '@/constants/layout';
import { useAccount } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/account/useProfile';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';

export function ProfileSection(): ReactElement {
  const navigation = useAppNavigation();
  const { email } = useAccount();
  const { name, maxHr, restingHr } = useProfile();
  const openForm = (): void => navigation.navigate('ProfileForm');
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} size={SIZE.tile} />}
        title={name}
        subtitle={email}
        onPress={openForm}
      />
      <ListRow
        icon={HeartPulse}
        color="red"
        title={getText('account.settings.heartRate')}
        subtitle={joinDetails(
          getText('account.settings.maxHr', { bpm: maxHr }),
          restingHr !== null && getText('account.settings.restingHr', { bpm: restingHr }),
        )}
        onPress={openForm}
      />
    </ListCard>
  );
}
