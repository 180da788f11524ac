import type { StoreApi } from 'zustand/vanilla';
import { getText } from '@/i18n/getText';
import { getPhaseTitle } from '@/i18n/phaseText';
import { MAX_CUE_DELAY_MS } from '@/lib/domain/timer/cues';
import { getInstantMs, type TimerRun } from '@/lib/domain/timer/timerRun';
import { buildSchedule } from '@/lib/domain/timer/timerState';
import { logError } from '@/lib/logError';
import type { ScheduledCue } from '@/types/services/timer';
import type { UserContext } from '../userContext';
import type { SoundStatus } from './soundStore';
import { subscribeToPhases } from './subscribeToPhases';
import type { TimerStatus } from './timerStore';

// iOS holds 64 pending notifications, and booking reminders use 20.
const MAX_PENDING_CUE_COUNT = 40;

/** Schedules each coming bell as a notification, which is cancelled when the app plays the bell itself. */
export function startFallbackCues(
  { services: { cueScheduler }, addCleanup }: UserContext,
  timerStore: StoreApi<TimerStatus>,
  soundStore: StoreApi<SoundStatus>,
): void {
  function updateCues(): void {
    const { run, state } = timerStore.getState();
    const isRunning = run && state && !state.isPaused && !state.isFinished;
    const cues =
      isRunning && soundStore.getState().settings.areBellsOn
        ? listComingCues(run, state.phase.index)
        : [];
    cueScheduler.replaceCues(cues).catch(logError);
  }

  subscribeToPhases(timerStore, updateCues);
  soundStore.subscribe(updateCues);
  addCleanup(() => cueScheduler.replaceCues([]));
}

function listComingCues(run: TimerRun, phaseIndex: number): ScheduledCue[] {
  const schedule = buildSchedule(run);
  return schedule.slice(phaseIndex, phaseIndex + MAX_PENDING_CUE_COUNT).map(({ index, endMs }) => {
    const dueAtMs = getInstantMs(run, endMs) + MAX_CUE_DELAY_MS;
    const nextPhase = schedule[index + 1];
    if (!nextPhase) return { cue: 'final_bell', dueAtMs, title: getText('timer.result.title') };
    const cue = nextPhase.kind === 'work' ? 'round_start' : 'round_end';
    return { cue, dueAtMs, title: getPhaseTitle(nextPhase, run.plan) };
  });
}
