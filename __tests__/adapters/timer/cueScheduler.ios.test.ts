import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { createCueScheduler } from '@/lib/adapters/timer/cueScheduler';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
}));

beforeEach(() => {
  const identifiers = ['booking-1', 'cue-round_end-1000', 'cue-round_start-2000'];
  getAllScheduledNotificationsAsync.mockResolvedValue(
    identifiers.map((identifier) => ({ identifier })),
  );
  return createCueScheduler().replaceCues([
    { cue: 'round_start', dueAtMs: 2000, title: 'Round 2 of 2' },
    { cue: 'final_bell', dueAtMs: 3000, title: 'That’s the bell' },
  ]);
});

describe('the iOS cue scheduler', () => {
  it('cancels only its own outdated notifications', () => {
    expect(cancelScheduledNotificationAsync.mock.calls).toEqual([['cue-round_end-1000']]);
  });

  it('schedules only the cues that are not pending', () => {
    expect(scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { sound: 'final_bell.wav' }, trigger: { type: 'date', date: 3000 } }],
    ]);
  });
});
