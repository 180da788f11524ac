import type { RouteTable } from '@/types/navigation/root';
import type { TimerParamList } from '@/types/navigation/timer';
import { MODAL_OPTIONS } from '../navigation/screenOptions';
import { RunningTimerScreen } from './RunningTimerScreen';
import { StrapScreen } from './StrapScreen';
import { TemplateFormScreen } from './TemplateFormScreen';
import { TemplatesScreen } from './TemplatesScreen';

export const TIMER_ROUTES: RouteTable<TimerParamList> = {
  RunningTimer: { component: RunningTimerScreen, options: MODAL_OPTIONS },
  Strap: { component: StrapScreen },
  Templates: { component: TemplatesScreen },
  TemplateForm: { component: TemplateFormScreen, options: MODAL_OPTIONS },
};
