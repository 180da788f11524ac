import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useAccount } from '@/hooks/account/useAccount';
import { usePurchases } from '@/hooks/account/usePurchases';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { toLocalDate } from '@/lib/domain/common/dates';
import type { Account } from '@/types/account';

export function SubscriptionSection(): ReactElement {
  const navigation = useAppNavigation();
  const { tier, subscription } = useAccount();
  const showToast = useShowToast();
  const { restoration } = usePurchases(({ outcome, message }) =>
    showToast({ message, isError: outcome !== 'restored' }),
  );
  return (
    <ListCard label={getText('account.settings.subscription')}>
      <ListRow
        icon={Crown}
        color="amber"
        title={getText('account.settings.plan', { tier: getText(`account.tiers.${tier}`) })}
        subtitle={describeSubscription(subscription)}
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        icon={RotateCcw}
        title={getText('account.paywall.restore')}
        trailing={false}
        onPress={restoration.run}
      />
    </ListCard>
  );
}

function describeSubscription(subscription: Account['subscription']): string {
  if (!subscription) return getText('account.settings.planStatus.none');
  return getText(`account.settings.planStatus.${subscription.status}`, {
    product: getText(`account.tiers.${subscription.product}`),
    date: formatDate(toLocalDate(Date.parse(subscription.expiresAt)), 'withYear'),
  });
}
