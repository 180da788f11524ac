import { useStore } from 'zustand';
import { TIMER_SETTINGS } from '@/lib/db/timer/timerValues';
import { buildRounds, type RoundSetup } from '@/lib/domain/timer/roundSetup';
import type { TimerStatus } from '@/lib/stores/timer/timerStore';
import { getText } from '@/i18n/getText';
import type { SessionType } from '@/types/records';
import { useLocalValue } from '../data/useLocalValue';
import { useUserRuntime } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';
import { useAppNavigation } from '../ui/useAppNavigation';
import { useShowToast } from '../ui/useShowToast';

export function useTimer<T>(select: (status: TimerStatus) => T): T {
  return useStore(useUserRuntime().timerStore, select);
}

/** Starts the timer and shows it. When one is already running, shows that one. */
export function useStartTimer(): Action<[RoundSetup & { type: SessionType }]> {
  const { timerStore, activityStore } = useUserRuntime();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [{ preparationSec } = TIMER_SETTINGS.defaultValue] = useLocalValue(TIMER_SETTINGS);
  return useAction(async (setup) => {
    if (activityStore.getState().activity === 'run')
      return showToast({ message: getText('timer.setup.runActive') });
    const write = timerStore.getState().startTimer({
      type: setup.type,
      rounds: buildRounds(setup),
      preparationSec,
      templateId: null,
    });
    navigation.navigate('RunningTimer');
    await write;
  });
}
