import { createTestFakes } from './testFakes';
import { listRecords, openTestRuntime } from './testRuntime';

/** Opens a runtime with shortcuts to its recording store. It needs Jest's fake timers. */
export async function openRecorder(fakes) {
  const runtime = await openTestRuntime(fakes);
  const { getState } = runtime.recordingStore;
  return {
    ...runtime,
    getState,
    /** Runs the clock for `durationSec`, after applying `locationState` to the location fake. */
    async advanceTime(durationSec, locationState = {}) {
      fakes.location.controls.setState(locationState);
      await jest.advanceTimersByTimeAsync(durationSec * 1000);
    },
    async saveSession() {
      await getState().endRecording('save');
      return (await listRecords(runtime, 'session'))[0];
    },
  };
}

/** Starts a run at 4 m/s. */
export async function startTestRecording({ access = 'granted', ...setup } = {}) {
  const fakes = createTestFakes();
  fakes.location.controls.setState({ access, speedMps: 4 });
  const recorder = await openRecorder(fakes);
  await recorder
    .getState()
    .startRecording({ mode: 'run', isIndoor: false, intervalSetup: null, ...setup });
  return recorder;
}
