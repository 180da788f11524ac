import type { CampParamList } from '@/types/navigation/camp';
import type { RouteTable } from '@/types/navigation/root';

import { MODAL_OPTIONS } from '../navigation/screenOptions';
import { CampComparisonScreen } from './CampComparisonScreen';
import { CampDetailScreen } from './CampDetailScreen';
import { CampFormScreen } from './CampFormScreen';
import { CampPhasesScreen } from './CampPhasesScreen';
import { CampResultFormScreen } from './CampResultFormScreen';
import { CutPlanScreen } from './CutPlanScreen';
import { HealthScreen } from './HealthScreen';
import { MorningReadingScreen } from './MorningReadingScreen';
import { ReadinessFormScreen } from './ReadinessFormScreen';
import { ReadinessScreen } from './ReadinessScreen';
import { WeighInFormScreen } from './WeighInFormScreen';
import { WeightScreen } from './WeightScreen';

export const CAMP_ROUTES: RouteTable<CampParamList> = {
  CampDetail: { component: CampDetailScreen },
  CampForm: { component: CampFormScreen, options: MODAL_OPTIONS },
  CampResultForm: { component: CampResultFormScreen, options: MODAL_OPTIONS },
  CampPhases: { component: CampPhasesScreen, options: MODAL_OPTIONS },
  CampComparison: { component: CampComparisonScreen },
  CutPlan: { component: CutPlanScreen },
  Weight: { component: WeightScreen },
  WeighInForm: { component: WeighInFormScreen, options: MODAL_OPTIONS },
  Readiness: { component: ReadinessScreen },
  ReadinessForm: { component: ReadinessFormScreen, options: MODAL_OPTIONS },
  MorningReading: { component: MorningReadingScreen },
  Health: { component: HealthScreen },
};
