import type { ReactElement } from 'react';
import { type PanelProps, PanelSection, SelectControl, TextControl } from '../panel/controls';
import { SPEECH_OUTCOMES } from './speech.fake';

export function SpeechPanel({ fakes: { speech } }: PanelProps): ReactElement {
  return (
    <PanelSection title="Speech">
      <TextControl label="What you say" store={speech.controls} field="transcript" />
      <SelectControl
        label="Outcome"
        store={speech.controls}
        field="outcome"
        options={SPEECH_OUTCOMES}
      />
    </PanelSection>
  );
}
