import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/feedback/Notice';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';

export function ReminderPermissionNotice(): ReactElement | null {
  const { reminderStore, services } = useUserRuntime();
  const { permission, requestPermission } = useStore(reminderStore);
  const settingsLaunch = useAction(() => services.appHost.openSystemSettings());
  if (permission === 'denied')
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        message={getText('gym.reminders.denied')}
        action={{ label: getText('common.openSettings'), onPress: settingsLaunch.run }}
      />
    );
  if (permission !== 'undetermined') return null;
  return (
    <Notice
      icon={Bell}
      message={getText('gym.reminders.reason')}
      action={{ label: getText('gym.reminders.enable'), onPress: requestPermission }}
    />
  );
}
