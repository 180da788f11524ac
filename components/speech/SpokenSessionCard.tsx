import type { ReactElement } from 'react';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SIZE } from '@/constants/layout';
import { LOG_CONTEXTUAL_STRINGS } from '@/constants/speech';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { useSpeechInput } from '@/hooks/speech/useSpeechInput';
import type { SpokenSessionInput } from '@/components/log/useSpokenSession';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { SpokenSession } from '@/lib/domain/speech/parseSession';
import { AssumptionsLabel } from './AssumptionsLabel';
import { MicrophoneButton } from './MicrophoneButton';
import { SpeechStatus } from './SpeechStatus';
import { formatDayAndTime, formatSessionFields, formatSessionName } from './speechText';
import { TranscriptField } from './TranscriptField';

interface SpokenSessionCardProps {
  spoken: SpokenSessionInput;
  isNew: boolean;
  startsListening?: boolean;
}

export function SpokenSessionCard({
  spoken,
  isNew,
  startsListening,
}: SpokenSessionCardProps): ReactElement {
  const input = useSpeechInput(
    LOG_CONTEXTUAL_STRINGS,
    ([transcript = '']) => spoken.addUtterance(transcript),
    { startsOnMount: startsListening },
  );
  const textKey = isNew ? 'speech.session' : 'speech.debrief';
  return (
    <Card>
      <Row gap="sm">
        <TranscriptField
          label={getText(`${textKey}.textLabel`)}
          placeholder={getText(`${textKey}.placeholder`)}
          value={spoken.text}
          onChangeText={spoken.changeText}
        />
        <MicrophoneButton input={input} label={getText(`${textKey}.speak`)} size={SIZE.button} />
      </Row>
      <SpeechStatus input={input}>
        {spoken.text.trim() !== '' && <ReadingSummary {...spoken.reading} />}
      </SpeechStatus>
    </Card>
  );
}

/** Most of the filled fields are below the fold. */
function ReadingSummary({ fields, assumptions }: SpokenSession): ReactElement {
  const { distanceUnit } = useProfile();
  const today = useToday();
  const values = joinDetails(
    fields.type && !assumptions.includes('type') && formatSessionName(fields),
    formatSessionFields(fields, distanceUnit),
    fields.startAt && formatDayAndTime(fields.startAt, today),
  );
  return (
    <Stack gap="xs" aria-live="polite">
      {values !== '' && <AppText variant="bodyStrong">{values}</AppText>}
      {fields.notes !== '' && (
        <AppText variant="caption" color="muted">
          {getText('speech.session.notes', { notes: fields.notes })}
        </AppText>
      )}
      <AssumptionsLabel assumptions={assumptions} />
    </Stack>
  );
}
