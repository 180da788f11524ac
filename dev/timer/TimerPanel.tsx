import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  type PanelProps,
  PanelSection,
  SelectControl,
  TextControl,
  ToggleControl,
} from '../panel/controls';
import { LockScreenPreview } from './LockScreenPreview';

const BLUETOOTH_STATES = ['on', 'off', 'denied', 'unsupported'];
const FAST_FORWARD_SEC = 180;

export function TimerPanel({ fakes }: PanelProps): ReactElement {
  const { clock, cuePlayer, heartRateMonitor, lockScreen } = fakes;
  const { playedCues } = useStore(cuePlayer.controls);
  const strapControls = heartRateMonitor.controls;

  function sendReadings(): void {
    for (let second = 0; second < FAST_FORWARD_SEC; second++) {
      clock.advanceTime(1000);
      heartRateMonitor.sendPacket();
    }
  }

  return (
    <>
      <PanelSection title="Lock screen">
        <LockScreenPreview fakes={fakes} />
        <div>Last cue: {playedCues.at(-1) ?? 'none'}</div>
        <ToggleControl
          label="Lock-screen clock denied"
          store={lockScreen.controls}
          field="areNotificationsDenied"
        />
      </PanelSection>
      <PanelSection title="Chest strap">
        <SelectControl
          label="Bluetooth"
          store={strapControls}
          field="bluetoothState"
          options={BLUETOOTH_STATES}
        />
        <ToggleControl label="In range" store={strapControls} field="isInRange" />
        <ToggleControl label="Skin contact" store={strapControls} field="hasContact" />
        <TextControl label="Strap bpm" store={strapControls} field="bpm" />
        <TextControl label="Strap RMSSD, ms" store={strapControls} field="rmssdMs" />
        <TextControl
          label="Battery at the next connection, %"
          store={strapControls}
          field="batteryPercent"
        />
        <button onClick={sendReadings}>Send 3 min of readings</button>
      </PanelSection>
    </>
  );
}
