import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceScreen, Orientation } from '@/types/services/timer';

interface ScreenControls {
  orientation: Orientation;
  isAwake: boolean;
}

export interface FakeDeviceScreen extends DeviceScreen {
  controls: StoreApi<ScreenControls>;
}

export function createFakeDeviceScreen(): FakeDeviceScreen {
  const controls = createStore<ScreenControls>(() => ({ orientation: 'portrait', isAwake: false }));
  return {
    controls,
    setOrientation: async (orientation) => controls.setState({ orientation }),
    setKeepAwake: async (isAwake) => controls.setState({ isAwake }),
  };
}
