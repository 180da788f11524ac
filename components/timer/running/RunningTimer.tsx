import type { ReactElement } from 'react';
import { useTimerLayout } from '@/hooks/timer/useTimerLayout';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import { LandscapeTimer } from '../landscape/LandscapeTimer';
import { PortraitTimer } from './PortraitTimer';

export function RunningTimer({ plan }: { plan: TimerPlan }): ReactElement {
  const { isLandscape, setOrientation } = useTimerLayout();
  return isLandscape ? (
    <LandscapeTimer plan={plan} onExit={() => setOrientation('portrait')} />
  ) : (
    <PortraitTimer plan={plan} onFullScreen={() => setOrientation('landscape')} />
  );
}
