import type { PanelProps } from '../panel/controls';

export function NutritionPanel(_props: PanelProps): null {
  return null;
}
