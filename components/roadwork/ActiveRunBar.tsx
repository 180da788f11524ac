import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActivityBar } from '@/components/ui/layout/ActivityBar';
import { useProfile } from '@/hooks/account/useProfile';
import { usePauseToggle, useRecording } from '@/hooks/roadwork/useRecording';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatClock } from '@/lib/domain/common/duration';
import { getRecordingTitle } from '@/lib/stores/roadwork/recordingText';
import { FinishSheet } from './FinishSheet';

/** Shows a recording on every tab, and offers to resume or save one that was interrupted. */
export function ActiveRunBar(): ReactElement | null {
  const isInterrupted = useRecording((status) => status.recording?.isInterrupted);
  const [isOfferClosed, setIsOfferClosed] = useState(false);
  if (!useIsFocused()) return null;
  return isInterrupted && !isOfferClosed ? (
    <FinishSheet onClose={() => setIsOfferClosed(true)} />
  ) : (
    <RecordingBar />
  );
}

function RecordingBar(): ReactElement | null {
  const navigation = useAppNavigation();
  const { distanceUnit } = useProfile();
  const { recording, metrics, intervalProgress } = useRecording((status) => status);
  const { isPaused, togglePause } = usePauseToggle();
  if (!recording || !metrics) return null;
  return (
    <ActivityBar
      title={getRecordingTitle(recording, metrics, intervalProgress, distanceUnit)}
      value={formatClock(metrics.movingSec)}
      color={metrics.state === 'recording' ? 'green' : 'amber'}
      isPaused={isPaused}
      onOpen={() => navigation.navigate('ActiveRun')}
      onTogglePause={togglePause}
    />
  );
}
