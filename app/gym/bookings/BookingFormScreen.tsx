import { zodResolver } from '@hookform/resolvers/zod';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import {
  BOOKING_SCHEMA,
  type BookingInput,
  toBookingInput,
} from '@/components/gym/bookings/bookingSchemas';
import { PlanFields } from '@/components/gym/bookings/PlanFields';
import { FighterPickerField } from '@/components/gym/FighterPickerField';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { FormChipField, FormNumberField } from '@/components/ui/fields/FormFields';
import { ListCard } from '@/components/ui/layout/ListCard';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useCurrentGym } from '@/hooks/gym/useGym';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import {
  buildBooking,
  EDIT_SCOPES,
  editOccurrence,
  getDefaultStartAt,
  getRemainingWeeks,
  isWeekly,
  setWeekly,
} from '@/lib/domain/gym/bookings';
import type { ScreenProps } from '@/types/navigation/root';

export function BookingFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'BookingForm'>): ReactElement {
  const { userId, gymWriter, reminderStore, services } = useUserRuntime();
  const showToast = useShowToast();
  const timeZone = useCurrentGym()?.gym.timeZone ?? services.appHost.getTimeZone();
  const occurrence = 'booking' in params ? params : null;
  // The id is allocated once, so that saving twice writes one booking.
  const [newId] = useState(services.createId);
  const [original] = useState(() =>
    'booking' in params
      ? getRemainingWeeks(params, timeZone)
      : buildBooking({
          id: newId,
          coachId: userId,
          type: 'sparring',
          startAt: getDefaultStartAt(services.clock.now(), params.localDate),
        }),
  );
  const form = useForm({
    resolver: zodResolver(BOOKING_SCHEMA),
    defaultValues: toBookingInput(original),
  });
  const hasScope = occurrence !== null && isWeekly(occurrence.booking);
  const isSingleWeek = useWatch({ control: form.control, name: 'scope' }) === 'single' && hasScope;

  async function saveBooking({
    scope,
    repeatsWeekly,
    ...fields
  }: z.output<typeof BOOKING_SCHEMA>): Promise<void> {
    const edited = setWeekly({ ...original, ...fields }, repeatsWeekly);
    if (!occurrence) await gymWriter.saveBookings([edited]);
    // Saving an unchanged week would split the booking and e-mail its fighters.
    else if (JSON.stringify(edited) !== JSON.stringify(original))
      await gymWriter.saveBookings(editOccurrence(occurrence, scope, edited, newId));
    showToast({ message: getText(occurrence ? 'gym.bookings.updated' : 'gym.bookings.created') });
    navigation.goBack();
    if (edited.reminderMin.length > 0) void reminderStore.getState().requestPermission();
  }

  return (
    <FormScreen
      form={form}
      title={getText(occurrence ? 'gym.bookings.edit' : 'gym.bookings.create')}
      onSubmit={saveBooking}
    >
      {hasScope && (
        <FormChipField
          name="scope"
          layout="fill"
          label={getText('gym.bookings.scope')}
          options={EDIT_SCOPES}
          getLabel={(scope) => getText(`gym.bookings.scopes.${scope}`)}
        />
      )}
      <PlanFields
        durationField={
          <FormNumberField
            name="durationMin"
            label={getText('gym.bookings.duration')}
            unit={getText('common.units.min')}
          />
        }
      >
        <FighterPickerField />
        {!isSingleWeek && <RepeatField />}
      </PlanFields>
    </FormScreen>
  );
}

function RepeatField(): ReactElement {
  const { value, onChange } = useController<BookingInput, 'repeatsWeekly'>({
    name: 'repeatsWeekly',
  }).field;
  return (
    <ListCard>
      <SwitchRow
        icon={Repeat}
        color="violet"
        title={getText('gym.bookings.weekly')}
        value={value}
        onChange={onChange}
      />
    </ListCard>
  );
}
