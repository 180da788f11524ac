import type { NutritionParamList } from '@/types/navigation/nutrition';
import type { RouteTable } from '@/types/navigation/root';
import { MODAL_OPTIONS } from '../navigation/screenOptions';
import { BarcodeScreen } from './BarcodeScreen';
import { BatchesScreen } from './BatchesScreen';
import { BatchFormScreen } from './BatchFormScreen';
import { CustomFoodFormScreen } from './CustomFoodFormScreen';
import { CustomFoodsScreen } from './CustomFoodsScreen';
import { FoodAmountScreen } from './FoodAmountScreen';
import { FoodSearchScreen } from './FoodSearchScreen';
import { ManualFoodScreen } from './ManualFoodScreen';
import { MealScanScreen } from './MealScanScreen';
import { TargetsScreen } from './TargetsScreen';
import { WaterFormScreen } from './WaterFormScreen';
import { WaterScreen } from './WaterScreen';

export const NUTRITION_ROUTES: RouteTable<NutritionParamList> = {
  FoodSearch: { component: FoodSearchScreen },
  FoodAmount: { component: FoodAmountScreen, options: MODAL_OPTIONS },
  ManualFood: { component: ManualFoodScreen, options: MODAL_OPTIONS },
  CustomFoods: { component: CustomFoodsScreen },
  CustomFoodForm: { component: CustomFoodFormScreen, options: MODAL_OPTIONS },
  Barcode: { component: BarcodeScreen },
  MealScan: { component: MealScanScreen },
  Batches: { component: BatchesScreen },
  BatchForm: { component: BatchFormScreen, options: MODAL_OPTIONS },
  Water: { component: WaterScreen },
  WaterForm: { component: WaterFormScreen, options: MODAL_OPTIONS },
  NutritionTargets: { component: TargetsScreen, options: MODAL_OPTIONS },
};
