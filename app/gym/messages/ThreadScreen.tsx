import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Conversation } from '@/components/gym/messages/Conversation';
import { getThreadTitle } from '@/components/gym/messages/threadText';
import { NoAccessCard } from '@/components/gym/NoAccessCard';
import { ContentFrame } from '@/components/ui/screens/ContentFrame';
import { DetailHeader } from '@/components/ui/screens/DetailHeader';
import { SPACING } from '@/constants/layout';
import { useThreads } from '@/hooks/gym/useMessages';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { userId } = useUserRuntime();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const thread = useThreads().find(({ id }) => id === route.params.threadId);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <DetailHeader
        title={thread ? getThreadTitle(thread, userId) : getText('gym.messages.title')}
      />
      <ContentFrame
        width="narrow"
        style={[styles.fill, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        {thread ? <Conversation thread={thread} /> : <NoAccessCard />}
      </ContentFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
