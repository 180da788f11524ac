import type { SyncChannel } from '@/lib/sync/channel';
import type { UserContext } from '../userContext';

export interface GymRuntime {
  gymChannels: SyncChannel[];
}

export async function createGymRuntime(_context: UserContext): Promise<GymRuntime> {
  return { gymChannels: [] };
}
