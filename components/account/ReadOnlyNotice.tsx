import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { type PaidFeature, TIER_BY_FEATURE } from '@/lib/domain/account/tiers';

/** Renders only while the access to `feature` is "read_only". */
export function ReadOnlyNotice({ feature }: { feature: PaidFeature }): ReactElement | null {
  const navigation = useAppNavigation();
  if (useFeatureAccess(feature) !== 'read_only') return null;
  const tier = getText(`account.tiers.${TIER_BY_FEATURE[feature]}`);
  return (
    <Notice
      tone="warning"
      icon={Lock}
      title={getText('account.readOnly.title')}
      message={getText('account.readOnly.message')}
      action={{
        label: getText('account.readOnly.renew', { tier }),
        onPress: () => navigation.navigate('Paywall', { feature }),
      }}
    />
  );
}
