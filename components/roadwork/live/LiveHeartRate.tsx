import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { LiveZoneBar } from '@/components/heart-rate/LiveZoneBar';
import { getStrapStatusText } from '@/components/heart-rate/strapText';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/account/useProfile';
import { useIsStrapPaired, useLiveBpm, useStrap } from '@/hooks/heart-rate/useStrap';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { getPercentOfMax } from '@/lib/domain/heart-rate/zones';

/** Renders nothing without a paired strap. */
export function LiveHeartRate(): ReactElement | null {
  const navigation = useAppNavigation();
  const bpm = useLiveBpm();
  const strapStatusText = useStrap(getStrapStatusText);
  const { maxHr } = useProfile();
  const hasZones = useFeatureAccess('live_zones') === 'allowed';
  if (!useIsStrapPaired()) return null;
  return (
    <Card>
      <Row>
        <IconTile icon={Heart} color="red" />
        <Stack gap="none" isFlexible>
          <Metric value={bpm} unit={getText('common.units.bpm')} />
          <AppText variant="caption" color="muted">
            {bpm === null
              ? strapStatusText
              : getText('roadwork.live.percentOfMax', { percent: getPercentOfMax(bpm, maxHr) })}
          </AppText>
        </Stack>
        {!hasZones && (
          <Button
            variant="secondary"
            size="small"
            icon={Lock}
            label={getText('roadwork.live.unlockZones')}
            onPress={() => navigation.navigate('Paywall', { feature: 'live_zones' })}
          />
        )}
      </Row>
      {hasZones && <LiveZoneBar />}
    </Card>
  );
}
