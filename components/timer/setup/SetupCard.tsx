import { type ReactElement, useState } from 'react';
import { MicrophoneButton } from '@/components/speech/MicrophoneButton';
import { SpeechStatus } from '@/components/speech/SpeechStatus';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useSpeechInput } from '@/hooks/speech/useSpeechInput';
import { formatRounds } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import { getRoundsDurationSec } from '@/lib/domain/session/session';
import { parseRoundSetup } from '@/lib/domain/timer/parseRoundSetup';
import { buildRounds, type RoundSetup } from '@/lib/domain/timer/roundSetup';
import { RoundDiagram } from './RoundDiagram';

const CONTEXTUAL_STRINGS = [
  'six threes',
  'ten twos',
  'twelve threes',
  'rounds',
  'minute rest',
  'thirty seconds rest',
  'no rest',
];
const MICROPHONE_SIZE = 64;

export function SetupCard({
  setup,
  onChange,
}: {
  setup: RoundSetup;
  onChange: (setup: RoundSetup) => void;
}): ReactElement {
  const [recognition, setRecognition] = useState<{ transcript: string; isParsed: boolean } | null>(
    null,
  );
  const speechInput = useSpeechInput(CONTEXTUAL_STRINGS, (transcripts) => {
    const transcript = transcripts.find(parseRoundSetup) ?? transcripts[0] ?? '';
    const spokenSetup = parseRoundSetup(transcript);
    setRecognition({ transcript, isParsed: spokenSetup !== null });
    if (spokenSetup) onChange(spokenSetup);
  });
  const rounds = buildRounds(setup);
  const durations = {
    rest: formatClock(setup.restSec),
    total: formatClock(getRoundsDurationSec(rounds)),
  };

  return (
    <Card>
      <Row>
        <Stack gap="none" isFlexible>
          <AppText variant="metricLarge" numberOfLines={1} adjustsFontSizeToFit>
            {formatRounds(setup)}
          </AppText>
          <AppText variant="caption" color="muted">
            {getText(
              setup.restSec > 0 ? 'timer.setup.summary' : 'timer.setup.summaryNoRest',
              durations,
            )}
          </AppText>
        </Stack>
        <MicrophoneButton
          input={speechInput}
          label={getText('timer.setup.speak')}
          size={MICROPHONE_SIZE}
        />
      </Row>
      <RoundDiagram rounds={rounds} />
      <SpeechStatus input={speechInput}>
        {recognition?.isParsed === false ? (
          <Notice
            message={getText('timer.setup.notUnderstood', { transcript: recognition.transcript })}
          />
        ) : (
          <AppText variant="caption" color="muted">
            {recognition
              ? getText('timer.setup.heard', { transcript: recognition.transcript })
              : getText('timer.setup.speechHint')}
          </AppText>
        )}
      </SpeechStatus>
    </Card>
  );
}
