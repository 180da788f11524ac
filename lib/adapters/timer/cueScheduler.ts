import { createTaskQueue } from '@/lib/createTaskQueue';
import type { CueScheduler } from '@/types/services/timer';
import { cancelNotification, listPendingIds, scheduleCue } from './cueNotifications';

const ID_PREFIX = 'cue-';

export function createCueScheduler(): CueScheduler {
  const enqueueTask = createTaskQueue();
  return {
    replaceCues: (cues) =>
      enqueueTask(async () => {
        const cueById = new Map(cues.map((cue) => [`${ID_PREFIX}${cue.cue}-${cue.dueAtMs}`, cue]));
        const pendingIds = (await listPendingIds()).filter((id) => id.startsWith(ID_PREFIX));
        await Promise.all(pendingIds.filter((id) => !cueById.has(id)).map(cancelNotification));
        for (const [id, cue] of cueById) {
          if (!pendingIds.includes(id)) await scheduleCue(id, cue);
        }
      }),
  };
}
