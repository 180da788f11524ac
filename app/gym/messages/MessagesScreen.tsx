import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SettingsButton } from '@/components/account/SettingsButton';
import { GymGate } from '@/components/gym/GymGate';
import { buildThreadList } from '@/components/gym/messages/buildThreadList';
import { Conversation } from '@/components/gym/messages/Conversation';
import { getThreadTitle } from '@/components/gym/messages/threadText';
import { NameSearchField } from '@/components/gym/NameSearchField';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useGymName } from '@/hooks/gym/useGym';
import { useThreads } from '@/hooks/gym/useMessages';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { getText } from '@/i18n/getText';
import { matchesName } from '@/lib/domain/gym/members';
import type { Thread } from '@/types/gym';

/** The tab of coaches and specialists. */
export function MessagesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { userId } = useUserRuntime();
  const isTablet = useIsTablet();
  const threads = useThreads();
  const [searchText, setSearchText] = useState('');
  // No thread opens by itself, because showing one sends a read receipt.
  const [selectedId, setSelectedId] = useState<string>();
  const matches = threads.filter((thread) =>
    matchesName(getThreadTitle(thread, userId), searchText),
  );
  const selectThread = (threadId: string): void =>
    isTablet ? setSelectedId(threadId) : navigation.navigate('Thread', { threadId });
  return (
    <TabScreen
      title={getText('gym.messages.title')}
      caption={useGymName()}
      actions={<SettingsButton />}
      list={buildThreadList(matches, selectThread, selectedId)}
      isDetailFixed
      detail={
        threads.length > 0 ? (
          <ThreadPane thread={threads.find(({ id }) => id === selectedId)} />
        ) : undefined
      }
    >
      <GymGate>
        {() => (
          <Card>
            {threads.length === 0 ? (
              <EmptyState
                icon={MessageCircle}
                title={getText('gym.messages.emptyTitle')}
                message={getText('gym.messages.noFighters')}
              />
            ) : (
              <NameSearchField value={searchText} onChangeText={setSearchText} />
            )}
            {threads.length > 0 && matches.length === 0 && (
              <AppText color="muted">{getText('gym.noNameMatches')}</AppText>
            )}
          </Card>
        )}
      </GymGate>
    </TabScreen>
  );
}

function ThreadPane({ thread }: { thread?: Thread }): ReactElement {
  const { userId } = useUserRuntime();
  return (
    <Card title={thread && getThreadTitle(thread, userId)} style={styles.pane}>
      {thread ? (
        <Conversation key={thread.id} thread={thread} />
      ) : (
        <EmptyState
          icon={MessageCircle}
          title={getText('gym.messages.selectTitle')}
          message={getText('gym.messages.selectMessage')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: 'center' },
});
