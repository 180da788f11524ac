import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cue, CuePlayer } from '@/types/services/timer';

interface CueControls {
  playedCues: Cue[];
  isSessionActive: boolean;
  isDucking: boolean;
}

export interface FakeCuePlayer extends CuePlayer {
  controls: StoreApi<CueControls>;
}

export function createFakeCuePlayer(): FakeCuePlayer {
  const controls = createStore<CueControls>(() => ({
    playedCues: [],
    isSessionActive: false,
    isDucking: false,
  }));
  return {
    controls,
    startAudioSession: async () => controls.setState({ isSessionActive: true }),
    stopAudioSession: () => controls.setState({ isSessionActive: false }),
    setDucking: async (isDucking) => controls.setState({ isDucking }),
    playCue: async (cue) =>
      controls.setState(({ playedCues }) => ({ playedCues: [...playedCues, cue] })),
  };
}
