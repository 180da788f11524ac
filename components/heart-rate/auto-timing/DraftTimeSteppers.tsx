import type { ReactElement } from 'react';
import { Stepper } from '@/components/ui/controls/Stepper';
import { RowList } from '@/components/ui/layout/ListCard';
import { useCurrentMinuteMs } from '@/hooks/runtime/useClock';
import { formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { TimeInterval } from '@/types/services/timer';

const STEP_MS = 60_000;
const MAX_EXTENSION_MS = 120 * STEP_MS;

interface DraftTimeSteppersProps {
  /** The times that the strap measured. */
  draft: TimeInterval;
  times: TimeInterval;
  onChange: (times: TimeInterval) => void;
}

export function DraftTimeSteppers({
  draft,
  times,
  onChange,
}: DraftTimeSteppersProps): ReactElement {
  const latestEndMs = Math.min(draft.endMs + MAX_EXTENSION_MS, useCurrentMinuteMs());
  return (
    <RowList>
      <Stepper
        label={getText('timer.autoTiming.start')}
        value={times.startMs}
        range={{ min: draft.startMs - MAX_EXTENSION_MS, max: times.endMs - STEP_MS }}
        step={STEP_MS}
        formatValue={formatTime}
        onChange={(startMs) => onChange({ ...times, startMs })}
      />
      <Stepper
        label={getText('timer.autoTiming.end')}
        value={times.endMs}
        range={{ min: times.startMs + STEP_MS, max: Math.max(draft.endMs, latestEndMs) }}
        step={STEP_MS}
        formatValue={formatTime}
        onChange={(endMs) => onChange({ ...times, endMs })}
      />
    </RowList>
  );
}
