import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { useGym, useGymRequest } from '@/hooks/gym/useGym';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';

export function MessageEmailsRow(): ReactElement {
  const sendGymRequest = useGymRequest();
  const storedValue = useGym((status) => status.overview?.hasMessageEmails ?? true);
  const [requestedValue, setRequestedValue] = useState(storedValue);
  const update = useAction((isEnabled: boolean) => {
    setRequestedValue(isEnabled);
    return sendGymRequest((api) => api.PUT('/me/message-emails', { body: { isEnabled } }));
  });
  return (
    <SwitchRow
      icon={Mail}
      color="blue"
      title={getText('gym.messages.emails')}
      subtitle={getText('gym.messages.emailsHint')}
      value={update.isPending ? requestedValue : storedValue}
      onChange={update.run}
    />
  );
}
