import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import finalBellSound from '@/assets/sounds/final_bell.wav';
import roundEndSound from '@/assets/sounds/round_end.wav';
import roundStartSound from '@/assets/sounds/round_start.wav';
import silenceSound from '@/assets/sounds/silence.wav';
import warningSound from '@/assets/sounds/warning.wav';
import type { Cue, CuePlayer } from '@/types/services/timer';

function createPlayer(assetId: number): AudioPlayer {
  return createAudioPlayer(assetId, { keepAudioSessionActive: true });
}

/** A looping silent file keeps the process running while the phone is locked. */
export function createCuePlayer(): CuePlayer {
  const silencePlayer = createPlayer(silenceSound);
  silencePlayer.loop = true;
  const playerByCue: Record<Cue, AudioPlayer> = {
    round_start: createPlayer(roundStartSound),
    warning: createPlayer(warningSound),
    round_end: createPlayer(roundEndSound),
    final_bell: createPlayer(finalBellSound),
  };
  let heartbeatSubscription: { remove(): void } | null = null;
  let audioModeUpdate = Promise.resolve();

  return {
    async startAudioSession(onHeartbeat) {
      heartbeatSubscription = silencePlayer.addListener('playbackStatusUpdate', onHeartbeat);
      audioModeUpdate = setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
      });
      await audioModeUpdate;
      if (heartbeatSubscription) silencePlayer.play();
    },
    async playCue(cue) {
      await audioModeUpdate;
      await playerByCue[cue].seekTo(0);
      playerByCue[cue].play();
    },
    stopAudioSession() {
      heartbeatSubscription?.remove();
      heartbeatSubscription = null;
      silencePlayer.pause();
    },
  };
}
