import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Each tone is also the name of its colour. */
export type Tone = 'success' | 'warning' | 'danger' | 'muted';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  success: Check,
  warning: Clock,
  danger: TriangleAlert,
  muted: Info,
};
