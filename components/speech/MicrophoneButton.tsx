import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import type { SpeechInput } from '@/hooks/speech/useSpeechInput';
import { getText } from '@/i18n/getText';

interface MicrophoneButtonProps {
  input: SpeechInput;
  label: string;
  size?: number;
}

export function MicrophoneButton({
  input: { isListening, toggleListening },
  label,
  size,
}: MicrophoneButtonProps): ReactElement {
  return (
    <IconButton
      variant={isListening ? 'primary' : 'contrast'}
      icon={isListening ? Square : Mic}
      label={isListening ? getText('speech.stop') : label}
      size={size}
      onPress={toggleListening}
    />
  );
}
