import { getPermissionsAsync } from 'expo-notifications';
import { AppState } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { createLockScreen } from '@/lib/adapters/timer/lockScreen';
import { ROUND_CONTENT } from './lockScreenContent';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getPermissionsAsync: jest.fn(),
}));

const {
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: MEDIA_PLAYBACK,
  FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE: CONNECTED_DEVICE,
} = AndroidForegroundServiceType;

const getNotification = () => notifee.displayNotification.mock.lastCall[0];
let lockScreen;

beforeEach(async () => {
  lockScreen = createLockScreen();
  await lockScreen.showActivity(ROUND_CONTENT);
});

describe('the Android lock screen', () => {
  it('counts down to the end of the round in a media service', () => {
    expect(getNotification()).toMatchObject({
      title: 'Round 1 of 2',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [MEDIA_PLAYBACK],
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: 181_000,
      },
    });
  });

  it('counts up from the start of a clock without an end', async () => {
    await lockScreen.showActivity({ ...ROUND_CONTENT, clock: { startMs: 1000, endMs: null } });

    expect(getNotification().android).toMatchObject({
      chronometerDirection: 'up',
      timestamp: 1000,
    });
  });

  it('escapes a station name', async () => {
    await lockScreen.showActivity({ ...ROUND_CONTENT, title: '<b>Clean & press' });

    expect(getNotification().title).toBe('&lt;b>Clean &amp; press');
  });

  it('stops the service when the activity ends', async () => {
    await lockScreen.hideActivity();

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('keeps the service for a connected strap when the activity ends', async () => {
    await lockScreen.setStrapNotice({ title: 'Strap connected', detail: 'Recording' });

    await lockScreen.hideActivity();

    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
    expect(getNotification().android.foregroundServiceTypes).toEqual([CONNECTED_DEVICE]);
  });

  it('starts a service that was refused in the background once the app is visible', async () => {
    await lockScreen.hideActivity();
    notifee.displayNotification.mockRejectedValueOnce(new Error('start not allowed'));
    await lockScreen.setStrapNotice({ title: 'Strap connected', detail: '' }).catch(jest.fn());
    notifee.displayNotification.mockClear();

    AppState.addEventListener.mock.lastCall[1]('active');
    await new Promise(setImmediate);

    expect(getNotification().android.foregroundServiceTypes).toEqual([CONNECTED_DEVICE]);
  });

  it('lists denied notifications and battery optimisation', async () => {
    getPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await lockScreen.listRestrictions()).toEqual(['notifications', 'battery']);
  });
});
