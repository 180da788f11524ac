import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Row } from '@/components/ui/layout/Stack';
import { SIZE } from '@/constants/layout';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useTimer } from '@/hooks/timer/useTimer';
import { useAction } from '@/hooks/ui/useAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import { StopSheet } from './StopSheet';

export function TimerControls(): ReactElement {
  const { pauseTimer, resumeTimer, skipPhase } = useUserRuntime().timerStore.getState();
  const isPaused = useTimer((status) => status.state?.isPaused ?? false);
  const showToast = useShowToast();
  const [isStopping, setIsStopping] = useState(false);
  const pauseToggle = useAction(isPaused ? resumeTimer : pauseTimer);
  const skip = useAction(skipPhase);
  const stop = useAction(() => {
    setIsStopping(true);
    return pauseTimer();
  });
  return (
    <Row>
      <IconButton
        icon={Square}
        size={SIZE.gloveTarget}
        label={getText('timer.running.stop')}
        onPress={() => showToast({ message: getText('timer.running.stopHint') })}
        onLongPress={() => stop.run()}
      />
      <Button
        variant="contrast"
        size="glove"
        isFlexible
        icon={isPaused ? Play : Pause}
        label={getText(isPaused ? 'common.resume' : 'common.pause')}
        onPress={pauseToggle.run}
      />
      <IconButton
        icon={SkipForward}
        size={SIZE.gloveTarget}
        label={getText('timer.running.skip')}
        onPress={skip.run}
      />
      {isStopping && <StopSheet onClose={() => setIsStopping(false)} />}
    </Row>
  );
}
