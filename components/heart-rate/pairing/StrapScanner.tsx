import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { AppText } from '@/components/ui/text/AppText';
import { useStrap } from '@/hooks/heart-rate/useStrap';
import { useStrapScan } from '@/hooks/heart-rate/useStrapScan';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { getStrapName } from '../strapText';
import { BluetoothNotice } from './BluetoothNotice';

/** Gives the reason for the Bluetooth permission, then scans. */
export function StrapScanner(): ReactElement {
  const { heartRateMonitor } = useServices();
  const [scanCount, setScanCount] = useState(0);
  const scanStart = useAction(async () => {
    await heartRateMonitor.requestPermission();
    setScanCount(scanCount + 1);
  });
  if (scanCount > 0) return <ScanResults key={scanCount} onRescan={scanStart.run} />;
  return (
    <Card>
      <EmptyState
        icon={HeartPulse}
        title={getText('timer.strap.introTitle')}
        message={getText('timer.strap.introMessage')}
        action={{ label: getText('timer.strap.scan'), onPress: scanStart.run }}
      />
    </Card>
  );
}

function ScanResults({ onRescan }: { onRescan: () => void }): ReactElement {
  const { colors } = useTheme();
  const { bluetoothState = 'on', straps, hasEnded } = useStrapScan();
  const pairing = useAction(useStrap((status) => status.pairStrap));
  const rescan = { label: getText('timer.strap.rescan'), onPress: onRescan };

  if (bluetoothState !== 'on') return <BluetoothNotice state={bluetoothState} />;
  if (hasEnded && straps.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={BluetoothSearching}
          color="blue"
          title={getText('timer.strap.noneFound')}
          message={getText('timer.strap.help.connecting')}
          action={rescan}
        />
      </Card>
    );
  }
  return (
    <Card
      title={getText('timer.strap.nearby')}
      accessory={
        !hasEnded && (
          <ActivityIndicator
            aria-label={getText('timer.strap.states.connecting')}
            color={colors.muted}
          />
        )
      }
    >
      <AppText variant="caption" color="muted">
        {getText(straps.length > 0 ? 'timer.strap.pickHint' : 'timer.strap.help.connecting')}
      </AppText>
      <RowList>
        {straps.map((strap) => (
          <ListRow
            key={strap.id}
            icon={HeartPulse}
            color="red"
            title={getStrapName(strap)}
            onPress={() => pairing.run(strap)}
          />
        ))}
      </RowList>
      {hasEnded && <Button variant="secondary" size="small" {...rescan} />}
    </Card>
  );
}
