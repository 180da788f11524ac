export function NutritionLogTiles(_props: { onClose: () => void }): null {
  return null;
}
