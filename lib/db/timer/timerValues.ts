import { DEFAULT_ROUND_SETUP, type RoundSetup } from '@/lib/domain/timer/roundSetup';
import type { TimerRun } from '@/lib/domain/timer/timerRun';
import type { SessionType } from '@/types/records';
import type { LocalKey } from '../localValues';

export interface TimerSettings extends RoundSetup {
  type: SessionType;
  preparationSec: number;
}

export const TIMER_SETTINGS: LocalKey<TimerSettings> = {
  name: 'timerSettings',
  defaultValue: { ...DEFAULT_ROUND_SETUP, type: 'bag', preparationSec: 10 },
};

export interface SoundSettings {
  areBellsOn: boolean;
  isWarningOn: boolean;
  /** Lowers other apps' audio for the whole session. */
  isDucking: boolean;
}

export const SOUND_SETTINGS: LocalKey<SoundSettings> = {
  name: 'soundSettings',
  defaultValue: { areBellsOn: true, isWarningOn: true, isDucking: false },
};

export const ACTIVE_TIMER_RUN: LocalKey<TimerRun | null> = {
  name: 'activeTimerRun',
  defaultValue: null,
};
