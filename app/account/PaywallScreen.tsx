import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { PaywallHero } from '@/components/account/paywall/PaywallHero';
import { TierPicker } from '@/components/account/paywall/TierPicker';
import { TierTable } from '@/components/account/paywall/TierTable';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Stack } from '@/components/ui/layout/Stack';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useAccount } from '@/hooks/account/useAccount';
import { type PurchaseFeedback, useProducts, usePurchases } from '@/hooks/account/usePurchases';
import type { Action } from '@/hooks/ui/useAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import { includesTier, TIER_BY_FEATURE } from '@/lib/domain/account/tiers';
import type { PaidTier } from '@/types/account';
import type { ScreenProps } from '@/types/navigation/root';
import type { Product } from '@/types/services/account';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const feature = route.params?.feature;
  const nextTier = useAccount().tier === 'free' ? 'pro' : 'undisputed';
  const showToast = useShowToast();
  const productsQuery = useProducts();
  const [selectedTier, setSelectedTier] = useState<PaidTier>(
    feature ? TIER_BY_FEATURE[feature] : nextTier,
  );
  const [feedback, setFeedback] = useState<PurchaseFeedback | null>(null);
  const { purchase, restoration } = usePurchases((result) => {
    if (result.outcome !== 'purchased' && result.outcome !== 'restored') return setFeedback(result);
    showToast({ message: result.message });
    if (navigation.isFocused()) navigation.goBack();
  });
  const product = productsQuery.data?.find(({ tier }) => tier === selectedTier);

  const footer = product && (
    <Stack gap="xs">
      {feedback && !purchase.isPending && (
        <Notice
          tone={feedback.outcome === 'failed' ? 'danger' : 'muted'}
          message={feedback.message}
        />
      )}
      <PurchaseButton product={product} purchase={purchase} />
      <Button
        variant="plain"
        size="small"
        label={getText('account.paywall.restore')}
        isLoading={restoration.isPending}
        onPress={restoration.run}
      />
    </Stack>
  );
  return (
    <DetailScreen
      title={getText('account.paywall.title')}
      backIcon={X}
      backLabel={getText('common.close')}
      footer={footer}
    >
      <PaywallHero feature={feature} />
      <QueryView query={productsQuery}>
        {(products) =>
          products.length > 0 ? (
            <TierPicker
              products={products}
              selectedTier={selectedTier}
              onSelect={setSelectedTier}
            />
          ) : (
            <Notice message={getText('account.paywall.outcomes.unavailable')} />
          )
        }
      </QueryView>
      <TierTable selectedTier={selectedTier} highlightedFeature={feature} />
    </DetailScreen>
  );
}

function PurchaseButton({
  product,
  purchase,
}: {
  product: Product;
  purchase: Action<[string]>;
}): ReactElement {
  const account = useAccount();
  const isOwned = includesTier(account.tier, product.tier);
  const availableState = purchase.isPending ? 'purchasing' : 'buy';
  const label = getText(`account.paywall.${isOwned ? 'owned' : availableState}`, {
    tier: getText(`account.tiers.${isOwned ? account.tier : product.tier}`),
    price: product.priceLabel,
  });
  return (
    <Button
      label={label}
      isDisabled={isOwned}
      isLoading={purchase.isPending}
      onPress={() => purchase.run(product.id)}
    />
  );
}
