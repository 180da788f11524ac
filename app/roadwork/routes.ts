import type { RoadworkParamList } from '@/types/navigation/roadwork';
import type { RouteTable } from '@/types/navigation/root';

export const ROADWORK_ROUTES: RouteTable<RoadworkParamList> = {};
