import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { DARK_COLORS } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { getText } from '@/i18n/getText';
import type { PaidFeature } from '@/lib/domain/account/tiers';

export function PaywallHero({ feature }: { feature?: PaidFeature }): ReactElement {
  return (
    <LinearGradient
      colors={[DARK_COLORS.accent, DARK_COLORS.headerTop]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <IconTile
        icon={FEATURE_STYLES[feature ?? 'no_ads'].icon}
        color="onAccent"
        size={SIZE.button}
      />
      <Stack gap="xs" isFlexible>
        <AppText role="heading" variant="cardTitle" color="onAccent">
          {getText(feature ? `account.features.${feature}.title` : 'account.paywall.defaultTitle')}
        </AppText>
        <AppText variant="caption" color="onAccent">
          {getText(
            feature
              ? `account.features.${feature}.description`
              : 'account.paywall.defaultDescription',
          )}
        </AppText>
      </Stack>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
