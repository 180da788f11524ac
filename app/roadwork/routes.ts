import type { RoadworkParamList } from '@/types/navigation/roadwork';
import type { RouteTable } from '@/types/navigation/root';
import { MODAL_OPTIONS } from '../navigation/screenOptions';
import { ActiveRunScreen } from './ActiveRunScreen';
import { IntervalPlanFormScreen } from './IntervalPlanFormScreen';

export const ROADWORK_ROUTES: RouteTable<RoadworkParamList> = {
  ActiveRun: { component: ActiveRunScreen, options: MODAL_OPTIONS },
  IntervalPlanForm: { component: IntervalPlanFormScreen, options: MODAL_OPTIONS },
};
