import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Stack } from '@/components/ui/layout/Stack';
import { SPACING } from '@/constants/layout';
import { useMessages } from '@/hooks/gym/useMessages';
import { useToday } from '@/hooks/runtime/useClock';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import { pullOlderMessages } from '@/lib/sync/gym/pullMessages';
import type { MessagePage, Thread } from '@/types/gym';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';
import { describeReaders } from './threadText';

/** Fills its parent with the readers, the messages and the composer of `thread`. */
export function Conversation({ thread }: { thread: Thread }): ReactElement {
  const query = useMessages(thread);
  const isFighter = thread.fighterId === useUserRuntime().userId;
  return (
    <Stack isFlexible gap="sm">
      <Notice icon={Eye} message={describeReaders(thread)} />
      <Stack isFlexible justify="center">
        <QueryView query={query}>{(page) => <MessageList thread={thread} page={page} />}</QueryView>
      </Stack>
      {thread.canWrite ? (
        <Composer thread={thread} />
      ) : (
        <Notice
          icon={Lock}
          message={getText(isFighter ? 'gym.messages.ended' : 'gym.messages.supervised')}
        />
      )}
    </Stack>
  );
}

function MessageList({
  thread,
  page: { messages, hasMore },
}: {
  thread: Thread;
  page: MessagePage;
}): ReactElement {
  const { runGymTask } = useUserRuntime();
  const today = useToday();
  const paging = useAction(() => runGymTask((context) => pullOlderMessages(context, thread)));
  if (messages.length === 0)
    return (
      <EmptyState
        icon={MessageCircle}
        title={getText('gym.messages.emptyTitle')}
        message={getText('gym.messages.emptyThread')}
      />
    );
  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <MessageBubble message={item} previousMessage={messages[index + 1]} today={today} />
      )}
      ListFooterComponent={
        hasMore ? (
          <Button
            variant="plain"
            size="small"
            label={getText('gym.messages.earlier')}
            isLoading={paging.isPending}
            onPress={paging.run}
          />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
    />
  );
}

const styles = StyleSheet.create({
  messages: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
