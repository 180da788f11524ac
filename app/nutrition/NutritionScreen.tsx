export function NutritionScreen(): null {
  return null;
}
