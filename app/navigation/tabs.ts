import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ComponentType } from 'react';
import { useOpenLogSheet } from '@/hooks/history/useOpenLogSheet';
import { getText } from '@/i18n/getText';
import type { TabParamList } from '@/types/navigation/root';
import { CampScreen } from '../camp/CampScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { NutritionScreen } from '../nutrition/NutritionScreen';
import { RunScreen } from '../roadwork/RunScreen';
import { TimerScreen } from '../timer/TimerScreen';
import { TodayScreen } from '../today/TodayScreen';

export interface Tab {
  name: keyof TabParamList;
  label: string;
  icon: LucideIcon;
  component: ComponentType;
  badgeCount?: number;
}

export interface TabSet {
  tabs: Tab[];
  /** The plus button in the middle of the tab bar. */
  plusAction?: { label: string; onPress: () => void };
}

const FIGHTER_TABS: Tab[] = [
  { name: 'Today', label: getText('today.tabs.Today'), icon: House, component: TodayScreen },
  { name: 'Timer', label: getText('today.tabs.Timer'), icon: Timer, component: TimerScreen },
  { name: 'Run', label: getText('today.tabs.Run'), icon: Footprints, component: RunScreen },
  {
    name: 'Nutrition',
    label: getText('today.tabs.Nutrition'),
    icon: Utensils,
    component: NutritionScreen,
  },
  { name: 'Camp', label: getText('today.tabs.Camp'), icon: Trophy, component: CampScreen },
  {
    name: 'History',
    label: getText('today.tabs.History'),
    icon: ChartColumn,
    component: HistoryScreen,
  },
];

export function useTabSet(): TabSet {
  const openLogSheet = useOpenLogSheet();
  return {
    tabs: FIGHTER_TABS,
    plusAction: { label: getText('history.log.open'), onPress: openLogSheet },
  };
}
