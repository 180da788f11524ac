export interface BookingReminder {
  id: string;
  dueAtMs: number;
  title: string;
  body: string;
}

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system's prompt unless the user has already answered it. */
  requestPermission(): Promise<void>;
  /** Makes `reminders` the only pending booking notifications. */
  replaceReminders(reminders: BookingReminder[]): Promise<void>;
}

export interface TextSharing {
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}

export interface GymServices {
  reminderScheduler: ReminderScheduler;
  textSharing: TextSharing;
}
