import type { ReactElement } from 'react';
import {
  BOOKING_SCHEMA,
  PERSONAL_BOOKING_SCHEMA,
  toBookingInput,
  toPlanInput,
} from '@/components/gym/bookings/bookingSchemas';
import { PlanFields } from '@/components/gym/bookings/PlanFields';
import { FighterPickerField } from '@/components/gym/FighterPickerField';
import { SessionFields } from '@/components/log/SessionFields';
import { createSessionSchema, toSessionInput } from '@/components/log/sessionFormSchema';
import { FormNumberField } from '@/components/ui/fields/FormFields';
import { useProfile } from '@/hooks/account/useProfile';
import { useServices } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';
import { toLocalDate } from '@/lib/domain/common/dates';
import { type EditorProps, EditorSheet } from './EditorSheet';

export function SessionEditor({ item, onDone, onClose }: EditorProps<'session'>): ReactElement {
  const { clock } = useServices();
  const { distanceUnit } = useProfile();
  return (
    <EditorSheet
      title={getText('history.form.editTitle')}
      schema={createSessionSchema(item.record, distanceUnit, clock)}
      defaultValues={toSessionInput(item.record, distanceUnit)}
      onSubmit={(record) => onDone({ ...item, record })}
      onClose={onClose}
    >
      <SessionFields />
    </EditorSheet>
  );
}

export function PersonalBookingEditor({
  item,
  onDone,
  onClose,
}: EditorProps<'personal_booking'>): ReactElement {
  return (
    <EditorSheet
      title={getText('gym.personal.edit')}
      schema={PERSONAL_BOOKING_SCHEMA}
      defaultValues={toPlanInput(item.record)}
      onSubmit={(plan) =>
        onDone({
          ...item,
          record: { ...item.record, ...plan, localDate: toLocalDate(Date.parse(plan.startAt)) },
        })
      }
      onClose={onClose}
    >
      <PlanFields />
    </EditorSheet>
  );
}

export function BookingEditor({ item, onDone, onClose }: EditorProps<'booking'>): ReactElement {
  const durationField = (
    <FormNumberField
      name="durationMin"
      label={getText('gym.bookings.duration')}
      unit={getText('common.units.min')}
    />
  );
  return (
    <EditorSheet
      title={getText('gym.bookings.edit')}
      schema={BOOKING_SCHEMA}
      defaultValues={toBookingInput(item.record)}
      onSubmit={({ scope: _scope, repeatsWeekly: _repeatsWeekly, ...fields }) =>
        onDone({ ...item, record: { ...item.record, ...fields } })
      }
      onClose={onClose}
    >
      <PlanFields durationField={durationField}>
        <FighterPickerField />
      </PlanFields>
    </EditorSheet>
  );
}
