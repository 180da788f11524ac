import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trophy from 'lucide-react-native/icons/trophy';
import Watch from 'lucide-react-native/icons/watch';

import type { ReadinessBand } from '@/lib/domain/readiness/score';

import type { ColorName } from './colors';

export const CAMP_STYLES = {
  camp: { icon: Trophy, color: 'red' },
  weight: { icon: Scale, color: 'blue' },
  readiness: { icon: Sunrise, color: 'green' },
  health: { icon: Watch, color: 'pink' },
  strap: { icon: HeartPulse, color: 'red' },
  sleepMin: { icon: Moon, color: 'violet' },
  restingHr: { icon: Heart, color: 'red' },
  hrvMs: { icon: Activity, color: 'sky' },
} satisfies Record<string, { icon: LucideIcon; color: ColorName }>;

export const READINESS_BAND_COLORS: Record<ReadinessBand, ColorName> = {
  good: 'green',
  fair: 'amber',
  low: 'red',
};
