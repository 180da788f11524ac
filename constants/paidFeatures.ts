import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Camera from 'lucide-react-native/icons/camera';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Crown from 'lucide-react-native/icons/crown';
import GitCompare from 'lucide-react-native/icons/git-compare';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mic from 'lucide-react-native/icons/mic';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import type { PaidFeature } from '@/lib/domain/account/tiers';
import type { ColorName } from './colors';

export const FEATURE_STYLES: Record<PaidFeature, { icon: LucideIcon; color: ColorName }> = {
  live_zones: { icon: HeartPulse, color: 'red' },
  session_analysis: { icon: ChartSpline, color: 'red' },
  templates: { icon: Bookmark, color: 'amber' },
  circuits: { icon: Repeat, color: 'pink' },
  interval_roadwork: { icon: Zap, color: 'green' },
  cut_plan: { icon: ClipboardList, color: 'orange' },
  camp_phases: { icon: CalendarRange, color: 'violet' },
  camp_comparison: { icon: GitCompare, color: 'blue' },
  trends: { icon: TrendingUp, color: 'violet' },
  no_ads: { icon: Crown, color: 'amber' },
  six_daily_scans: { icon: Camera, color: 'orange' },
  fifteen_daily_scans: { icon: Camera, color: 'orange' },
  spoken_day: { icon: Mic, color: 'red' },
};
