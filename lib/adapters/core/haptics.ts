import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { logError } from '@/lib/logError';
import type { Haptics } from '@/types/services/core';

const FEEDBACK_BY_KIND = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  playHaptic(kind) {
    FEEDBACK_BY_KIND[kind]().catch(logError);
  },
};
