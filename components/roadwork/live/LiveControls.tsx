import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Row } from '@/components/ui/layout/Stack';
import { SIZE } from '@/constants/layout';
import { usePauseToggle, useRecording } from '@/hooks/roadwork/useRecording';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import { FinishSheet } from '../FinishSheet';

/** Finish shows only while paused, so that one stray tap cannot end a recording. */
export function LiveControls(): ReactElement {
  const { isPaused, togglePause } = usePauseToggle();
  const hasStep = useRecording((status) => status.intervalProgress !== null);
  const skip = useAction(useRecording((status) => status.skipIntervalStep));
  const [isFinishing, setIsFinishing] = useState(false);
  if (!isPaused) {
    return (
      <Row>
        <Button
          variant="contrast"
          size="glove"
          isFlexible
          icon={Pause}
          label={getText('common.pause')}
          onPress={togglePause}
        />
        {hasStep && (
          <IconButton
            icon={SkipForward}
            size={SIZE.gloveTarget}
            label={getText('roadwork.live.nextStep')}
            onPress={skip.run}
          />
        )}
      </Row>
    );
  }
  return (
    <Row>
      <Button
        variant="contrast"
        size="glove"
        isFlexible
        icon={Play}
        label={getText('common.resume')}
        onPress={togglePause}
      />
      <Button
        size="glove"
        isFlexible
        icon={Flag}
        label={getText('roadwork.live.finish')}
        onPress={() => setIsFinishing(true)}
      />
      {isFinishing && <FinishSheet onClose={() => setIsFinishing(false)} />}
    </Row>
  );
}
