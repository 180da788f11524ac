import type { AccountServices } from './account';
import type { CampServices } from './camp';
import type { CoreServices } from './core';
import type { GymServices } from './gym';
import type { NutritionServices } from './nutrition';
import type { RoadworkServices } from './roadwork';
import type { SpeechServices } from './speech';
import type { TimerServices } from './timer';
import type { TransferServices } from './transfer';

/** Every device capability. An entry point builds one set and passes it to `registerApp`. */
export type Services = CoreServices &
  AccountServices &
  CampServices &
  GymServices &
  NutritionServices &
  RoadworkServices &
  SpeechServices &
  TimerServices &
  TransferServices;
