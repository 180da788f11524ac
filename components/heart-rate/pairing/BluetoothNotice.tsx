import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import type { BluetoothState } from '@/types/services/timer';

export function BluetoothNotice({ state }: { state: Exclude<BluetoothState, 'on'> }): ReactElement {
  const { appHost } = useServices();
  const opening = useAction(() => appHost.openSystemSettings());
  return (
    <Notice
      tone="warning"
      icon={BluetoothOff}
      title={getText(`timer.strap.states.${state}`)}
      message={getText(`timer.strap.help.${state}`)}
      action={
        state === 'denied'
          ? { label: getText('common.openSettings'), onPress: opening.run }
          : undefined
      }
    />
  );
}
