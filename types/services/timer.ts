export type Cue = 'round_start' | 'warning' | 'round_end' | 'final_bell';

export interface CuePlayer {
  /** Keeps audio, and with it the app, running while the phone is locked. */
  startAudioSession(onHeartbeat: () => void): Promise<void>;
  playCue(cue: Cue): Promise<void>;
  /** Lets a cue that is playing finish. */
  stopAudioSession(): void;
}

export interface TimerServices {
  cuePlayer: CuePlayer;
}
