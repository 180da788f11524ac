import type { ReactElement } from 'react';
import type { LocationAccess } from '@/types/services/roadwork';
import {
  type PanelProps,
  PanelSection,
  SelectControl,
  TextControl,
  ToggleControl,
} from '../panel/controls';

const PROMPT_RESULTS: LocationAccess[] = ['granted', 'approximate', 'denied', 'blocked'];
const ACCESS_OPTIONS: LocationAccess[] = ['undetermined', ...PROMPT_RESULTS, 'off'];

export function RoadworkPanel({ fakes }: PanelProps): ReactElement {
  const store = fakes.location.controls;
  return (
    <PanelSection title="GPS">
      <SelectControl
        label="Location access"
        store={store}
        field="access"
        options={ACCESS_OPTIONS}
      />
      <SelectControl
        label="Answer to the prompt"
        store={store}
        field="promptResult"
        options={PROMPT_RESULTS}
      />
      <ToggleControl label="GPS signal" store={store} field="hasSignal" />
      <TextControl label="Speed, m/s (0 auto-pauses)" store={store} field="speedMps" />
      <TextControl label="Accuracy, m" store={store} field="accuracyM" />
      <div>Advance the clock to replay the route. Reload the page to kill the app.</div>
    </PanelSection>
  );
}
