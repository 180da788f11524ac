import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type PanelProps, PanelSection } from '../panel/controls';

export function TimerPanel({ fakes: { cuePlayer } }: PanelProps): ReactElement {
  const { playedCues } = useStore(cuePlayer.controls);
  return <PanelSection title="Bells">Last cue: {playedCues.at(-1) ?? 'none'}</PanelSection>;
}
