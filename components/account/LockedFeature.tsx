import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { type PaidFeature, TIER_BY_FEATURE } from '@/lib/domain/account/tiers';

/** Stands in for a feature whose access is "locked": says what it does and opens the paywall. */
export function LockedFeature({ feature }: { feature: PaidFeature }): ReactElement {
  const navigation = useAppNavigation();
  const tier = getText(`account.tiers.${TIER_BY_FEATURE[feature]}`);
  return (
    <Card>
      <Row>
        <IconTile {...FEATURE_STYLES[feature]} />
        <Stack gap="none" isFlexible>
          <AppText variant="rowTitle">{getText(`account.features.${feature}.title`)}</AppText>
          <AppText variant="caption" color="muted">
            {getText(`account.features.${feature}.description`)}
          </AppText>
        </Stack>
      </Row>
      <Button
        variant="secondary"
        size="small"
        icon={Lock}
        label={getText('account.locked.unlock', { tier })}
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    </Card>
  );
}
