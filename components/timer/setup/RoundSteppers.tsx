import type { ReactElement } from 'react';
import { Stepper } from '@/components/ui/controls/Stepper';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import { ROUND_SETUP_LIMITS, type RoundSetup } from '@/lib/domain/timer/roundSetup';

const WORK_STEP_SEC = 15;
const REST_STEP_SEC = 15;

interface RoundSteppersProps {
  setup: RoundSetup;
  /** Lets the count go to 0, which hides the other two rows. */
  isOptional?: boolean;
  onChange: (setup: RoundSetup) => void;
}

export function RoundSteppers({ setup, isOptional, onChange }: RoundSteppersProps): ReactElement {
  const countRange = isOptional
    ? { ...ROUND_SETUP_LIMITS.roundCount, min: 0 }
    : ROUND_SETUP_LIMITS.roundCount;
  return (
    <>
      <Stepper
        label={getText('timer.setup.roundCount')}
        value={setup.roundCount}
        range={countRange}
        onChange={(roundCount) => onChange({ ...setup, roundCount })}
      />
      {setup.roundCount > 0 && (
        <>
          <Stepper
            label={getText('timer.setup.workSec')}
            value={setup.workSec}
            range={ROUND_SETUP_LIMITS.workSec}
            step={WORK_STEP_SEC}
            formatValue={formatClock}
            onChange={(workSec) => onChange({ ...setup, workSec })}
          />
          <Stepper
            label={getText('timer.setup.restSec')}
            value={setup.restSec}
            range={ROUND_SETUP_LIMITS.restSec}
            step={REST_STEP_SEC}
            formatValue={formatClock}
            onChange={(restSec) => onChange({ ...setup, restSec })}
          />
        </>
      )}
    </>
  );
}
