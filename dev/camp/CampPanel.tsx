import type { ReactElement } from 'react';

import {
  type PanelProps,
  PanelSection,
  SelectControl,
  TextControl,
  ToggleControl,
} from '../panel/controls';

export function CampPanel({ fakes }: PanelProps): ReactElement {
  const { controls } = fakes.healthStore;

  return (
    <PanelSection title="Health store">
      <SelectControl
        label="Health access"
        store={controls}
        field="access"
        options={['granted', 'denied', 'unavailable']}
      />
      <ToggleControl label="Has samples" store={controls} field="hasSamples" />
      <ToggleControl label="Has HRV" store={controls} field="hasHrv" />
      <ToggleControl label="Reads fail" store={controls} field="isFailing" />
      <TextControl label="Last night's sleep (min)" store={controls} field="sleepMin" />
      <TextControl label="Today's resting heart rate" store={controls} field="restingHr" />
      <TextControl label="Today's HRV (ms)" store={controls} field="hrvMs" />
    </PanelSection>
  );
}
