import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type PanelProps, PanelSection, ToggleControl } from '../panel/controls';

const CLOCK_STEPS_SEC = { '+10 s': 10, '+1 min': 60, '+10 min': 600, '+1 day': 86_400 };

export function CorePanel({
  fakes: { network, appHost, databaseFiles, clock },
}: PanelProps): ReactElement {
  const { offsetMs } = useStore(clock.controls);
  return (
    <PanelSection title="Phone">
      <ToggleControl label="Airplane mode" store={network.controls} field="isOffline" />
      <ToggleControl label="Phone locked" store={appHost.controls} field="isPhoneLocked" />
      <ToggleControl label="Storage full" store={databaseFiles.controls} field="isDiskFull" />
      <div>Clock offset: {offsetMs / 1000} s</div>
      <div>
        {Object.entries(CLOCK_STEPS_SEC).map(([label, stepSec]) => (
          <button key={label} onClick={() => clock.advanceTime(stepSec * 1000)}>
            {label}
          </button>
        ))}
        <button onClick={() => clock.advanceTime(-offsetMs)}>Reset</button>
      </div>
    </PanelSection>
  );
}
