import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteSamples } from '@/lib/db/heart-rate/samples';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { ACTIVE_TIMER_RUN } from '@/lib/db/timer/timerValues';
import { getDueCue } from '@/lib/domain/timer/cues';
import { listPauseOffsetsSec } from '@/lib/domain/timer/sampleOffsets';
import {
  alignRunWithClock,
  createTimerRun,
  getElapsedMs,
  isRunPaused,
  pauseRun,
  resumeRun,
  type TimerPlan,
  type TimerRun,
} from '@/lib/domain/timer/timerRun';
import { buildTimerSession } from '@/lib/domain/timer/timerSession';
import {
  buildSchedule,
  getTimerState,
  type Phase,
  skipPhase,
  type TimerState,
} from '@/lib/domain/timer/timerState';
import { logError } from '@/lib/logError';
import type { Cue } from '@/types/services/timer';
import type { HeartRateRecorder } from '../heart-rate/heartRateRecorder';
import type { UserContext } from '../userContext';
import { createTicker } from './ticker';

export interface TimerStatus {
  run: TimerRun | null;
  /** Changes once a second. `state.phase` keeps its identity until the phase or the run changes. */
  state: TimerState | null;
  /** The session that the last run saved, until `dismissResult`. */
  savedSessionId: string | null;
  /** The run stays stored after a failed save, and `saveRun` tries again. */
  hasSaveFailed: boolean;
  /** Does nothing while a timer or a run is active. */
  startTimer(plan: TimerPlan): Promise<void>;
  pauseTimer(): Promise<void>;
  resumeTimer(): Promise<void>;
  skipPhase(): Promise<void>;
  /** Ends the run and saves the rounds done. */
  saveRun(): Promise<void>;
  discardRun(): Promise<void>;
  dismissResult(): void;
  /** Brings the state up to the clock. It is idempotent. */
  processTick(): void;
}

/** Restores a stored run, and saves it at once if its final bell has passed. */
export async function createTimerStore(
  { database, services, activityStore, addCleanup }: UserContext,
  recorder: HeartRateRecorder,
  playCue: (cue: Cue) => void,
): Promise<StoreApi<TimerStatus>> {
  const { clock, cuePlayer } = services;
  const setTicking = createTicker(cuePlayer, processTick);
  let schedule: Phase[] = [];

  const store = createStore<TimerStatus>((set) => ({
    run: null,
    state: null,
    savedSessionId: null,
    hasSaveFailed: false,
    async startTimer(plan) {
      if (activityStore.getState().activity === null)
        await storeRun(createTimerRun(services.createId(), plan, clock.now()));
    },
    pauseTimer: () => updateRun(pauseRun),
    resumeTimer: () => updateRun(resumeRun),
    skipPhase: () => updateRun(skipPhase),
    saveRun: () => endRun(true),
    discardRun: () => endRun(false),
    dismissResult: () => set({ savedSessionId: null }),
    processTick,
  }));

  function activateRun(run: TimerRun): void {
    schedule = buildSchedule(run);
    store.setState({ run });
    setTicking(!isRunPaused(run));
    processTick();
  }

  function storeRun(run: TimerRun): Promise<void> {
    // Queued first, because activating a finished run queues the write that clears it.
    const write = database.write((db) => writeLocalValue(db, ACTIVE_TIMER_RUN, run));
    activateRun(run);
    return write;
  }

  async function updateRun(update: (run: TimerRun, nowMs: number) => TimerRun): Promise<void> {
    const { run, state } = store.getState();
    if (run && !state?.isFinished) await storeRun(update(run, clock.now()));
  }

  function processTick(): void {
    const { run, state: previous } = store.getState();
    if (!run || previous?.isFinished) return;
    const nowMs = clock.now();
    const alignedRun = alignRunWithClock(run, previous?.elapsedMs ?? 0, nowMs);
    if (alignedRun !== run) return void storeRun(alignedRun).catch(logError);

    const state = getTimerState(run, nowMs, schedule);
    if (state.phase === previous?.phase && state.phaseRemainingSec === previous.phaseRemainingSec)
      return;
    store.setState({ state });
    const cue = getDueCue(previous, state, getElapsedMs(run, nowMs));
    if (cue) playCue(cue);
    if (state.isFinished) endRun(true).catch(logError);
  }

  async function endRun(shouldSave: boolean): Promise<void> {
    const { run } = store.getState();
    if (!run) return;
    const session = shouldSave ? buildTimerSession(run, clock.now()) : null;
    try {
      await database.write(async (db) => {
        if (session)
          await recorder.writeSession(db, session, { pauseOffsetsSec: listPauseOffsetsSec(run) });
        else await deleteSamples(db, run.sessionId);
        await writeLocalValue(db, ACTIVE_TIMER_RUN, null);
      });
      store.setState({
        run: null,
        state: null,
        savedSessionId: session?.id ?? null,
        hasSaveFailed: false,
      });
    } catch (error) {
      store.setState({ hasSaveFailed: shouldSave });
      throw error;
    } finally {
      setTicking(false);
    }
  }

  store.subscribe(({ run, savedSessionId }, previous) => {
    if (run !== previous.run || savedSessionId !== previous.savedSessionId)
      activityStore.setState({ activity: run || savedSessionId ? 'timer' : null });
  });
  addCleanup(() => setTicking(false));
  const storedRun = await database.read((db) => readLocalValue(db, ACTIVE_TIMER_RUN));
  if (storedRun) activateRun(storedRun);
  return store;
}
