import type { StoreApi } from 'zustand/vanilla';
import { getIntervalCue } from '@/lib/domain/roadwork/recording/intervalProgress';
import {
  getOffsetSec,
  isRecordingPaused,
  type Recording,
} from '@/lib/domain/roadwork/recording/recording';
import { logError } from '@/lib/logError';
import { createTicker } from '../timer/ticker';
import type { TimerRuntime } from '../timer/timerRuntime';
import type { UserContext } from '../userContext';
import type { LocationStatus } from './locationStore';
import { getLockScreenKey, updateLockScreen } from './recordingLockScreen';
import type { RecordingStatus } from './recordingStore';

const DISPLAY_TICK_MS = 500;

type Cleanup = (() => unknown) | void;

/** Keeps location updates, the strap, cues and the lock screen in step with `recordingStore`. */
export function startRecordingEffects(
  context: UserContext & TimerRuntime,
  recordingStore: StoreApi<RecordingStatus>,
  locationStore: StoreApi<LocationStatus>,
): void {
  const { activityStore, heartRateRecorder, addCleanup } = context;
  const { cuePlayer, location, lockScreen } = context.services;
  const { addFixes, processTick } = recordingStore.getState();
  const { setUpdatesNeeded, refreshAccess } = locationStore.getState();
  const setTicking = createTicker(cuePlayer, processTick);

  /** Runs `effect` for each new truthy value of `select`, after the cleanup of the previous run. */
  function addEffect<T>(
    select: (status: RecordingStatus) => T | null | false,
    effect: (value: T) => Cleanup,
  ): void {
    let value: T | null | false = null;
    let cleanup: Cleanup;
    function applyStatus(status: RecordingStatus): void {
      if (select(status) === value) return;
      value = select(status);
      cleanup?.();
      cleanup = value ? effect(value) : undefined;
    }
    applyStatus(recordingStore.getState());
    addCleanup(() => cleanup?.());
    addCleanup(recordingStore.subscribe(applyStatus));
  }

  addEffect(
    ({ recording }) => recording !== null,
    () => {
      activityStore.setState({ activity: 'run' });
      return () => {
        activityStore.setState({ activity: null });
        return lockScreen.hideActivity().catch(logError);
      };
    },
  );
  addEffect(
    getLockScreenKey,
    () => void updateLockScreen(context, recordingStore.getState).catch(logError),
  );
  addEffect(selectRunningRecording, (recording) =>
    heartRateRecorder.startRecording(recording.sessionId, (nowMs) =>
      getOffsetSec(recording, nowMs),
    ),
  );
  addEffect(selectRunningRecording, () => {
    const interval = setInterval(processTick, DISPLAY_TICK_MS);
    return () => clearInterval(interval);
  });
  addEffect(
    (status) => selectRunningRecording(status)?.isIndoor === false,
    () => {
      void setUpdatesNeeded(true);
      return () => setUpdatesNeeded(false);
    },
  );
  // Subscribed before the audio session's effect, so that the session outlasts the final bell.
  addCleanup(
    recordingStore.subscribe((status, previous) => {
      const cue =
        selectRunningRecording(status) &&
        getIntervalCue(previous.intervalProgress, status.intervalProgress);
      if (cue) cuePlayer.playCue(cue).catch(logError);
    }),
  );
  // Only intervals hold an audio session, which costs battery and can duck the user's music.
  addEffect(
    (status) => selectRunningRecording(status) !== null && status.intervalProgress !== null,
    () => {
      setTicking(true);
      return () => setTicking(false);
    },
  );

  addCleanup(location.subscribeToUpdates(addFixes));
  // Also stops the updates of a killed process whose recording does not continue.
  void refreshAccess();
}

function selectRunningRecording({ recording }: RecordingStatus): Recording | null {
  return recording && !isRecordingPaused(recording) ? recording : null;
}
