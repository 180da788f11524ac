import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { useUnreadCount } from '@/hooks/gym/useMessages';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function MessagesButton(): ReactElement {
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      variant="header"
      icon={MessageCircle}
      label={getText(count > 0 ? 'gym.messages.openUnread' : 'gym.messages.title', { count })}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
