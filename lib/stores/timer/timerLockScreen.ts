import type { StoreApi } from 'zustand/vanilla';
import { formatTime, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getNextPhaseText, getPhaseTitle, getPlanName } from '@/i18n/phaseText';
import { formatClock } from '@/lib/domain/common/duration';
import { MAX_CUE_DURATION_MS } from '@/lib/domain/timer/cues';
import { getInstantMs, type TimerRun } from '@/lib/domain/timer/timerRun';
import { buildSchedule, type Phase, type TimerState } from '@/lib/domain/timer/timerState';
import { logError } from '@/lib/logError';
import type { LockScreenContent, TimeInterval } from '@/types/services/timer';
import type { UserContext } from '../userContext';
import { subscribeToPhases } from './subscribeToPhases';
import type { TimerStatus } from './timerStore';

/** Updates the lock screen once per phase. The system counts the seconds. */
export function startTimerLockScreen(
  { services: { lockScreen }, activityStore, addCleanup }: UserContext,
  timerStore: StoreApi<TimerStatus>,
): void {
  let isShown = false;
  let hideTimeout: ReturnType<typeof setTimeout> | undefined;

  function hideTimer(): void {
    clearTimeout(hideTimeout);
    if (isShown && activityStore.getState().activity !== 'run')
      lockScreen.hideActivity().catch(logError);
    isShown = false;
  }

  function showTimer(run: TimerRun, state: TimerState): void {
    if (state.isFinished && !isShown) return;
    isShown = true;
    lockScreen.showActivity(buildContent(run, state)).catch(logError);
    clearTimeout(hideTimeout);
    // Android mutes the final bell when the notification's service stops.
    hideTimeout = state.isFinished ? setTimeout(hideTimer, MAX_CUE_DURATION_MS) : undefined;
  }

  addCleanup(hideTimer);
  subscribeToPhases(timerStore, ({ run, state }) => {
    if (run && state) showTimer(run, state);
    else if (hideTimeout === undefined) hideTimer();
  });
}

function buildContent(run: TimerRun, state: TimerState): LockScreenContent {
  const name = getPlanName(run.plan);
  const title = getPhaseTitle(state.phase, run.plan);
  const content = { name, title, detail: name, clock: null, segments: [], playsCues: true };
  if (state.isFinished) return { ...content, title: getText('timer.result.title') };
  if (state.isPaused) {
    const time = formatClock(state.phaseRemainingSec);
    return { ...content, detail: getText('timer.lockScreen.paused', { time }) };
  }

  const getInterval = ({ startMs, endMs }: Phase): TimeInterval => ({
    startMs: getInstantMs(run, startMs),
    endMs: getInstantMs(run, endMs),
  });
  const clock = getInterval(state.phase);
  return {
    ...content,
    detail: joinDetails(
      getText('timer.lockScreen.ends', { time: formatTime(clock.endMs) }),
      getNextPhaseText(state.phase, run.plan),
    ),
    clock,
    segments: buildSchedule(run)
      .filter(({ kind }) => kind === 'work')
      .map(getInterval),
  };
}
