export type NutritionParamList = Record<never, never>;
