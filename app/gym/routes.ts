import type { GymParamList } from '@/types/navigation/gym';
import type { RouteTable } from '@/types/navigation/root';

export const GYM_ROUTES: RouteTable<GymParamList> = {};
