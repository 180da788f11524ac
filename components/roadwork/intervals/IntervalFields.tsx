import type { ReactElement } from 'react';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { Stepper } from '@/components/ui/controls/Stepper';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import {
  EASY_STEP_RANGE_SEC,
  type IntervalLength,
  type IntervalSetup,
  LENGTH_OPTIONS,
  LENGTH_UNITS,
  REPEAT_COUNT_RANGE,
} from '@/lib/domain/roadwork/intervalPlan';

const DEFAULT_AMOUNTS = { effort: { sec: 180, m: 400 }, recovery: { sec: 60, m: 200 } };

export function IntervalFields({
  setup,
  onChange,
}: {
  setup: IntervalSetup;
  onChange: (setup: IntervalSetup) => void;
}): ReactElement {
  const renderEasyStepper = (field: 'warmUpSec' | 'coolDownSec', label: string): ReactElement => (
    <Stepper
      label={label}
      value={setup[field]}
      range={EASY_STEP_RANGE_SEC}
      step={60}
      formatValue={formatClock}
      onChange={(durationSec) => onChange({ ...setup, [field]: durationSec })}
    />
  );
  return (
    <>
      <ListCard>
        {renderEasyStepper('warmUpSec', getText('roadwork.intervals.steps.warm_up'))}
        <Stepper
          label={getText('roadwork.intervals.repeats')}
          value={setup.repeatCount}
          range={REPEAT_COUNT_RANGE}
          onChange={(repeatCount) => onChange({ ...setup, repeatCount })}
        />
      </ListCard>
      <LengthCard
        kind="effort"
        length={setup.effort}
        onChange={(effort) => onChange({ ...setup, effort })}
      />
      <LengthCard
        kind="recovery"
        length={setup.recovery}
        onChange={(recovery) => onChange({ ...setup, recovery })}
      />
      <ListCard>
        {renderEasyStepper('coolDownSec', getText('roadwork.intervals.steps.cool_down'))}
      </ListCard>
    </>
  );
}

interface LengthCardProps {
  kind: 'effort' | 'recovery';
  length: IntervalLength;
  onChange: (length: IntervalLength) => void;
}

function LengthCard({ kind, length: { unit, amount }, onChange }: LengthCardProps): ReactElement {
  const step = getText(`roadwork.intervals.steps.${kind}`);
  const options = [...new Set([...LENGTH_OPTIONS[unit], amount])].sort(
    (first, second) => first - second,
  );
  return (
    <ListCard>
      <ListRow
        title={step}
        action={
          <ChipGroup
            label={step}
            layout="fill"
            options={LENGTH_UNITS}
            value={unit}
            getLabel={(option) => getText(`roadwork.intervals.units.${option}`)}
            onChange={(newUnit) =>
              onChange({
                unit: newUnit,
                amount: newUnit === unit ? amount : DEFAULT_AMOUNTS[kind][newUnit],
              })
            }
          />
        }
      />
      <Stepper
        label={getText(`roadwork.intervals.lengths.${unit}`, { step })}
        value={options.indexOf(amount)}
        range={{ min: 0, max: options.length - 1 }}
        formatValue={() => (unit === 'sec' ? formatClock(amount) : String(amount))}
        onChange={(index) => onChange({ unit, amount: options[index] ?? amount })}
      />
    </ListCard>
  );
}
