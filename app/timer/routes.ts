import type { RouteTable } from '@/types/navigation/root';
import type { TimerParamList } from '@/types/navigation/timer';
import { MODAL_OPTIONS } from '../navigation/screenOptions';
import { RunningTimerScreen } from './RunningTimerScreen';

export const TIMER_ROUTES: RouteTable<TimerParamList> = {
  RunningTimer: { component: RunningTimerScreen, options: MODAL_OPTIONS },
};
