import type { TimerServices } from '@/types/services/timer';
import { createCuePlayer } from './cuePlayer';

export function createTimerServices(): TimerServices {
  return { cuePlayer: createCuePlayer() };
}
