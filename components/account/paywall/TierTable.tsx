import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { AppText } from '@/components/ui/text/AppText';
import { getTint } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import {
  getDailyScanLimit,
  hasFeature,
  type PaidFeature,
  TIER_BY_FEATURE,
  TIERS,
} from '@/lib/domain/account/tiers';
import type { Tier } from '@/types/account';

const SCAN_FEATURES: (PaidFeature | undefined)[] = ['six_daily_scans', 'fifteen_daily_scans'];
const LISTED_FEATURES = (Object.keys(TIER_BY_FEATURE) as PaidFeature[]).filter(
  (feature) => !SCAN_FEATURES.includes(feature),
);

/** The three tiers side by side. */
export function TierTable({
  selectedTier,
  highlightedFeature,
}: {
  selectedTier: Tier;
  highlightedFeature?: PaidFeature;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {TIERS.map((tier) => (
          <View key={tier} style={[styles.cell, styles[tier]]}>
            <AppText
              variant="badge"
              color={tier === selectedTier ? 'accentText' : 'muted'}
              allowFontScaling={false}
            >
              {getText(`account.tiers.${tier}`)}
            </AppText>
          </View>
        ))}
      </View>
      <FeatureRow label={getText('account.paywall.everything')} getValue={() => true} />
      <FeatureRow
        label={getText('account.paywall.scans')}
        getValue={getDailyScanLimit}
        isHighlighted={SCAN_FEATURES.includes(highlightedFeature)}
      />
      {LISTED_FEATURES.map((feature) => (
        <FeatureRow
          key={feature}
          label={getText(`account.features.${feature}.title`)}
          getValue={(tier) => hasFeature(tier, feature)}
          isHighlighted={feature === highlightedFeature}
        />
      ))}
    </Card>
  );
}

interface FeatureRowProps {
  label: string;
  getValue: (tier: Tier) => boolean | number;
  isHighlighted?: boolean;
}

function FeatureRow({ label, getValue, isHighlighted }: FeatureRowProps): ReactElement {
  const { colors } = useTheme();
  const descriptions = TIERS.map(
    (tier) => `${getText(`account.tiers.${tier}`)}: ${describeValue(getValue(tier))}`,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...descriptions].join('. ')}
      style={[
        styles.row,
        isHighlighted && { backgroundColor: getTint(colors.accentText, 'faint') },
      ]}
    >
      <AppText variant={isHighlighted ? 'captionStrong' : 'caption'} style={styles.label}>
        {label}
      </AppText>
      {TIERS.map((tier) => (
        <View key={tier} style={[styles.cell, styles[tier]]}>
          <CellValue value={getValue(tier)} />
        </View>
      ))}
    </View>
  );
}

function describeValue(value: boolean | number): string | number {
  if (typeof value === 'number') return value;
  return getText(value ? 'account.paywall.included' : 'account.paywall.notIncluded');
}

function CellValue({ value }: { value: boolean | number }): ReactElement {
  const { colors } = useTheme();
  if (typeof value === 'number') return <AppText variant="bodyStrong">{value}</AppText>;
  return value ? (
    <Check size={SIZE.smallIcon} strokeWidth={3} color={colors.success} />
  ) : (
    <Minus size={SIZE.smallIcon} color={colors.inactive} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 32,
    paddingLeft: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.tile,
  },
  label: { flex: 1 },
  cell: { alignItems: 'center' },
  free: { width: 42 },
  pro: { width: 42 },
  undisputed: { width: 76 },
});
