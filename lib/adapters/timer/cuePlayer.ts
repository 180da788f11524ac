import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import finalBellSound from '@/assets/sounds/final_bell.wav';
import roundEndSound from '@/assets/sounds/round_end.wav';
import roundStartSound from '@/assets/sounds/round_start.wav';
import silenceSound from '@/assets/sounds/silence.wav';
import warningSound from '@/assets/sounds/warning.wav';
import { MAX_CUE_DURATION_MS } from '@/lib/domain/timer/cues';
import { logError } from '@/lib/logError';
import type { Cue, CuePlayer } from '@/types/services/timer';

const LOOP_CHECK_INTERVAL_MS = 1000;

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
  let loopCheckInterval: ReturnType<typeof setInterval> | undefined;
  let releaseTimeout: ReturnType<typeof setTimeout> | undefined;
  let audioModeUpdate = Promise.resolve();
  let isDucking = false;
  let cueEndMs = 0;

  function updateAudioMode(): Promise<void> {
    // An omitted field resets to its default, so every call has all three.
    audioModeUpdate = setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: isDucking && heartbeatSubscription ? 'duckOthers' : 'mixWithOthers',
    }).catch(logError);
    return audioModeUpdate;
  }

  /** A call or disconnected headphones pause the loop, and play() throws during a call. */
  function resumeLoop(): void {
    try {
      if (heartbeatSubscription && !silencePlayer.playing) silencePlayer.play();
    } catch (error) {
      logError(error);
    }
  }

  function stopMonitoring(): void {
    heartbeatSubscription?.remove();
    heartbeatSubscription = null;
    clearInterval(loopCheckInterval);
    clearTimeout(releaseTimeout);
  }

  function releaseAudio(): void {
    silencePlayer.pause();
    if (isDucking) void updateAudioMode();
  }

  return {
    async startAudioSession(onHeartbeat) {
      stopMonitoring();
      heartbeatSubscription = silencePlayer.addListener('playbackStatusUpdate', onHeartbeat);
      loopCheckInterval = setInterval(resumeLoop, LOOP_CHECK_INTERVAL_MS);
      await updateAudioMode();
      resumeLoop();
    },
    async playCue(cue) {
      cueEndMs = Date.now() + MAX_CUE_DURATION_MS;
      await (heartbeatSubscription ? audioModeUpdate : updateAudioMode());
      await playerByCue[cue].seekTo(0);
      playerByCue[cue].play();
    },
    stopAudioSession() {
      stopMonitoring();
      releaseTimeout = setTimeout(releaseAudio, Math.max(0, cueEndMs - Date.now()));
    },
    async setDucking(value) {
      isDucking = value;
      if (heartbeatSubscription) await updateAudioMode();
    },
  };
}
