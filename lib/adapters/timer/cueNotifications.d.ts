import type { ScheduledCue } from '@/types/services/timer';

/** Lists every pending notification of the platform's library, including other features'. */
export function listPendingIds(): Promise<string[]>;
export function scheduleCue(id: string, cue: ScheduledCue): Promise<void>;
export function cancelNotification(id: string): Promise<void>;
