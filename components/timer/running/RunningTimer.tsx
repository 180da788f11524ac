import { type ReactElement, useState } from 'react';
import { useTimer } from '@/hooks/timer/useTimer';
import { useTimerLayout } from '@/hooks/timer/useTimerLayout';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import { LandscapeTimer } from '../landscape/LandscapeTimer';
import { PortraitTimer } from './PortraitTimer';
import { StopSheet } from './StopSheet';

export function RunningTimer({ plan }: { plan: TimerPlan }): ReactElement {
  const { isLandscape, setOrientation } = useTimerLayout();
  const hasSaveFailed = useTimer((status) => status.hasSaveFailed);
  // The sheet is outside both layouts, so that it stays open through a rotation.
  const [isStopping, setIsStopping] = useState(false);
  const openStopSheet = (): void => setIsStopping(true);
  return (
    <>
      {isLandscape ? (
        <LandscapeTimer
          plan={plan}
          onStop={openStopSheet}
          onExit={() => setOrientation('portrait')}
        />
      ) : (
        <PortraitTimer
          plan={plan}
          onStop={openStopSheet}
          onFullScreen={() => setOrientation('landscape')}
        />
      )}
      {isStopping && !hasSaveFailed && <StopSheet onClose={() => setIsStopping(false)} />}
    </>
  );
}
