import { getText } from '@/i18n/getText';
import { findRecord } from '@/lib/db/recordTables';
import { formatClock } from '@/lib/domain/common/duration';
import { formatQuantity } from '@/lib/domain/common/weight';
import { findPaceQuantity } from '@/lib/domain/roadwork/pace';
import type { IntervalProgress } from '@/lib/domain/roadwork/recording/intervalProgress';
import type { LiveMetrics } from '@/lib/domain/roadwork/recording/liveMetrics';
import type { LockScreenContent } from '@/types/services/timer';
import type { UserContext } from '../userContext';
import type { RecordingStatus } from './recordingStore';
import { getRecordingTitle } from './recordingText';

const UPDATE_INTERVAL_SEC = 10;

/** Changes when the lock screen needs an update. Its clock runs without one. */
export function getLockScreenKey({ metrics, intervalProgress }: RecordingStatus): string | null {
  return (
    metrics &&
    [
      metrics.state,
      intervalProgress?.stepIndex,
      Math.floor(metrics.movingSec / UPDATE_INTERVAL_SEC),
    ].join()
  );
}

export async function updateLockScreen(
  { userId, database, services: { clock, lockScreen } }: UserContext,
  getStatus: () => RecordingStatus,
): Promise<void> {
  const profile = await database.read((db) => findRecord(db, 'profile', userId));
  const { recording, metrics, intervalProgress } = getStatus();
  if (!recording || !metrics) return;
  const unit = profile?.distanceUnit ?? 'km';
  const pace = findPaceQuantity(metrics.averageSpeedMps, unit, recording.mode);
  const runningDetail = pace ? formatQuantity(pace) : getText('roadwork.title');
  const lockScreenClock = getClock(metrics, intervalProgress, clock.now());
  await lockScreen.showActivity({
    name: getText(`common.modes.${recording.mode}`),
    title: getRecordingTitle(recording, metrics, intervalProgress, unit),
    detail: lockScreenClock ? runningDetail : formatClock(metrics.movingSec),
    clock: lockScreenClock,
    segments: [],
    playsCues: recording.intervalSetup !== null,
  });
}

function getClock(
  { state, movingSec }: LiveMetrics,
  progress: IntervalProgress | null,
  nowMs: number,
): LockScreenContent['clock'] {
  if (state !== 'paused' && progress?.step.unit === 'sec')
    return { startMs: nowMs, endMs: nowMs + Math.round(progress.remainingAmount * 1000) };
  return state === 'recording' ? { startMs: nowMs - movingSec * 1000, endMs: null } : null;
}
