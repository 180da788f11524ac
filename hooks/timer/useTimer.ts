import { useStore } from 'zustand';
import { getText } from '@/i18n/getText';
import { TIMER_SETTINGS } from '@/lib/db/timer/timerValues';
import { buildTimerPlan, type TimerSetup } from '@/lib/domain/timer/templates';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import type { Phase } from '@/lib/domain/timer/timerState';
import { logError } from '@/lib/logError';
import type { TimerStatus } from '@/lib/stores/timer/timerStore';
import { useLocalValue } from '../data/useLocalValue';
import { useUserRuntime } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';
import { useAppNavigation } from '../ui/useAppNavigation';
import { useShowToast } from '../ui/useShowToast';

export function useTimer<T>(select: (status: TimerStatus) => T): T {
  return useStore(useUserRuntime().timerStore, select);
}

/** Re-renders only when the text that `describePhase` returns changes. */
export function usePhaseText(describePhase: (phase: Phase, plan: TimerPlan) => string): string {
  return useTimer(({ run, state }) => (run && state ? describePhase(state.phase, run.plan) : ''));
}

export function useIsTimerPaused(): boolean {
  return useTimer((status) => status.state?.isPaused ?? false);
}

export function usePauseToggle(): Action<[]> {
  const { pauseTimer, resumeTimer } = useUserRuntime().timerStore.getState();
  return useAction(useIsTimerPaused() ? resumeTimer : pauseTimer);
}

/** Starts the timer and shows it. When one is already running, shows that one. */
export function useStartTimer(): Action<[TimerSetup]> {
  const { timerStore, activityStore, services } = useUserRuntime();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [{ preparationSec } = TIMER_SETTINGS.defaultValue] = useLocalValue(TIMER_SETTINGS);
  return useAction(async (setup) => {
    if (activityStore.getState().activity === 'run')
      return showToast({ message: getText('timer.setup.runActive') });
    await services.lockScreen.requestPermission().catch(logError);
    const write = timerStore.getState().startTimer(buildTimerPlan(setup, preparationSec));
    navigation.navigate('RunningTimer');
    await write;
  });
}
