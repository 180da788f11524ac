import { createStore, type StoreApi } from 'zustand/vanilla';
import { listSamples } from '@/lib/db/heart-rate/samples';
import { summarizeSeries } from '@/lib/domain/heart-rate/series';
import { getPhaseOffsetSec } from '@/lib/domain/timer/sampleOffsets';
import { buildSchedule, type TimerState } from '@/lib/domain/timer/timerState';
import type { Unsubscribe } from '@/types/services/core';
import type { HeartRateRecorder } from '../heart-rate/heartRateRecorder';
import type { StrapStatus } from '../heart-rate/strapStore';
import type { UserContext } from '../userContext';
import { subscribeToPhases } from './subscribeToPhases';
import type { TimerStatus } from './timerStore';

export interface RoundPeakStatus {
  /** The highest bpm of the current round's work. It stays through the rest. */
  peakBpm: number | null;
}

export interface TimerHeartRateContext extends UserContext {
  heartRateRecorder: HeartRateRecorder;
  strapStore: StoreApi<StrapStatus>;
  timerStore: StoreApi<TimerStatus>;
}

/** Records the strap while the timer runs, and returns the store of the round peak. */
export async function startTimerHeartRate(
  context: TimerHeartRateContext,
): Promise<StoreApi<RoundPeakStatus>> {
  const { heartRateRecorder, strapStore, timerStore } = context;
  const storedPeakBpm = await readRoundPeak(context);
  const peakStore = createStore<RoundPeakStatus>(() => ({ peakBpm: storedPeakBpm }));
  let stopRecording: Unsubscribe | undefined;

  // Subscribed before any recording, so that a reading just after a bell belongs to the new phase.
  strapStore.getState().subscribeToReadings(({ bpm }) => {
    timerStore.getState().processTick();
    const { state } = timerStore.getState();
    if (
      state?.phase.kind === 'work' &&
      !state.isPaused &&
      bpm > (peakStore.getState().peakBpm ?? 0)
    )
      peakStore.setState({ peakBpm: bpm });
  });
  timerStore.subscribe(({ state }, previous) => {
    if (state?.phase.roundIndex !== previous.state?.phase.roundIndex)
      peakStore.setState({ peakBpm: null });
  });
  subscribeToPhases(timerStore, ({ run, state }) => {
    stopRecording?.();
    if (!run || !state || state.isPaused || state.isFinished) return;
    const phaseOffsetSec = getPhaseOffsetSec(buildSchedule(run), state.phase);
    if (phaseOffsetSec === null) return;
    stopRecording = heartRateRecorder.startRecording(
      run.sessionId,
      () => phaseOffsetSec + getPhaseElapsedSec(timerStore.getState().state ?? state),
    );
  });
  return peakStore;
}

function getPhaseElapsedSec({ elapsedMs, phase }: TimerState): number {
  return (elapsedMs - phase.startMs) / 1000;
}

/** Reads the peak that an earlier process recorded in the current round. */
async function readRoundPeak({
  database,
  timerStore,
}: TimerHeartRateContext): Promise<number | null> {
  const { run, state } = timerStore.getState();
  if (!run || !state) return null;
  const schedule = buildSchedule(run);
  const work = schedule.find(
    ({ kind, roundIndex }) => kind === 'work' && roundIndex === state.phase.roundIndex,
  );
  const startSec = work ? getPhaseOffsetSec(schedule, work) : null;
  if (!work || startSec === null) return null;
  const endSec = startSec + (work.endMs - work.startMs) / 1000;
  const samples = await database.read((db) => listSamples(db, run.sessionId));
  const workSamples = samples.filter(
    ({ offsetSec }) => offsetSec >= startSec && offsetSec < endSec,
  );
  return summarizeSeries(workSamples.map(({ bpm }) => bpm)).peakHr;
}
