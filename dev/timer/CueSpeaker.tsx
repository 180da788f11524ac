import { useEffect } from 'react';
import { createCuePlayer } from '@/lib/adapters/timer/cuePlayer';
import { logError } from '@/lib/logError';
import type { PanelProps } from '../panel/controls';

/** Plays the fake's cues aloud in the browser. */
export function CueSpeaker({ fakes: { cuePlayer } }: PanelProps): null {
  useEffect(() => {
    const speaker = createCuePlayer();
    return cuePlayer.controls.subscribe(({ playedCues }, previous) => {
      for (const cue of playedCues.slice(previous.playedCues.length))
        speaker.playCue(cue).catch(logError);
    });
  }, [cuePlayer]);
  return null;
}
