import { type AccountFakes, createAccountFakes } from './account/accountFakes';
import { type CampFakes, createCampFakes } from './camp/campFakes';
import { type CoreFakes, createCoreFakes, type FakeEnvironment } from './core/coreFakes';
import { createGymFakes, type GymFakes } from './gym/gymFakes';
import { createNutritionFakes, type NutritionFakes } from './nutrition/nutritionFakes';
import { createRoadworkFakes, type RoadworkFakes } from './roadwork/roadworkFakes';
import { createFakeSpeech, type FakeSpeech } from './speech/speech.fake';
import { createTimerFakes, type TimerFakes } from './timer/timerFakes';
import { createTransferFakes, type TransferFakes } from './transfer/transferFakes';

/** Every service, each with the controls that the dev panel and the tests use. */
export type Fakes = CoreFakes &
  AccountFakes &
  CampFakes &
  GymFakes &
  NutritionFakes &
  RoadworkFakes &
  TimerFakes &
  TransferFakes & { speech: FakeSpeech };

/** No fake imports React Native, so they all run in Node as well as in the browser. */
export function createFakes(environment: FakeEnvironment): Fakes {
  const core = createCoreFakes(environment);
  return {
    ...core,
    ...createAccountFakes(core),
    ...createCampFakes(),
    ...createGymFakes(core),
    ...createNutritionFakes(),
    ...createRoadworkFakes(core),
    ...createTimerFakes(),
    ...createTransferFakes(core),
    speech: createFakeSpeech(),
  };
}
