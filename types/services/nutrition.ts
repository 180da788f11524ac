export type NutritionServices = object;
