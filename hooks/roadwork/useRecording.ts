import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getText } from '@/i18n/getText';
import type { RecordingSetup } from '@/lib/domain/roadwork/recording/recording';
import { logError } from '@/lib/logError';
import type { RecordingStatus } from '@/lib/stores/roadwork/recordingStore';
import { useUserRuntime } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';
import { useAppNavigation } from '../ui/useAppNavigation';
import { useShowToast } from '../ui/useShowToast';

/** Compares the selection shallowly, so a tick that changes no figure causes no render. */
export function useRecording<T>(select: (status: RecordingStatus) => T): T {
  return useStore(useUserRuntime().recordingStore, useShallow(select));
}

/** Starts a recording and shows it. When one is already running, shows that one. */
export function useStartRecording(): Action<[RecordingSetup]> {
  const { recordingStore, locationStore, activityStore, services } = useUserRuntime();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return useAction(async (setup) => {
    const { activity } = activityStore.getState();
    if (activity === 'timer') return showToast({ message: getText('roadwork.setup.timerActive') });
    if (activity === null) {
      const { access, requestAccess } = locationStore.getState();
      if (!setup.isIndoor && access === 'undetermined') await requestAccess().catch(logError);
      await services.lockScreen.requestPermission().catch(logError);
      await recordingStore.getState().startRecording(setup);
    }
    navigation.navigate('ActiveRun');
  });
}

export function usePauseToggle(): { isPaused: boolean; togglePause: () => void } {
  const isPaused = useRecording((status) => status.metrics?.state === 'paused');
  const toggle = useAction(
    useRecording((status) => (isPaused ? status.resumeRecording : status.pauseRecording)),
  );
  return { isPaused, togglePause: toggle.run };
}

/** A save opens the session, and a discard offers Undo. Both return to the tabs first. */
export function useEndRecording(): Action<['save' | 'discard']> {
  const { recordingStore, records } = useUserRuntime();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return useAction(async (outcome) => {
    const { recording, endRecording } = recordingStore.getState();
    if (!recording) return;
    const changes = await endRecording(outcome);
    navigation.popTo('Tabs');
    if (outcome === 'save')
      return navigation.navigate('SessionDetail', { sessionId: recording.sessionId });
    showToast({
      message: getText('roadwork.finish.discarded'),
      action: { label: getText('common.undo'), onPress: () => records.applyChanges(changes) },
    });
  });
}
