import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAccount } from '@/hooks/account/useAccount';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { PaidTier } from '@/types/account';
import type { Product } from '@/types/services/account';

interface TierPickerProps {
  products: Product[];
  selectedTier: PaidTier;
  onSelect: (tier: PaidTier) => void;
}

export function TierPicker({ products, selectedTier, onSelect }: TierPickerProps): ReactElement {
  const { colors } = useTheme();
  const account = useAccount();
  return (
    <Row role="radiogroup" aria-label={getText('account.paywall.title')} gap="sm" align="stretch">
      {products.map(({ tier, priceLabel }) => (
        <Touchable
          key={tier}
          role="radio"
          aria-checked={tier === selectedTier}
          style={[
            styles.option,
            {
              backgroundColor: colors.card,
              borderColor: tier === selectedTier ? colors.accentText : colors.card,
            },
          ]}
          onPress={() => onSelect(tier)}
        >
          <AppText variant="label" color={tier === selectedTier ? 'accentText' : 'muted'}>
            {getText(`account.tiers.${tier}`)}
          </AppText>
          <Row gap="xs" align="baseline" wraps>
            <AppText variant="metricSmall">{priceLabel}</AppText>
            <AppText variant="caption" color="muted">
              {getText(
                tier === account.tier ? 'account.paywall.current' : 'account.paywall.perMonth',
              )}
            </AppText>
          </Row>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: 2, padding: SPACING.md, borderRadius: RADIUS.button, borderWidth: 2 },
});
