import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';
import type { Recording } from '@/lib/domain/roadwork/recording/recording';
import type { LocalKey } from '../localValues';

export interface RoadworkSettings {
  mode: RoadworkMode;
  isIndoor: boolean;
  intervalPlanId: string | null;
}

export const ROADWORK_SETTINGS: LocalKey<RoadworkSettings> = {
  name: 'roadworkSettings',
  defaultValue: { mode: 'run', isIndoor: false, intervalPlanId: null },
};

export const ACTIVE_RECORDING: LocalKey<Recording | null> = {
  name: 'activeRecording',
  defaultValue: null,
};
