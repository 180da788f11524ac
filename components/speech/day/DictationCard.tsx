import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SIZE } from '@/constants/layout';
import type { SpeechInput } from '@/hooks/speech/useSpeechInput';
import { getText } from '@/i18n/getText';
import { MicrophoneButton } from '../MicrophoneButton';
import { SpeechStatus } from '../SpeechStatus';
import { TranscriptField } from '../TranscriptField';

const HERO_MICROPHONE_SIZE = 96;

interface DictationCardProps {
  input: SpeechInput;
  text: string;
  /** Leaves room for the review or the keyboard. */
  isCompact: boolean;
  onChangeText: (text: string) => void;
  onParse: () => void;
}

export function DictationCard({
  input,
  text,
  isCompact,
  onChangeText,
  onParse,
}: DictationCardProps): ReactElement {
  const microphone = (
    <MicrophoneButton
      input={input}
      label={getText('speech.day.speak')}
      size={isCompact ? SIZE.button : HERO_MICROPHONE_SIZE}
    />
  );
  const state = input.isListening ? 'listening' : 'idle';
  return (
    <Card>
      {!isCompact && (
        <Stack align="center">
          {microphone}
          <Stack gap="xs">
            <AppText role="heading" variant="metricSmall" isCentered>
              {getText(`speech.day.${state}.heading`)}
            </AppText>
            <AppText color="muted" isCentered>
              {getText(`speech.day.${state}.hint`)}
            </AppText>
          </Stack>
        </Stack>
      )}
      <SpeechStatus input={input} />
      <Row gap="sm">
        <TranscriptField
          label={getText('speech.day.textLabel')}
          placeholder={getText(isCompact ? 'speech.day.morePlaceholder' : 'speech.day.placeholder')}
          value={text}
          onChangeText={onChangeText}
        />
        {isCompact && microphone}
      </Row>
      {text.trim() !== '' && (
        <Button
          variant="contrast"
          icon={ListPlus}
          label={getText('speech.day.parse')}
          onPress={onParse}
        />
      )}
    </Card>
  );
}
