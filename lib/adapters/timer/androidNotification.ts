import { AndroidVisibility, type NotificationAndroid } from 'react-native-notify-kit';
import { DARK_COLORS } from '@/constants/colors';

export const NOTIFICATION_STYLE: NotificationAndroid = {
  // The expo-notifications config plugin generates this drawable.
  smallIcon: 'notification_icon',
  color: DARK_COLORS.accent,
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default' },
};

/** notify-kit renders a notification's title and body as HTML. */
export function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}
