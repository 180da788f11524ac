import notifee, { AlarmType, AndroidNotificationSetting } from 'react-native-notify-kit';
import { createCueScheduler } from '@/lib/adapters/timer/cueScheduler';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const CUES = [{ cue: 'round_end', dueAtMs: 2000, title: 'Rest' }];

describe('the Android cue scheduler', () => {
  it('sets an alarm-clock trigger', async () => {
    await createCueScheduler().replaceCues(CUES);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: 2000,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  });

  it('uses a channel with the sound of the cue', async () => {
    await createCueScheduler().replaceCues(CUES);

    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'cue-round_end',
      sound: 'round_end',
    });
  });

  it('sets no trigger without the exact-alarm permission', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting.DISABLED },
    });

    await createCueScheduler().replaceCues(CUES);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});
