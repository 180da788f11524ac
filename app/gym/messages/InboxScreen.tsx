import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { AwaitingSyncCard } from '@/components/gym/GymGate';
import { buildThreadList } from '@/components/gym/messages/buildThreadList';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useGym } from '@/hooks/gym/useGym';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

/** The threads behind Today's header button. */
export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const overview = useGym((status) => status.overview);
  const joinAction = {
    label: getText('gym.join.title'),
    onPress: () => navigation.navigate('JoinGym'),
  };
  return (
    <DetailScreen
      title={getText('gym.messages.title')}
      list={buildThreadList(overview?.threads ?? [], (threadId) =>
        navigation.navigate('Thread', { threadId }),
      )}
    >
      {!overview && <AwaitingSyncCard />}
      {overview?.threads.length === 0 && (
        <Card>
          <EmptyState
            icon={MessageCircle}
            title={getText('gym.messages.emptyTitle')}
            message={getText(overview.current ? 'gym.messages.noFighters' : 'gym.messages.noGym')}
            action={overview.current ? undefined : joinAction}
          />
        </Card>
      )}
    </DetailScreen>
  );
}
