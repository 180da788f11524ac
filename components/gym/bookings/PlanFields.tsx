import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { RoundSteppers } from '@/components/timer/setup/RoundSteppers';
import { Chip } from '@/components/ui/controls/Chip';
import { FormChipField, FormDateField, FormTextField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { Row } from '@/components/ui/layout/Stack';
import { getText } from '@/i18n/getText';
import { toggleItem } from '@/lib/domain/gym/lists';
import { ROUND_SESSION_TYPES, SESSION_TYPES } from '@/lib/domain/session/session';
import type { PlanInput } from './bookingSchemas';
import { formatLeadTime } from './formatLeadTime';

const REMINDER_OPTIONS_MIN = [15, 60, 180, 1440];

interface PlanFieldsProps {
  /** Shown below the start time. */
  durationField?: ReactNode;
  /** Cards between the time and the optional details. */
  children?: ReactNode;
}

/** The fields of PlanInput. */
export function PlanFields({ durationField, children }: PlanFieldsProps): ReactElement {
  const type = useWatch<PlanInput, 'type'>({ name: 'type' });
  const rounds = useController<PlanInput, 'roundSetup'>({ name: 'roundSetup' }).field;
  return (
    <>
      <FormChipField
        name="type"
        layout="grid"
        label={getText('gym.bookings.type')}
        options={SESSION_TYPES}
        getLabel={(option) => getText(`common.sessionTypes.${option}`)}
      />
      <Card>
        <FormDateField name="startAt" label={getText('gym.bookings.start')} hasTime />
        {durationField}
        <FormTextField
          name="venue"
          icon={MapPin}
          label={getText('gym.bookings.venue')}
          placeholder={getText('gym.bookings.venuePlaceholder')}
        />
      </Card>
      {children}
      {ROUND_SESSION_TYPES.includes(type) && (
        <ListCard>
          <RoundSteppers isOptional setup={rounds.value} onChange={rounds.onChange} />
        </ListCard>
      )}
      <RemindersField />
    </>
  );
}

function RemindersField(): ReactElement {
  const { value, onChange } = useController<PlanInput, 'reminderMin'>({
    name: 'reminderMin',
  }).field;
  return (
    <Card label={getText('gym.reminders.label')}>
      <Row gap="sm">
        {REMINDER_OPTIONS_MIN.map((leadMin) => (
          <Chip
            key={leadMin}
            sizing="fill"
            label={formatLeadTime(leadMin)}
            isSelected={value.includes(leadMin)}
            onPress={() =>
              onChange(
                REMINDER_OPTIONS_MIN.filter((option) =>
                  toggleItem(value, leadMin).includes(option),
                ),
              )
            }
          />
        ))}
      </Row>
    </Card>
  );
}
