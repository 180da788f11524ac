import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useStrap } from '@/hooks/heart-rate/useStrap';
import { useAction } from '@/hooks/ui/useAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import type { Strap } from '@/types/services/timer';
import { LiveZoneBar } from '../LiveZoneBar';
import { getStrapName } from '../strapText';
import { BluetoothNotice } from './BluetoothNotice';

const LOW_BATTERY_PERCENT = 20;

export function PairedStrapCard({ strap }: { strap: Strap }): ReactElement {
  const { connectionState, reading, batteryPercent, pairStrap, forgetStrap } = useStrap(
    (status) => status,
  );
  const hasLiveZones = useFeatureAccess('live_zones') === 'allowed';
  const showToast = useShowToast();
  const removal = useAction(async () => {
    await forgetStrap();
    showToast({
      message: getText('timer.strap.forgotten'),
      action: { label: getText('common.undo'), onPress: () => pairStrap(strap) },
    });
  });
  const isConnected = connectionState === 'connected';
  return (
    <Card
      title={getStrapName(strap)}
      accessory={
        <StatusBadge
          tone={isConnected ? 'success' : 'warning'}
          label={getText(isConnected ? 'timer.strap.connected' : 'timer.strap.notConnected')}
        />
      }
    >
      <Row justify="space-between">
        <Metric
          variant="metricLarge"
          label={getText('timer.heartRate.title')}
          value={reading?.bpm ?? null}
          unit={getText('common.units.bpm')}
        />
        <Metric
          variant="metricLarge"
          label={getText('timer.strap.battery')}
          value={batteryPercent}
          unit="%"
        />
      </Row>
      {reading && hasLiveZones && <LiveZoneBar />}
      <ConnectionHelp />
      {batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT && (
        <Notice tone="warning" icon={BatteryLow} message={getText('timer.strap.lowBattery')} />
      )}
      <Button
        variant="danger"
        size="small"
        label={getText('timer.strap.forget')}
        onPress={removal.run}
      />
    </Card>
  );
}

function ConnectionHelp(): ReactElement | null {
  const state = useStrap((status) => status.connectionState);
  const hasReading = useStrap((status) => status.reading !== null);
  if (state === 'unpaired' || (state === 'connected' && hasReading)) return null;
  if (state === 'connected' || state === 'connecting')
    return <Notice message={getText(`timer.strap.help.${state}`)} />;
  return <BluetoothNotice state={state} />;
}
