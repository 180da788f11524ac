import { FAKE_STRAP } from '@/dev/timer/heartRateMonitor.fake';
import { buildTimerPlan } from '@/lib/domain/timer/templates';
import { createTestProfile } from './records';
import { openTestRuntime } from './testRuntime';

/** Requires Jest's fake timers. */
export function runSeconds(durationSec) {
  return jest.advanceTimersByTimeAsync(durationSec * 1000);
}

export function createTestPlan({ preparationSec = 0, ...setup } = {}) {
  return buildTimerPlan(
    { type: 'bag', roundCount: 3, workSec: 180, restSec: 60, ...setup },
    preparationSec,
  );
}

/** Starts a timer on `runtime`, or on a new runtime. */
export async function startTestTimer(setup, runtime) {
  runtime ??= await openTestRuntime();
  const timer = runtime.timerStore.getState();
  await timer.startTimer(createTestPlan(setup));
  return { ...runtime, timer };
}

/** Opens a runtime with a maximum heart rate of 200 and a connected strap. */
export async function openStrapRuntime() {
  const runtime = await openTestRuntime();
  await runtime.records.saveRecord('profile', createTestProfile());
  await runtime.strapStore.getState().pairStrap(FAKE_STRAP);
  // Packets then arrive in the middle of each second that a test counts.
  await runSeconds(0.5);
  return runtime;
}

/** Sends one reading a second. A null `bpm` is lost contact. */
export function sendReadings({ fakes }, bpm, durationSec) {
  fakes.heartRateMonitor.controls.setState({ bpm, hasContact: bpm !== null });
  return runSeconds(durationSec);
}
