import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useLocationAccessPolling, useLocationStatus } from '@/hooks/roadwork/useLocation';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';

/** Explains why no route is recorded. Renders nothing while location works. */
export function LocationNotice(): ReactElement | null {
  const { appHost } = useServices();
  const { access, hasStartFailed, requestAccess } = useLocationStatus((status) => status);
  const canRequest = access === 'undetermined' || access === 'denied';
  const remedy = useAction(() => (canRequest ? requestAccess() : appHost.openSystemSettings()));
  useLocationAccessPolling();

  if (hasStartFailed)
    return (
      <Notice tone="warning" icon={MapPinOff} message={getText('roadwork.live.updatesFailed')} />
    );
  if (access === null || access === 'granted') return null;
  return (
    <Notice
      tone={access === 'undetermined' ? 'muted' : 'warning'}
      icon={access === 'undetermined' ? MapPin : MapPinOff}
      title={getText(`roadwork.access.${access}.title`)}
      message={getText(`roadwork.access.${access}.message`)}
      action={{
        label: getText(canRequest ? 'roadwork.access.allow' : 'common.openSettings'),
        onPress: remedy.run,
      }}
    />
  );
}
