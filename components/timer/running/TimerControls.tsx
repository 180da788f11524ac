import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Notice } from '@/components/ui/feedback/Notice';
import { Row } from '@/components/ui/layout/Stack';
import { SIZE } from '@/constants/layout';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useIsTimerPaused, usePauseToggle, useTimer } from '@/hooks/timer/useTimer';
import { useAction } from '@/hooks/ui/useAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';

export function TimerControls({ onStop }: { onStop: () => void }): ReactElement {
  const { pauseTimer, skipPhase, saveRun } = useUserRuntime().timerStore.getState();
  const isPaused = useIsTimerPaused();
  const hasSaveFailed = useTimer((status) => status.hasSaveFailed);
  const showToast = useShowToast();
  const pauseToggle = usePauseToggle();
  const save = useAction(saveRun);
  const skip = useAction(skipPhase);
  const stop = useAction(() => {
    onStop();
    return pauseTimer();
  });
  if (hasSaveFailed) {
    return (
      <>
        <Notice tone="danger" message={getText('timer.running.saveFailed')} />
        <Button
          variant="contrast"
          size="glove"
          label={getText('common.retry')}
          onPress={save.run}
        />
      </>
    );
  }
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
    </Row>
  );
}
