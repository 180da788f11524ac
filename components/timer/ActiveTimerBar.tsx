import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { ActivityBar } from '@/components/ui/layout/ActivityBar';
import { usePauseToggle, useTimer } from '@/hooks/timer/useTimer';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getPhaseTitle } from '@/i18n/phaseText';
import { formatClock } from '@/lib/domain/common/duration';
import { selectPhaseStyle } from './phaseStyle';

/** Shows a running timer on every tab, and opens its result after the final bell. */
export function ActiveTimerBar(): ReactElement | null {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const hasResult = useTimer((status) => status.savedSessionId !== null);

  useEffect(() => {
    if (hasResult && isFocused) navigation.navigate('RunningTimer');
  }, [hasResult, isFocused, navigation]);

  return isFocused ? <TimerBar onOpen={() => navigation.navigate('RunningTimer')} /> : null;
}

function TimerBar({ onOpen }: { onOpen: () => void }): ReactElement | null {
  const { run, state } = useTimer((status) => status);
  const pauseToggle = usePauseToggle();
  if (!run || !state) return null;
  return (
    <ActivityBar
      title={getPhaseTitle(state.phase, run.plan)}
      value={formatClock(state.phaseRemainingSec)}
      color={selectPhaseStyle({ state }).color}
      isPaused={state.isPaused}
      onOpen={onOpen}
      onTogglePause={pauseToggle.run}
    />
  );
}
