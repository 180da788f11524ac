import type { CampParamList } from '@/types/navigation/camp';
import type { RouteTable } from '@/types/navigation/root';

export const CAMP_ROUTES: RouteTable<CampParamList> = {};
