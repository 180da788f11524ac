import {
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';
import { createLockScreen } from '@/lib/adapters/timer/lockScreen';
import { ROUND_CONTENT } from './lockScreenContent';

jest.mock('@/lib/adapters/timer/liveActivityLayout', () => ({}));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));
jest.mock('expo-notifications', () => ({
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const instance = { update: jest.fn(), end: jest.fn() };
const factory = { start: jest.fn(), getInstances: jest.fn() };
const flushTasks = () => new Promise(setImmediate);
let lockScreen;

beforeEach(async () => {
  createLiveActivity.mockReturnValue(factory);
  factory.getInstances.mockReturnValue([]);
  getPermissionsAsync.mockResolvedValue({ granted: true });
  lockScreen = createLockScreen();
  await flushTasks();
});

describe('the iOS lock screen', () => {
  it('starts a Live Activity that is stale at the end of the round', async () => {
    await lockScreen.showActivity(ROUND_CONTENT);

    expect(factory.start).toHaveBeenCalledWith(
      expect.objectContaining(ROUND_CONTENT),
      undefined,
      new Date(181_000),
    );
  });

  it('keeps a circuit of 600 rounds within the 4 KB limit of a Live Activity', async () => {
    const segments = new Array(600).fill(ROUND_CONTENT.segments[0]);

    await lockScreen.showActivity({ ...ROUND_CONTENT, segments });

    expect(JSON.stringify(factory.start.mock.lastCall[0]).length).toBeLessThan(4000);
  });

  it.each([
    [181_001, 'passive'],
    [241_000, 'active'],
  ])('posts a countdown that moves from 181000 to %i ms as %s', async (endMs, expected) => {
    await lockScreen.showActivity(ROUND_CONTENT);

    await lockScreen.showActivity({ ...ROUND_CONTENT, clock: { startMs: 11_000, endMs } });

    expect(scheduleNotificationAsync.mock.lastCall[0].content.interruptionLevel).toBe(expected);
  });

  it('updates the Live Activity that exists', async () => {
    factory.getInstances.mockReturnValue([instance]);

    await lockScreen.showActivity(ROUND_CONTENT);

    expect(instance.update).toHaveBeenCalledTimes(1);
    expect(factory.start).not.toHaveBeenCalled();
  });

  it('posts the soundless notification when Live Activities are disabled', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    factory.start.mockImplementationOnce(() => {
      throw new Error('Live Activities are disabled');
    });

    await lockScreen.showActivity(ROUND_CONTENT);

    expect(scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'activity',
      content: { title: 'Round 1 of 2', body: 'Ends 18:42', sound: false },
    });
  });

  it('posts the notification again when the phone is locked', async () => {
    await lockScreen.showActivity(ROUND_CONTENT);

    AppState.addEventListener.mock.lastCall[1]('background');
    await flushTasks();

    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('removes what a killed process left', async () => {
    factory.getInstances.mockReturnValue([instance]);

    createLockScreen();
    await flushTasks();

    expect(instance.end).toHaveBeenCalledWith('immediate');
    expect(dismissNotificationAsync).toHaveBeenCalledWith('activity');
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with canAskAgain %s asks for permission %i times', async (canAskAgain, expected) => {
    getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    await lockScreen.requestPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(expected);
  });
});
