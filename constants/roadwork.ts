import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import PersonRunning from 'lucide-react-native/icons/person-running';
import PersonWalking from 'lucide-react-native/icons/person-walking';
import type { IntervalStep } from '@/lib/domain/roadwork/intervalPlan';
import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';
import type { ColorName } from './colors';
import { getMetricStyle } from './typography';

export const TIME_ONLY_CLOCK_STYLE = getMetricStyle(72);

export const MODE_ICONS: Record<RoadworkMode, LucideIcon> = {
  run: PersonRunning,
  walk: PersonWalking,
  ride: Bike,
};

export const STEP_COLORS: Record<IntervalStep['kind'], ColorName> = {
  warm_up: 'amber',
  effort: 'green',
  recovery: 'red',
  cool_down: 'sky',
};
