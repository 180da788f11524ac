import type { CoreFakes } from '../core/coreFakes';
import { createFakeCuePlayer, type FakeCuePlayer } from './cuePlayer.fake';

export interface TimerFakes {
  cuePlayer: FakeCuePlayer;
}

export function createTimerFakes(_core: CoreFakes): TimerFakes {
  return { cuePlayer: createFakeCuePlayer() };
}
