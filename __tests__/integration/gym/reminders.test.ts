import { toInstant } from '@/lib/domain/common/dates';
import { buildPersonalBooking } from '@/lib/domain/gym/bookings';
import { openTestRuntime, waitForState } from '../../helpers/testRuntime';

const HOUR_MS = 3_600_000;
const START_MS = Date.now() + 5 * HOUR_MS;

async function openWithBooking() {
  const runtime = await openTestRuntime();
  await runtime.records.saveRecord(
    'personal_booking',
    buildPersonalBooking({ id: 'a', type: 'bag', startAt: toInstant(START_MS) }),
  );
  await runtime.reminderStore.getState().requestPermission();
  return { ...runtime, scheduler: runtime.fakes.reminderScheduler.controls };
}

describe('the reminder of a personal booking', () => {
  it('is scheduled once permission is granted', async () => {
    const { scheduler } = await openWithBooking();

    expect(scheduler.getState().reminders).toMatchObject([{ dueAtMs: START_MS - HOUR_MS }]);
  });

  it('moves with the booking', async () => {
    const { scheduler, records } = await openWithBooking();

    await records.updateRecord('personal_booking', 'a', { startAt: toInstant(START_MS + HOUR_MS) });

    const { reminders } = await waitForState(
      scheduler,
      (state) => state.reminders[0]?.dueAtMs === START_MS,
    );
    expect(reminders).toHaveLength(1);
  });

  it('is removed at sign-out', async () => {
    const { scheduler, close } = await openWithBooking();

    await close();

    expect(scheduler.getState().reminders).toEqual([]);
  });
});
