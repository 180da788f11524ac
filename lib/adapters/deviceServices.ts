import type { Services } from '@/types/services/services';
import { createAccountServices } from './account/accountServices';
import { createCampServices } from './camp/campServices';
import { createCoreServices } from './core/coreServices';
import { createGymServices } from './gym/gymServices';
import { createNutritionServices } from './nutrition/nutritionServices';
import { createRoadworkServices } from './roadwork/roadworkServices';
import { createSpeechServices } from './speech/speechServices';
import { createTimerServices } from './timer/timerServices';
import { createTransferServices } from './transfer/transferServices';

export function createDeviceServices(): Services {
  return {
    ...createCoreServices(),
    ...createAccountServices(),
    ...createCampServices(),
    ...createGymServices(),
    ...createNutritionServices(),
    ...createRoadworkServices(),
    ...createSpeechServices(),
    ...createTimerServices(),
    ...createTransferServices(),
  };
}
