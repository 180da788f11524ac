import type { TimerRuntime } from '../timer/timerRuntime';
import type { UserContext } from '../userContext';

export type RoadworkRuntime = object;

export async function createRoadworkRuntime(
  _context: UserContext & TimerRuntime,
): Promise<RoadworkRuntime> {
  return {};
}
