import * as Notifications from 'expo-notifications';
import { Platform, Share } from 'react-native';
import { createGymServices } from '@/lib/adapters/gym/gymServices';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () =>
    ['booking-kept', 'booking-cancelled', 'timer-bell'].map((identifier) => ({ identifier })),
  ),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { id: 'kept', dueAtMs: 1000, title: 'Pads at 18:30', body: 'Today' };

describe('reminderScheduler', () => {
  it('schedules a reminder at its time', async () => {
    await createGymServices().reminderScheduler.replaceReminders([REMINDER]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'booking-kept',
      content: { title: 'Pads at 18:30', body: 'Today', sound: true },
      trigger: { type: 'date', date: 1000, channelId: 'bookings' },
    });
  });

  it('cancels only booking notifications that are no longer due', async () => {
    await createGymServices().reminderScheduler.replaceReminders([REMINDER]);

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
      ['booking-cancelled'],
    ]);
  });

  it.each([
    ['booking-kept', true],
    ['timer-bell', false],
  ])('in the foreground, shows %s: %s', async (identifier, expected) => {
    createGymServices();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification({ request: { identifier } })).toMatchObject({
      shouldShowBanner: expected,
      shouldPlaySound: expected,
    });
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createGymServices().reminderScheduler.getPermission()).toBe(expected);
  });

  it('creates a channel for the permission prompt on Android only', async () => {
    await createGymServices().reminderScheduler.requestPermission();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
  });
});

describe('textSharing', () => {
  it('opens the share sheet with the text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createGymServices().textSharing.shareText('ABC234');

    expect(share).toHaveBeenCalledWith({ message: 'ABC234' });
  });
});
