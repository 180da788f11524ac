import type { NutritionParamList } from '@/types/navigation/nutrition';
import type { RouteTable } from '@/types/navigation/root';

export const NUTRITION_ROUTES: RouteTable<NutritionParamList> = {};
