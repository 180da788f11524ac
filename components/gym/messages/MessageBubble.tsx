import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useControlColor } from '@/hooks/ui/useControlColor';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatRelativeDate, formatTime, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import type { Message } from '@/types/gym';
import { UnsentBadge } from '../UnsentBadge';

interface MessageBubbleProps {
  message: Message;
  previousMessage?: Message;
  today: LocalDate;
}

/** The first message of a day has the date above it. */
export function MessageBubble({
  message,
  previousMessage,
  today,
}: MessageBubbleProps): ReactElement {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const isOwn = message.senderId === useUserRuntime().userId;
  const localDate = toLocalDate(Date.parse(message.sentAt));
  const isFirstOfDay =
    !previousMessage || toLocalDate(Date.parse(previousMessage.sentAt)) !== localDate;
  const receipt = getText(message.readAt ? 'gym.messages.read' : 'gym.messages.sent');
  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {isFirstOfDay && (
        <AppText variant="label" color="muted" style={styles.date}>
          {formatRelativeDate(localDate, today)}
        </AppText>
      )}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.received,
          { backgroundColor: isOwn ? colors.accent : controlColor },
        ]}
      >
        <AppText selectable variant="input" color={isOwn ? 'onAccent' : 'text'}>
          {message.text}
        </AppText>
      </View>
      {message.syncState ? (
        <UnsentBadge syncState={message.syncState} />
      ) : (
        <AppText variant="caption" color="muted">
          {joinDetails(!isOwn && message.senderName, formatTime(message.sentAt), isOwn && receipt)}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  date: { alignSelf: 'center', paddingVertical: SPACING.sm },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  own: { borderBottomRightRadius: SPACING.xs },
  received: { borderBottomLeftRadius: SPACING.xs },
});
