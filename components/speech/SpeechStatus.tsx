import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { AppText } from '@/components/ui/text/AppText';
import { useServices } from '@/hooks/runtime/useRuntime';
import type { SpeechInput } from '@/hooks/speech/useSpeechInput';
import { getText } from '@/i18n/getText';

/** Shows what is being heard or what went wrong, and `children` otherwise. */
export function SpeechStatus({
  input: { isListening, partialTranscript, problem },
  children,
}: {
  input: SpeechInput;
  children?: ReactNode;
}): ReactNode {
  const { appHost } = useServices();
  if (isListening)
    return (
      <AppText aria-live="polite" variant="captionStrong" color="accentText">
        {partialTranscript || getText('speech.listening')}
      </AppText>
    );
  if (!problem) return children;
  const settingsAction = {
    label: getText('common.openSettings'),
    onPress: appHost.openSystemSettings,
  };
  return (
    <Notice
      message={getText(`speech.problems.${problem}`)}
      action={problem === 'permission_denied' ? settingsAction : undefined}
    />
  );
}
