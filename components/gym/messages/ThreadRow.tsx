import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/layout/Avatar';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/runtime/useClock';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatRelativeDate, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getFirstName } from '@/lib/domain/account/profile';
import { type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import type { Message, Thread } from '@/types/gym';
import { getThreadTitle } from './threadText';

interface ThreadRowProps {
  thread: Thread;
  isSelected?: boolean;
  onPress: () => void;
}

export function ThreadRow({ thread, isSelected, onPress }: ThreadRowProps): ReactElement {
  const { userId } = useUserRuntime();
  const { colors } = useTheme();
  const today = useToday();
  const title = getThreadTitle(thread, userId);
  const { lastMessage, unreadCount: count } = thread;
  return (
    <ListRow
      leading={<Avatar name={title} />}
      title={title}
      titleColor={isSelected ? 'accentText' : 'text'}
      subtitle={
        lastMessage ? formatPreview(lastMessage, userId) : getText('gym.messages.emptyTitle')
      }
      trailing={
        lastMessage && (
          <Stack gap="xs" align="flex-end">
            <AppText variant="caption" color={count > 0 ? 'accentText' : 'muted'}>
              {formatSentAt(lastMessage, today)}
            </AppText>
            {count > 0 && (
              <View
                role="img"
                aria-label={getText('gym.messages.unread', { count })}
                style={[styles.badge, { backgroundColor: colors.accent }]}
              >
                <AppText variant="badge" color="onAccent">
                  {count}
                </AppText>
              </View>
            )}
          </Stack>
        )
      }
      onPress={onPress}
    />
  );
}

function formatPreview({ senderId, senderName, text }: Message, userId: string): string {
  const sender = senderId === userId ? getText('gym.messages.you') : getFirstName(senderName);
  return `${sender}: ${text.replace(/\s+/g, ' ')}`;
}

function formatSentAt({ sentAt }: Message, today: LocalDate): string {
  const localDate = toLocalDate(Date.parse(sentAt));
  return localDate === today ? formatTime(sentAt) : formatRelativeDate(localDate, today);
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
