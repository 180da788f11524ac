import { logError } from '@/lib/logError';
import type { CuePlayer } from '@/types/services/timer';

const TICK_INTERVAL_MS = 250;

/** Returns a switch for an interval that also runs while the phone is locked. */
export function createTicker(
  cuePlayer: CuePlayer,
  onTick: () => void,
): (isTicking: boolean) => void {
  let interval: ReturnType<typeof setInterval> | null = null;
  return (isTicking) => {
    if (isTicking && interval === null) {
      interval = setInterval(onTick, TICK_INTERVAL_MS);
      cuePlayer.startAudioSession(onTick).catch(logError);
    } else if (!isTicking && interval !== null) {
      clearInterval(interval);
      interval = null;
      cuePlayer.stopAudioSession();
    }
  };
}
