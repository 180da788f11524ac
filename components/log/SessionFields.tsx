import { type ReactElement, useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { RoundSteppers } from '@/components/timer/setup/RoundSteppers';
import { RangeSlider } from '@/components/ui/controls/RangeSlider';
import {
  FormChipField,
  FormDateField,
  FormNumberField,
  FormTextField,
} from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { useProfile } from '@/hooks/account/useProfile';
import { getText } from '@/i18n/getText';
import { formatMinutesInput } from '@/lib/domain/common/duration';
import {
  getRoundsDurationSec,
  ROADWORK_MODES,
  ROUND_SESSION_TYPES,
  RPE_RANGE,
  SESSION_TYPES,
} from '@/lib/domain/session/session';
import { buildRounds, type RoundSetup } from '@/lib/domain/timer/roundSetup';
import { getRpeText } from './RpeGrid';
import type { SessionInput } from './sessionFormSchema';

/** `isTypeFixed` keeps a GPS session as roadwork, the only type that shows its route. */
export function SessionFields({ isTypeFixed }: { isTypeFixed?: boolean }): ReactElement {
  const { distanceUnit } = useProfile();
  const type = useWatch<SessionInput, 'type'>({ name: 'type' });
  const { clearErrors } = useFormContext<SessionInput>();
  useEffect(() => clearErrors(['distance', 'sparringPartner']), [clearErrors, type]);
  return (
    <>
      {!isTypeFixed && (
        <FormChipField
          name="type"
          layout="grid"
          label={getText('history.form.type')}
          options={SESSION_TYPES}
          getLabel={(option) => getText(`common.sessionTypes.${option}`)}
        />
      )}
      <Card>
        <FormDateField name="startAt" label={getText('history.form.start')} hasTime />
        <FormNumberField
          name="duration"
          label={getText('history.form.duration')}
          unit={getText('common.units.min')}
        />
      </Card>
      <EffortField />
      {ROUND_SESSION_TYPES.includes(type) && <RoundsField />}
      {type === 'roadwork' && (
        <Card>
          <FormChipField
            name="mode"
            label={getText('history.form.mode')}
            layout="fill"
            options={ROADWORK_MODES}
            getLabel={(mode) => getText(`common.modes.${mode}`)}
          />
          <FormNumberField
            name="distance"
            label={getText('history.form.distance')}
            unit={distanceUnit}
          />
        </Card>
      )}
      <Card>
        {type === 'sparring' && (
          <FormTextField
            name="sparringPartner"
            label={getText('history.form.partner')}
            autoCapitalize="words"
          />
        )}
        <FormTextField
          name="notes"
          label={getText('history.form.notes')}
          placeholder={getText('history.form.notesPlaceholder')}
          multiline
        />
      </Card>
    </>
  );
}

/** The slider's position 0 means not rated. */
function EffortField(): ReactElement {
  const { value: rpe, onChange } = useController<SessionInput, 'rpe'>({ name: 'rpe' }).field;
  const label = getText('history.effort.label');
  return (
    <Card
      label={label}
      accessory={
        <AppText variant="captionStrong" color="muted">
          {rpe ? getRpeText(rpe) : getText('history.effort.unrated')}
        </AppText>
      }
    >
      <Stack gap="none">
        <Metric value={rpe} unit={`/ ${RPE_RANGE.max}`} />
        <RangeSlider
          label={label}
          value={rpe ?? 0}
          range={{ ...RPE_RANGE, min: 0 }}
          onChange={(value) => onChange(value || null)}
        />
      </Stack>
    </Card>
  );
}

/** The duration follows the rounds until the user types one. */
function RoundsField(): ReactElement {
  const { setValue } = useFormContext<SessionInput>();
  const { value, onChange } = useController<SessionInput, 'roundSetup'>({
    name: 'roundSetup',
  }).field;
  const { isTouched } = useController<SessionInput, 'duration'>({ name: 'duration' }).fieldState;

  function changeSetup(setup: RoundSetup): void {
    onChange(setup);
    if (!isTouched && setup.roundCount > 0)
      setValue('duration', formatMinutesInput(getRoundsDurationSec(buildRounds(setup))));
  }

  return (
    <ListCard>
      <RoundSteppers isOptional setup={value} onChange={changeSetup} />
    </ListCard>
  );
}
