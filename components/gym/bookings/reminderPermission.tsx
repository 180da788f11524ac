import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useReminderPrompt } from '@/hooks/gym/useAgenda';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import type { AgendaEntry } from '@/lib/domain/gym/agenda';

export function EnableRemindersRow({ entries }: { entries: AgendaEntry[] }): ReactElement | null {
  const requestPermission = useReminderPrompt(entries);
  if (!requestPermission) return null;
  return (
    <ListRow
      icon={Bell}
      color="amber"
      title={getText('gym.reminders.enable')}
      subtitle={getText('gym.reminders.reason')}
      onPress={requestPermission}
    />
  );
}

export function RemindersDeniedNotice(): ReactElement | null {
  const { reminderStore, services } = useUserRuntime();
  const isDenied = useStore(reminderStore, (status) => status.permission === 'denied');
  const settingsLaunch = useAction(() => services.appHost.openSystemSettings());
  if (!isDenied) return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={getText('gym.reminders.denied')}
      action={{ label: getText('common.openSettings'), onPress: settingsLaunch.run }}
    />
  );
}
