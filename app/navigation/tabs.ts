import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ComponentType } from 'react';
import { useGym, useGymRole, useInvitationLinks } from '@/hooks/gym/useGym';
import { useUnreadCount } from '@/hooks/gym/useMessages';
import { useOpenLogSheet } from '@/hooks/history/useOpenLogSheet';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { TabParamList } from '@/types/navigation/root';
import { CampScreen } from '../camp/CampScreen';
import { BookingsScreen } from '../gym/bookings/BookingsScreen';
import { GymScreen } from '../gym/membership/GymScreen';
import { MessagesScreen } from '../gym/messages/MessagesScreen';
import { SquadScreen } from '../gym/squad/SquadScreen';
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

const SQUAD_TAB: Tab = {
  name: 'Squad',
  label: getText('gym.squad.title'),
  icon: Users,
  component: SquadScreen,
};
const BOOKINGS_TAB: Tab = {
  name: 'Bookings',
  label: getText('gym.bookings.title'),
  icon: Calendar,
  component: BookingsScreen,
};
const MESSAGES_TAB: Tab = {
  name: 'Messages',
  label: getText('gym.messages.title'),
  icon: MessageCircle,
  component: MessagesScreen,
};
const GYM_TAB: Tab = {
  name: 'Gym',
  label: getText('gym.title'),
  icon: Warehouse,
  component: GymScreen,
};

/** Selects the tabs of the user's role. Staff get the fighter's tabs for their own training. */
export function useTabSet(): TabSet {
  const navigation = useAppNavigation();
  const openLogSheet = useOpenLogSheet();
  const role = useGymRole();
  const isOwnTraining = useGym((status) => status.isOwnTraining);
  const hasGym = useGym((status) => Boolean(status.overview?.current));
  const messagesTab = { ...MESSAGES_TAB, badgeCount: useUnreadCount() };
  useInvitationLinks();

  if (role === 'fighter' || isOwnTraining)
    return {
      tabs: FIGHTER_TABS,
      plusAction: { label: getText('history.log.open'), onPress: openLogSheet },
    };
  if (role === 'specialist') return { tabs: [SQUAD_TAB, messagesTab] };
  return {
    tabs: [SQUAD_TAB, BOOKINGS_TAB, messagesTab, GYM_TAB],
    plusAction: hasGym
      ? {
          label: getText('gym.bookings.new'),
          onPress: () => navigation.navigate('BookingForm', {}),
        }
      : undefined,
  };
}
