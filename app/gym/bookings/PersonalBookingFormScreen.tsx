import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { PERSONAL_BOOKING_SCHEMA, toPlanInput } from '@/components/gym/bookings/bookingSchemas';
import { PlanFields } from '@/components/gym/bookings/PlanFields';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { useServices, useUserRuntime } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import { getEditedLocalDate, type LocalDate } from '@/lib/domain/common/dates';
import { buildPersonalBooking, getDefaultStartAt } from '@/lib/domain/gym/bookings';
import type { ScreenProps } from '@/types/navigation/root';
import type { PersonalBooking } from '@/types/records';

export function PersonalBookingFormScreen({
  route: { params },
}: ScreenProps<'PersonalBookingForm'>): ReactElement {
  if (!('bookingId' in params)) return <NewBookingForm localDate={params.localDate} />;
  return (
    <RecordLoader type="personal_booking" id={params.bookingId}>
      {(booking) => <BookingForm title={getText('gym.personal.edit')} original={booking} />}
    </RecordLoader>
  );
}

function NewBookingForm({ localDate }: { localDate?: LocalDate }): ReactElement {
  const { clock, createId } = useServices();
  const [booking] = useState(() =>
    buildPersonalBooking({
      id: createId(),
      type: 'bag',
      startAt: getDefaultStartAt(clock.now(), localDate),
    }),
  );
  return <BookingForm title={getText('gym.personal.create')} original={booking} />;
}

function BookingForm({
  title,
  original,
}: {
  title: string;
  original: PersonalBooking;
}): ReactElement {
  const { reminderStore } = useUserRuntime();
  const saveAndClose = useSaveAndClose();
  const form = useForm({
    resolver: zodResolver(PERSONAL_BOOKING_SCHEMA),
    defaultValues: toPlanInput(original),
  });

  async function saveBooking(plan: z.output<typeof PERSONAL_BOOKING_SCHEMA>): Promise<void> {
    const localDate = getEditedLocalDate(
      { instant: original.startAt, localDate: original.localDate },
      new Date(plan.startAt),
    );
    const change = createChange('personal_booking', { ...plan, id: original.id, localDate });
    await saveAndClose([change], getText('gym.personal.saved'));
    if (plan.reminderMin.length > 0) void reminderStore.getState().requestPermission();
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={getText('gym.personal.private')}
      onSubmit={saveBooking}
    >
      <PlanFields />
    </FormScreen>
  );
}
